import * as SecureStore from 'expo-secure-store';

// A pairing belongs to this device, so it stays out of backups. Reconnecting must work behind a locked screen.
const options: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The keychain or the Keystore. A key may hold only letters, digits, ".", "-" and "_". */
export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
