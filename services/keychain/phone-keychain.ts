import * as SecureStore from "expo-secure-store";
import type { Keychain } from "./keychain";

const KEY = "session-token";
const OPTIONS: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const phoneKeychain: Keychain = {
	read: () => SecureStore.getItemAsync(KEY, OPTIONS),
	write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
