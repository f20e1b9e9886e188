import { act } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

type Listener<T> = (value: T) => void;

function createEvent<T>() {
  const listeners = new Set<Listener<T>>();
  return {
    subscribe(listener: Listener<T>): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: T) => listeners.forEach((listener) => listener(value)),
  };
}

/** The phone as the mocked NetInfo, AppState and Linking modules report it. */
class Device {
  isOnline = true;
  /** The link that launches the app. Set it before rendering. */
  initialUrl: string | null = null;

  readonly networkChange = createEvent<{ isConnected: boolean }>();
  readonly appStateChange = createEvent<AppStateStatus>();
  readonly incomingUrl = createEvent<{ url: string }>();

  /** Offline, the in-memory API is unreachable too. */
  setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    return act(netInfoMock.refresh);
  }

  setAppState(appState: AppStateStatus): Promise<void> {
    return act(async () => this.appStateChange.emit(appState));
  }

  openUrl(url: string): Promise<void> {
    return act(async () => this.incomingUrl.emit({ url }));
  }

  reset(): void {
    this.isOnline = true;
    this.initialUrl = null;
  }
}

export const device = new Device();

export const netInfoMock = {
  configure: jest.fn(),
  refresh: async () => device.networkChange.emit({ isConnected: device.isOnline }),
  addEventListener(listener: Listener<{ isConnected: boolean }>) {
    listener({ isConnected: device.isOnline });
    return device.networkChange.subscribe(listener);
  },
};

export const linkingMock = {
  openURL: jest.fn(async () => true),
  createURL: (path: string) => `tuckaway://${path}`,
  useLinkingURL: () => device.initialUrl,
  getInitialURL: async () => device.initialUrl,
  addEventListener: (_type: string, listener: Listener<{ url: string }>) => ({
    remove: device.incomingUrl.subscribe(listener),
  }),
};
