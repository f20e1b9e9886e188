import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** `EXPO_PUBLIC_API_URL`, or else the dev server on the host that served the bundle. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl;

  const bundleUrl = Platform.OS === 'web' ? location.href : `http://${hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`;
}
