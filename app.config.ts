import type { ExpoConfig } from 'expo/config';

/** `colors.background` of the theme, shown until the first screen has rendered. */
const BACKGROUND_COLOR = '#0f172a';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.tuckaway';

const config: ExpoConfig = {
  name: 'Tuckaway',
  slug: 'tuckaway',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  // expo-share-intent uses the first scheme. The second receives Google's sign-in redirect.
  scheme: ['tuckaway', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // A restored backup would hold another phone's cache and would send its pending shares again.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Save to Tuckaway',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        },
        androidIntentFilters: ['text/*'],
      },
    ],
    './plugins/withShareAfterProcessDeath',
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  },
};

export default config;
