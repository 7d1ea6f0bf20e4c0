import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.eightbells.app';
const NAVY = '#102a43';

type Settings = Record<string, string | undefined>;

function checkForRelease(settings: Settings) {
  if (!settings.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// in a release build.');
  }
  if (!settings.EXPO_PUBLIC_SUPPORT_EMAIL) throw new Error('EXPO_PUBLIC_SUPPORT_EMAIL is not set.');
}

// A function, because Expo loads this file once, before it has set NODE_ENV or read `.env`.
export default function appConfig(): ExpoConfig {
  const settings: Settings = process.env;
  if (settings.NODE_ENV === 'production') checkForRelease(settings);

  const buildNumber = settings.BUILD_NUMBER || '1';
  const firebase =
    settings.GOOGLE_SERVICES_JSON && settings.GOOGLE_SERVICES_PLIST
      ? { android: settings.GOOGLE_SERVICES_JSON, ios: settings.GOOGLE_SERVICES_PLIST }
      : undefined;
  const firebasePlugins: ExpoConfig['plugins'] = firebase
    ? [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics']
    : ['./plugins/withFirebasePods'];

  return {
    name: 'Eight Bells',
    slug: 'eight-bells',
    scheme: 'eightbells',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { apiUrl: settings.EXPO_PUBLIC_API_URL },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      supportsTablet: true,
      googleServicesFile: firebase?.ios,
      config: { usesNonExemptEncryption: false },
      infoPlist: { LSApplicationQueriesSchemes: ['tel', 'sms', 'mailto', 'maps'] },
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      // Saved conversations and meeting points stay on the phone.
      allowBackup: false,
      googleServicesFile: firebase?.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: NAVY,
      },
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      ['./plugins/withRequiredSettings', { ios: 'GOOGLE_MAPS_IOS_KEY', android: 'GOOGLE_MAPS_ANDROID_KEY' }],
      './plugins/withAndroidSetup',
      './plugins/withoutRemotePush',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
      ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY }],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Eight Bells uses your location only to show boats near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Eight Bells uses only the photos you choose, for a conversation, a boat or a captain’s documents.',
          cameraPermission:
            'Eight Bells uses the camera when you take a photo for a conversation, a boat or a captain’s documents.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      ...firebasePlugins,
    ],
  };
}
