import sharp from "sharp";
import { drawCodes } from "@/dev/samples/codes";

export function toPng(svg: string | Buffer) {
	return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function photoOfCodes(...codes: Parameters<typeof drawCodes>) {
	return toPng(await drawCodes(...codes));
}
