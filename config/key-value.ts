import { createMMKV, deleteMMKV } from "react-native-mmkv";

export interface KeyValueFile {
	getItem(key: string): string | null;
	setItem(key: string, value: string): void;
	removeItem(key: string): void;
}

export function openKeyValueFile(id: string): KeyValueFile {
	const file = createMMKV({ id });
	return {
		getItem: (key) => file.getString(key) ?? null,
		setItem: (key, value) => file.set(key, value),
		removeItem: (key) => file.remove(key),
	};
}

export function deleteKeyValueFile(id: string): void {
	deleteMMKV(id);
}
