import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** `EXPO_PUBLIC_API_URL`, or else the dev server on the host that served the bundle. */
export function getApiUrl(): string {
  const bundleUrl =
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  // The preview's `expoConfig` is inlined and cached by Metro, so its `extra` may be out of date.
  return (
    window.previewApiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`
  );
}
