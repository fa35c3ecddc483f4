// Runs after `npm install`. The decoder's page loads from a file, where it cannot fetch its wasm.
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const wasm = createRequire(import.meta.url).resolve(
	"zxing-wasm/reader/zxing_reader.wasm",
);
writeFileSync(
	path.join(import.meta.dirname, "../services/decoder/page/wasm.generated.ts"),
	`export const WASM_BASE64: string = "${readFileSync(wasm, "base64")}";\n`,
);
