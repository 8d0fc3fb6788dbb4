import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

// Neither a backup nor the iCloud keychain carries a secret to another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => getItemAsync(key, options);
export const writeSecret = (key: string, text: string) => setItemAsync(key, text, options);
