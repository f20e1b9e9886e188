import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

interface Settings {
  apiUrl: string;
  googleClientId: string;
}

/** Reads the settings that app.config.ts took from the environment at build time. */
export function readSettings(): Settings {
  const extra = Constants.expoConfig?.extra ?? {};
  return z.object({ apiUrl: z.url(), googleClientId: z.string().min(1) }).parse({
    apiUrl: extra.apiUrl,
    googleClientId: Platform.OS === 'ios' ? extra.googleIosClientId : extra.googleAndroidClientId,
  });
}
