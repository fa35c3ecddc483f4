import { fromBase64 } from "@exodus/bytes/base64.js";
import { prepareZXingModule } from "zxing-wasm/reader";
import { findCodes, type LadderOptions } from "@/core/decoding/ladder";
import {
	type DecodeOutcome,
	LARGEST_FILE_MEGABYTES,
	LARGEST_PICTURE_MEGAPIXELS,
} from "../types";
import { canvasPicture } from "./canvas-picture";
import { WASM_BASE64 } from "./wasm.generated";
import { zxingPass } from "./zxing-pass";

prepareZXingModule({
	overrides: { wasmBinary: fromBase64(WASM_BASE64).buffer },
});

export async function decodePicture(
	file: Blob,
	options?: LadderOptions,
): Promise<DecodeOutcome> {
	if (file.size > LARGEST_FILE_MEGABYTES * 1e6) return { status: "too-large" };
	// This applies the EXIF orientation. A colour profile would only cost time.
	const image = await createImageBitmap(file, {
		colorSpaceConversion: "none",
	}).catch(() => null);
	if (!image) return { status: "not-a-picture" };
	try {
		if (image.width * image.height > LARGEST_PICTURE_MEGAPIXELS * 1e6)
			return { status: "too-large" };
		return {
			status: "done",
			codes: await findCodes(canvasPicture(image), zxingPass, options),
		};
	} finally {
		image.close();
	}
}
