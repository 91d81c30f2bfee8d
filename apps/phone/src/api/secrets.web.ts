import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain. Its local storage is open only to the address that served the app. */
export const secrets = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
