import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { PAPERS } from "@/core/pages/paper";
import { pdfHtml } from "@/core/pages/pdf";
import { readPdf } from "@/test/support/pdf";
import { printHtml } from "./print-html";

const SHAPES = [
	{ width: 210, height: 297 },
	{ width: 297, height: 210 },
	{ width: 60, height: 1500 },
];

describe.each(Object.entries(PAPERS))("on %s", (_, paper) => {
	test.each([1, 3, 50])(
		"%i pictures of any shape give that many sheets, in order",
		async (count) => {
			const pictures = await Promise.all(
				Array.from({ length: count }, (_, index) =>
					sharp({
						create: {
							...SHAPES[index % 3],
							channels: 3,
							background: { r: index * 5, g: 0, b: 0 },
						},
					})
						.jpeg()
						.toBuffer(),
				),
			);
			const sheets = await readPdf(
				await printHtml(
					pdfHtml(
						pictures.map((picture) => picture.toString("base64")),
						paper,
					),
					paper,
				),
			);
			expect(sheets.map((sheet) => Buffer.concat(sheet.pictures))).toEqual(
				pictures,
			);
			expect(Math.abs(sheets[0].width - paper.width)).toBeLessThan(1.5);
			expect(Math.abs(sheets[0].height - paper.height)).toBeLessThan(1.5);
		},
	);
});
