import { execFileSync } from 'node:child_process';

let infoPlist;
let androidManifest;

beforeAll(() => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  };
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

// The development client adds the local network entry, and removes it from release builds.
const getUsageKeys = () =>
  Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

test('iOS explains location, the camera, photos and the motion API that expo-location links', () => {
  expect(getUsageKeys().sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('no iOS permission keeps a library’s default explanation', () => {
  expect(getUsageKeys().filter((key) => !infoPlist[key].includes('Wayside'))).toEqual([]);
});

test('iOS may track, speak and check for messages in the background', () => {
  expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'fetch', 'location', 'processing']);
});

test('Android requests only the permissions that the app uses', () => {
  const requestedNames = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(requestedNames.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS receives its Google Maps key', () => {
  expect(infoPlist.GMSApiKey).toBe('ios-key');
});

test('Android receives its Google Maps key', () => {
  expect(androidManifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test('iOS opens wayside:// links', () => {
  expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toContain('wayside');
});

test('Android opens wayside:// links', () => {
  const intentData = androidManifest.application[0].activity[0]['intent-filter'].flatMap(
    (filter) => filter.data ?? [],
  );
  expect(intentData).toContainEqual({ $: { 'android:scheme': 'wayside' } });
});
