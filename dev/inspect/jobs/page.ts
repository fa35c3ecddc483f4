import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { toPixels } from "@/core/pages/geometry";
import { loadHeadlessSkia } from "@/dev/pages/headless-skia";
import { createDarkroom } from "@/services/pages/darkroom";

export async function run(files: string[]): Promise<void> {
	if (files.length === 0) throw new Error("Usage: inspect page PICTURE…");
	const darkroom = createDarkroom(await loadHeadlessSkia());
	for (const file of files) {
		try {
			const photo = await readFile(file);
			const { autoOrient: size } = await sharp(photo).metadata();
			const start = performance.now();
			const found = darkroom.findPage(photo);
			const ms = Math.round(performance.now() - start);
			const corners =
				found &&
				toPixels(found.corners, size).map(({ x, y }) =>
					[x, y].map((value) => Number(value.toFixed(1))),
				);
			console.log(JSON.stringify({ file, corners, ms }));
		} catch (error) {
			console.error(`${file}: ${(error as Error).message}`);
			console.log(
				JSON.stringify({ file, corners: null, ms: 0, error: "unreadable" }),
			);
			process.exitCode = 1;
		}
	}
}
