import { readFile, writeFile } from "node:fs/promises";
import { WHOLE_PHOTO } from "@/core/pages/geometry";
import { DEFAULT_FILTER, MAX_PAGES } from "@/core/pages/page";
import { paperOf } from "@/core/pages/paper";
import { bytesPerPage, pdfHtml } from "@/core/pages/pdf";
import { loadHeadlessSkia } from "@/dev/pages/headless-skia";
import { printHtml } from "@/dev/printer/print-html";
import { createDarkroom } from "@/services/pages/darkroom";

/** The paper follows this computer's region, as it follows the phone's: `LC_ALL=en_GB` gives A4. */
export async function run([output, ...files]: string[]): Promise<void> {
	if (!/\.pdf$/i.test(output) || files.length === 0)
		throw new Error("Usage: inspect pdf OUT.pdf PICTURE…");
	if (files.length > MAX_PAGES)
		throw new Error(`A document holds at most ${MAX_PAGES} pages.`);
	const darkroom = createDarkroom(await loadHeadlessSkia());
	const paper = paperOf(
		new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).region ??
			null,
	);
	const settings = {
		filter: DEFAULT_FILTER,
		paper,
		maxBytes: bytesPerPage(files.length),
	};
	const pictures: string[] = [];
	for (const file of files) {
		try {
			const photo = await readFile(file);
			const corners = darkroom.findPage(photo)?.corners ?? WHOLE_PHOTO;
			pictures.push(
				Buffer.from(
					darkroom.makePage(photo, { corners, turns: 0 }, settings),
				).toString("base64"),
			);
		} catch (error) {
			throw new Error(`${file}: ${(error as Error).message}`);
		}
	}
	await writeFile(output, await printHtml(pdfHtml(pictures, paper), paper));
}
