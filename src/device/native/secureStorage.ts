import EncryptedStorage from 'react-native-encrypted-storage';

import type {SecureStorage} from '../storage';

export const nativeSecureStorage: SecureStorage = {
  // iOS resolves a missing key as undefined.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
  clearItems: () => EncryptedStorage.clear(),
};
