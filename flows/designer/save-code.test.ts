import { expect, test, vi } from "vitest";
import { PLAIN_LOOK } from "@/core/designer/look";
import { findItem, listItems } from "@/db/items";
import { deleteItem } from "@/flows/delete-item";
import { openTestLibrary } from "@/test/support/library";
import { loadDesign } from "./load-design";
import { codePicturePath, saveCode } from "./save-code";

const wifi = (ssid, logo) => ({
	content: {
		type: "wifi",
		payload: { ssid, password: "hunter2", security: "WPA" },
	},
	look: { ...PLAIN_LOOK, logo },
});

async function libraryWithCode() {
	const { library, files } = await openTestLibrary();
	await saveCode(
		library,
		"id",
		wifi("Home;Net", Uint8Array.of(1)),
		Uint8Array.of(2),
	);
	const names = () => files.list(library.files.uri("codes/id"));
	async function stored() {
		const code = await library.db.read((orm) => findItem(orm, "code", "id"));
		return {
			code,
			design: await loadDesign(files, library, "id"),
			picture: [
				...(await files.read(library.files.uri(codePicturePath(code)))),
			],
			names: await names(),
		};
	}
	return { library, names, stored };
}

test("a code is found by its network's name and never by its password", async () => {
	const { library } = await libraryWithCode();
	const find = (search) =>
		library.db.read((orm) => listItems(orm, "code", { search }, { size: 9 }));
	expect(await find("home;net")).toHaveLength(1);
	expect(await find("hunter2")).toEqual([]);
});

test("an edit replaces the files and keeps the date, and deleting leaves none", async () => {
	const { library, names, stored } = await libraryWithCode();
	const before = await stored();
	expect([...before.design.look.logo]).toEqual([1]);
	await saveCode(library, "id", wifi("Guests", null), Uint8Array.of(3));
	expect(await stored()).toMatchObject({
		code: { createdAt: before.code.createdAt },
		design: wifi("Guests", null),
		picture: [3],
		names: [expect.stringMatching(/^code-/)],
	});
	await deleteItem(library, { kind: "code", id: "id" });
	expect(await names()).toEqual([]);
});

test.each(["files", "db"])(
	"an edit that fails in %s leaves the old code whole",
	async (part) => {
		const { library, stored } = await libraryWithCode();
		const before = await stored();
		const { write } = library[part];
		vi.spyOn(library[part], "write").mockImplementation(
			async (target, bytes) => {
				if (part === "db" || target.includes("logo")) throw new Error("ENOSPC");
				return write(target, bytes);
			},
		);
		await expect(
			saveCode(
				library,
				"id",
				wifi("Guests", Uint8Array.of(4)),
				Uint8Array.of(5),
			),
		).rejects.toThrow("ENOSPC");
		expect(await stored()).toEqual(before);
	},
);
