import { createMMKV, deleteMMKV } from "react-native-mmkv";
import { expect, test, vi } from "vitest";

vi.mock("react-native-mmkv", () => ({
	createMMKV: vi.fn(),
	deleteMMKV: vi.fn(),
}));

test("erasing overwrites a file's bytes, and frees no instance that is still listening", async () => {
	// As MMKV does: writes append, and clearing only rewinds and cuts to a page.
	let bytes = "";
	let end = 0;
	createMMKV.mockReturnValue({
		set(key, value) {
			const written = bytes.slice(0, end) + key + value;
			end = written.length;
			bytes = written + bytes.slice(end);
		},
		clearAll() {
			bytes = bytes.slice(0, 16_384);
			end = 0;
		},
	});
	const { openKeyValueFile, eraseKeyValueFile } =
		await vi.importActual("./key-value");
	for (let write = 0; write < 2000; write++)
		openKeyValueFile("account").setItem("settings", "ada@example.com");

	eraseKeyValueFile("account");

	expect(bytes).not.toContain("ada@");
	expect(createMMKV).toHaveBeenCalledOnce();
	expect(deleteMMKV).not.toHaveBeenCalled();
});
