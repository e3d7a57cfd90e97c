import * as SecureStore from 'expo-secure-store';

// Such an entry is neither synced by iCloud Keychain nor restored onto another device.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keychain = {
    get: (key) => SecureStore.getItemAsync(key, OPTIONS),
    set: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
    remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
    isAvailable: () => SecureStore.isAvailableAsync(),
};
