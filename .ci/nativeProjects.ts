import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { expo, RELEASE_SETTINGS, ROOT, type Settings } from './expo';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'LocationWhenInUse', 'PhotoLibrary'];

type Read = (file: string) => string;

const captured = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, found = '']) => found);

/** Gradle merges the libraries' manifests into the app's, less what the app removes. */
function mergedPermissions(manifest: string) {
  const libraries = Object.keys(dependencies)
    .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const asked = captured(manifest + libraries.join(''), /<uses-permission\s+android:name="([^"]+)"/g);
  const removed = captured(manifest, /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g);
  return [...new Set(asked)]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

function checkAndroid(read: Read) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(mergedPermissions(manifest), ANDROID_PERMISSIONS);
  for (const expected of [
    `"com.google.android.geo.API_KEY" android:value="${RELEASE_SETTINGS.GOOGLE_MAPS_ANDROID_KEY}"`,
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
    '"android.hardware.camera" android:required="false"',
    'android:screenOrientation="unspecified"',
    'android:allowBackup="false"',
    ...['eightbells', 'tel', 'sms', 'geo'].map((scheme) => `android:scheme="${scheme}"`),
  ]) {
    assert(manifest.includes(expected), `The Android manifest lacks ${expected}.`);
  }
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
}

function checkIos(read: Read) {
  const info = read('ios/EightBells/Info.plist').replace(/>\s+</g, '><');
  const project = read('ios/EightBells.xcodeproj/project.pbxproj');
  const valueOf = (key: string) => info.split(`<key>${key}</key>`)[1]?.split('<key>')[0] ?? '';

  // The development client asks for the local network, and takes that out again in a release.
  assert.match(project, /Strip Local Network Keys for Release/);
  const asked = captured(info, /<key>NS(\w+)UsageDescription</g).filter((name) => name !== 'LocalNetwork');
  assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
  for (const name of asked) assert.match(valueOf(`NS${name}UsageDescription`), />Eight Bells uses .+\.</);

  assert.deepEqual(new Set(captured(project, /TARGETED_DEVICE_FAMILY = (.+);/g)), new Set(['"1,2"']));
  assert.match(valueOf('UISupportedInterfaceOrientations'), /Portrait.*LandscapeLeft.*LandscapeRight/);
  assert.match(valueOf('LSApplicationQueriesSchemes'), />tel<.*>sms<.*>maps</);
  assert.match(valueOf('CFBundleURLSchemes'), />eightbells</);
  assert.equal(valueOf('NSAllowsArbitraryLoads'), '<false/>');
  assert.equal(valueOf('UIBackgroundModes'), '');
  assert.doesNotMatch(read('ios/EightBells/EightBells.entitlements'), /aps-environment/);
  assert.deepEqual(captured(read('ios/EightBells/AppDelegate.swift'), /provideAPIKey\("(.*)"\)/g), [
    RELEASE_SETTINGS.GOOGLE_MAPS_IOS_KEY,
  ]);
  assert.match(read('ios/Podfile'), /\$RNFirebaseDisableSPM = true[^]*react-native-maps\/Google/);
}

export function checkNativeProjects(project: string) {
  mkdirSync(project);
  for (const entry of ['package.json', 'app.config.ts', 'react-native.config.js', 'plugins', 'assets']) {
    cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  const firebase = { GOOGLE_SERVICES_JSON: './firebase.json', GOOGLE_SERVICES_PLIST: './firebase.plist' };
  writeFileSync(path.join(project, firebase.GOOGLE_SERVICES_JSON), '{}');
  writeFileSync(path.join(project, firebase.GOOGLE_SERVICES_PLIST), '<plist version="1.0"><dict/></plist>');

  const read: Read = (file) => readFileSync(path.join(project, file), 'utf8');
  const prebuild = (settings: Settings) => expo(project, ['prebuild', '--no-install', '--clean'], settings);

  for (const hasFirebase of [false, true]) {
    prebuild(hasFirebase ? firebase : {});
    checkAndroid(read);
    checkIos(read);
    assert.equal(read('android/app/build.gradle').includes('com.google.firebase.crashlytics'), hasFirebase);
    assert.equal(read('ios/EightBells/AppDelegate.swift').includes('FirebaseApp.configure()'), hasFirebase);
    console.log(`Native projects ${hasFirebase ? 'with' : 'without'} the Firebase files: as expected`);
  }
  assert.throws(() => prebuild({ GOOGLE_MAPS_ANDROID_KEY: '' }), /GOOGLE_MAPS_ANDROID_KEY is not set/);
}
