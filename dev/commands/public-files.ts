import { copyFile, mkdir } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import sharp from "sharp";
import { SAMPLES, sampleAddress } from "../samples";

export const DEV_FOLDER = path.dirname(__dirname);
const PUBLIC_FOLDER = path.join(DEV_FOLDER, "public");
const GENERATED_FOLDER = path.join(PUBLIC_FOLDER, "generated");

const LIBRARY_FILES = [
	"canvaskit-wasm/bin/full/canvaskit.js",
	"canvaskit-wasm/bin/full/canvaskit.wasm",
	"zxing-wasm/reader/zxing_reader.wasm",
];

/** Fills public/generated with the panel's script, the sample pictures and the libraries' wasm. */
export async function generatePublicFiles(): Promise<void> {
	await mkdir(path.join(GENERATED_FOLDER, "samples"), { recursive: true });
	const pictures = Object.fromEntries(
		Object.keys(SAMPLES).map((name) => [name, sampleAddress(name)]),
	);
	await Promise.all([
		build({
			entryPoints: [path.join(DEV_FOLDER, "panel.ts")],
			outdir: GENERATED_FOLDER,
			bundle: true,
			define: { SAMPLE_PICTURES: JSON.stringify(pictures) },
		}),
		...LIBRARY_FILES.map((file) =>
			copyFile(
				require.resolve(file),
				path.join(GENERATED_FOLDER, path.basename(file)),
			),
		),
		...Object.entries(SAMPLES).map(async ([name, draw]) =>
			sharp(Buffer.from(await draw()))
				.jpeg({ quality: 90 })
				.toFile(path.join(PUBLIC_FOLDER, sampleAddress(name))),
		),
	]);
}
