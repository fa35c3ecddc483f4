import sharp, { type Sharp } from "sharp";
import { CARD_UPLOAD_SIDE, MAX_CARD_PIXELS } from "@/contract/card";
import { Refusal } from "../http/refusal";
import type { Bitmap } from "./ocr/bitmap";

/** JPEG, PNG and WebP. Checked first, so that no upload reaches sharp's SVG or TIFF parsers. */
const SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function refuseAsUnreadable(): never {
	throw new Refusal("not_an_image");
}

/** Looks only at the header, so a bad upload is refused without waiting in the queue. */
export async function checkPicture(upload: Buffer): Promise<void> {
	if (!SIGNATURE.test(upload.toString("hex", 0, 12))) refuseAsUnreadable();
	const { width, height } = await sharp(upload, { limitInputPixels: false })
		.metadata()
		.catch(refuseAsUnreadable);
	if (width * height > MAX_CARD_PIXELS) throw new Refusal("too_large");
	const [shorter, longer] = [Math.min(width, height), Math.max(width, height)];
	if (shorter < 16 || longer > 20 * shorter) refuseAsUnreadable();
}

function upright(upload: Buffer): Sharp {
	return sharp(upload, { autoOrient: true, failOn: "truncated" })
		.resize(CARD_UPLOAD_SIDE, CARD_UPLOAD_SIDE, {
			fit: "inside",
			withoutEnlargement: true,
		})
		.flatten({ background: "white" })
		.toColourspace("srgb");
}

export async function toBitmap(upload: Buffer): Promise<Bitmap> {
	const { data, info } = await upright(upload)
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseAsUnreadable);
	return { data, width: info.width, height: info.height };
}

/** Re-encoded, and so without the upload's metadata. */
export function toJpeg(upload: Buffer): Promise<Buffer> {
	return upright(upload)
		.jpeg({ quality: 90 })
		.toBuffer()
		.catch(refuseAsUnreadable);
}
