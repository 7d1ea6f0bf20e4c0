const { withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

const HANDED_OFF = ['tel', 'sms', 'mailto', 'geo'];
// A permission implies its hardware, which would hide the app from tablets that lack it.
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'location', 'location.network'];
const STORAGE_SIZE = 'AsyncStorage_db_size_in_MB';

function editManifest(manifest) {
  manifest.queries = [
    {
      intent: ['https', ...HANDED_OFF].map((scheme) => ({
        action: [named('android.intent.action.VIEW')],
        data: [{ $: { 'android:scheme': scheme } }],
      })),
    },
  ];
  manifest['uses-feature'] = OPTIONAL_HARDWARE.map((part) =>
    named(`android.hardware.${part}`, { 'android:required': 'false' }),
  );
  // The photo picker opens the camera only with this permission, up to Android 9.
  for (const { $: permission } of manifest['uses-permission']) {
    if (permission['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE')) {
      permission['android:maxSdkVersion'] = '28';
    }
  }
}

/** What the Android project needs and Expo's config has no field for. */
module.exports = function withAndroidSetup(config) {
  withAndroidManifest(config, (mod) => {
    editManifest(mod.modResults.manifest);
    return mod;
  });
  // Past the default of 6 MB every write fails, unsent messages included.
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_SIZE);
    mod.modResults = [...others, { type: 'property', key: STORAGE_SIZE, value: '64' }];
    return mod;
  });
};
