// On globalThis so that it outlives `vi.resetModules`, as MMKV outlives a relaunch.
globalThis.keyValueDisk ??= { files: new Map(), beforeChange() {} };
export const keyValueDisk = globalThis.keyValueDisk;

export function openKeyValueFile(id) {
	function setItem(key, value) {
		keyValueDisk.beforeChange();
		keyValueDisk.files.set(id, { ...keyValueDisk.files.get(id), [key]: value });
	}
	return {
		getItem: (key) => keyValueDisk.files.get(id)?.[key] ?? null,
		setItem,
		removeItem: (key) => setItem(key, undefined),
	};
}

export function eraseKeyValueFile(id) {
	keyValueDisk.beforeChange();
	keyValueDisk.files.delete(id);
}
