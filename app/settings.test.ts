import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readSettings } from './settings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const CLIENT_IDS = { googleIosClientId: 'ios-client', googleAndroidClientId: 'android-client' };

test("uses the platform's own Google client id", () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.example', ...CLIENT_IDS };
  expect(readSettings().googleClientId).toBe(`${Platform.OS}-client`);
});

test('names a missing setting', () => {
  Constants.expoConfig.extra = CLIENT_IDS;
  expect(readSettings).toThrow('apiUrl');
});
