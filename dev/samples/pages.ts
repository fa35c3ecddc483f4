import type { Quad } from "@/core/pages/geometry";

const SCENE = { width: 900, height: 1600 };
const SHEET = { width: 595, height: 842 };
const WORDS =
	"the tenant shall keep premises in good repair and pay rent on first day of each month landlord may enter with notice deposit is returned within thirty days after keys".split(
		" ",
	);

/** The lease's pages differ in their stamp, so a test can tell them apart in a PDF. */
export const STAMP_COLOURS = ["#d02020", "#109030", "#2040d0"];

export interface Scene {
	/** Picks the words and the stamp. */
	page?: number;
	desk?: string;
	degrees?: number;
	scale?: number;
	centre?: { x: number; y: number };
	/** SVG drawn on the sheet, in its points. */
	onSheet?: string;
	/** SVG drawn over everything, in the scene's 900 × 1600 pixels. */
	above?: string;
}

function paragraphs(page: number): string {
	let seed = page * 7919;
	const random = (below: number): number => {
		seed = (seed * 48271) % 2147483647;
		return seed % below;
	};
	const lines: string[] = [];
	for (let y = 140; y < 640; y += 17) {
		const endsParagraph = random(5) === 0;
		const length = endsParagraph ? 15 + random(40) : 70;
		let line = "";
		while (line.length < length) line += `${WORDS[random(WORDS.length)]} `;
		lines.push(`<text x="60" y="${y}" font-size="11">${line}</text>`);
		if (endsParagraph) y += 17;
	}
	return lines.join("");
}

export function drawDesk(colour: string, content = ""): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE.width}" height="${SCENE.height}" font-family="sans-serif">
		<linearGradient id="dusk" x2="1" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></linearGradient>
		<filter id="soft"><feGaussianBlur stdDeviation="18"/></filter>
		<rect width="100%" height="100%" fill="${colour}"/>${content}
		<rect width="100%" height="100%" fill="url(#dusk)"/>
	</svg>`;
}

/** A page of an invented lease on a desk, and its corners in fractions of the picture. */
export function drawScene({
	page = 1,
	desk = "#7a5a3c",
	degrees = -4,
	scale = 1.1,
	centre = { x: 450, y: 740 },
	onSheet = "",
	above = "",
}: Scene = {}): { svg: string; corners: Quad } {
	const stamp = STAMP_COLOURS[(page - 1) % STAMP_COLOURS.length];
	const sheet = `<g fill="#20242c" transform="translate(${centre.x} ${centre.y}) rotate(${degrees}) scale(${scale}) translate(${-SHEET.width / 2} ${-SHEET.height / 2})">
		<rect width="${SHEET.width}" height="${SHEET.height}" fill="#f2f2f4"/>
		<text x="60" y="95" font-size="24" font-weight="bold">Lease, Harbour Street: part ${page}</text>
		${paragraphs(page)}
		<circle cx="470" cy="730" r="48" fill="none" stroke="${stamp}" stroke-width="9"/>
		<text x="470" y="748" font-size="52" font-weight="bold" text-anchor="middle" fill="${stamp}">${page}</text>
		${onSheet}
	</g>`;
	const [cos, sin] = [Math.cos, Math.sin].map(
		(of) => (of((degrees * Math.PI) / 180) * scale) / 2,
	);
	const corners = [
		[-1, -1],
		[1, -1],
		[1, 1],
		[-1, 1],
	].map(([x, y]) => ({
		x:
			(centre.x + x * SHEET.width * cos - y * SHEET.height * sin) / SCENE.width,
		y:
			(centre.y + x * SHEET.width * sin + y * SHEET.height * cos) /
			SCENE.height,
	}));
	return { svg: drawDesk(desk, sheet + above), corners: corners as Quad };
}

export const SHADOW =
	'<path d="M-100 900L1000 600V1700H-100Z" opacity="0.4" filter="url(#soft)"/>';

export const PAGE_SAMPLES: Record<string, () => Promise<string>> = {
	"lease-page-1": async () => drawScene().svg,
	"lease-page-2": async () => drawScene({ page: 2, degrees: 3 }).svg,
	"lease-page-3": async () => drawScene({ page: 3, degrees: 3 }).svg,
	"page-in-shadow": async () =>
		drawScene({ page: 4, desk: "#e6dfcc", degrees: 9, scale: 1, above: SHADOW })
			.svg,
	"empty-desk": async () => drawDesk("#7a5a3c"),
};
