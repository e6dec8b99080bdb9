import * as SecureStore from "expo-secure-store";

// By default iOS shuts the keychain with the screen, and a new token may arrive just after that.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Null also for a value that Android can no longer decrypt, so that the app still opens. */
export async function readSecret(key: string): Promise<string | null> {
  try {
    return await SecureStore.getItemAsync(key);
  } catch {
    return null;
  }
}

/** False when the device would not store it. */
export async function writeSecret(key: string, value: string): Promise<boolean> {
  try {
    await SecureStore.setItemAsync(key, value, ACCESS);
    return true;
  } catch {
    return false;
  }
}
