import sharp from "sharp";
import { drawCodes } from "@/dev/samples/codes";

export async function toPng(svg) {
	return sharp(Buffer.from(await svg))
		.png()
		.toBuffer();
}

export async function photoOfCodes(...codes: Parameters<typeof drawCodes>) {
	return toPng(await drawCodes(...codes));
}

export function drawLogo() {
	return toPng(
		'<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"><circle cx="300" cy="300" r="300" fill="#f59e0b"/></svg>',
	);
}
