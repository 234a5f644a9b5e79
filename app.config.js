// Native configuration. Each permission has its own explanation, and unused defaults are switched off.
const { version } = require('./package.json');

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.wayside.development';
const DARK_BACKGROUND = '#14161D';
const LIGHT_BACKGROUND = '#F4EFE6';
const ACCENT = '#E8743A';

module.exports = {
  name: 'Wayside',
  slug: 'wayside',
  scheme: 'wayside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Hands-free reading continues with the screen off.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wayside uses your location to show the closest markers, the nearest city and the native land you are on.',
        locationAlwaysAndWhenInUsePermission:
          'During a trip, Wayside uses your location in the background to alert you as you pass markers.',
        locationAlwaysPermission: false,
        // Never shown. expo-location links Core Motion, so App Store Connect rejects a build without it.
        motionUsagePermission: 'Wayside does not read or store your motion and fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: ACCENT }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Wayside uses the camera so that you can photograph a marker you are submitting.',
        photosPermission:
          'Wayside opens your photos so that you can add them to a marker you are submitting.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    'expo-localization',
  ],
};
