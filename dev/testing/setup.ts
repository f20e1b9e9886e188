import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { clearPendingInvite } from '../../store/pendingInvite';
import { device } from './device';
import { stopApp } from './startApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => jest.requireActual('./device').linkingMock);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfoMock);

// FlashList renders nothing until it has measured itself, and its own Jest setup is broken in 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

beforeEach(async () => {
  // Polling, debouncing and timeouts run on a fake clock, so no test waits for real time.
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => ({
    remove: device.appStateChange.subscribe(listener),
  }));
  device.reset();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  clearPendingInvite();
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  stopApp();
  jest.clearAllTimers();
});
