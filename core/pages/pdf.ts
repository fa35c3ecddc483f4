import type { Size } from "./geometry";

/** Leaves room for the PDF's own structure under 15 MB, which mail services still accept once encoded. */
const PICTURE_BYTES = 14_800_000;

/** How large each page's JPEG may be. Only long documents ever reach it. */
export function bytesPerPage(pageCount: number): number {
	return Math.floor(PICTURE_BYTES / pageCount);
}

/**
 * HTML that prints as exactly one sheet for each picture. The pictures are
 * base64 JPEG, since iOS loads no local file into a printed page.
 */
export function pdfHtml(pictures: string[], paper: Size): string {
	// A box of the full 100vh spills onto an extra sheet when its height is rounded up.
	const style = `
		@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
		html, body { margin: 0; padding: 0 }
		div { height: 99vh; overflow: hidden; break-inside: avoid }
		div + div { break-before: page; page-break-before: always }
		img { display: block; width: 100%; height: 100%; object-fit: contain }`;
	const sheets = pictures.map(
		(picture) => `<div><img src="data:image/jpeg;base64,${picture}"></div>`,
	);
	return `<!DOCTYPE html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>Quadrel</title><style>${style}</style></head><body>${sheets.join("")}</body></html>`;
}
