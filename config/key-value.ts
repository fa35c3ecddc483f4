import { createMMKV, type MMKV } from "react-native-mmkv";

export interface KeyValueFile {
	getItem(key: string): string | null;
	setItem(key: string, value: string): void;
	removeItem(key: string): void;
}

const LARGEST_PAGE_BYTES = 16_384;

// Each instance adds listeners to the app's state, so a file gets only one.
const instances: Record<string, MMKV> = {};

function instanceOf(id: string): MMKV {
	instances[id] ??= createMMKV({ id });
	return instances[id];
}

export function openKeyValueFile(id: string): KeyValueFile {
	const file = instanceOf(id);
	return {
		getItem: (key) => file.getString(key) ?? null,
		setItem: (key, value) => file.set(key, value),
		removeItem: (key) => file.remove(key),
	};
}

/** Not `deleteMMKV`: it frees native memory that the instance's listeners use on the next return to the foreground. */
export function eraseKeyValueFile(id: string): void {
	const file = instanceOf(id);
	file.clearAll();
	// Clearing cuts the file to one page and leaves that page's bytes.
	file.set("blank", " ".repeat(LARGEST_PAGE_BYTES));
	file.clearAll();
}
