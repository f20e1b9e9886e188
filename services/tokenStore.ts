import * as SecureStore from 'expo-secure-store';

/** Holds the serialized session between launches. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

const SESSION_KEY = 'tuckaway.session.v1';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
