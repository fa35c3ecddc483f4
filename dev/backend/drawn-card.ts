import sharp from "sharp";
import { html } from "@/server/pages/html";

export type CardLine = [text: string, size: number, baseline: number];

export const SAMPLE_CARD: CardLine[] = [
	["Northgate Savings Bank", 40, 100],
	["Imogen Hartley", 64, 230],
	["Branch Manager", 30, 280],
	["Tel: +1 415 555 0134", 26, 380],
	["Fax: +1 415 555 0199", 26, 420],
	["imogen@mail.example", 26, 460],
	["52 Orchard Street, Salem, OR 97301", 26, 520],
];

/** A JPEG of a card with these centred lines, lying at an angle on a table. */
export function drawCard(
	lines: CardLine[],
	{ turn = 4, paper = "#f7f4ec", ink = "#1c2333" } = {},
): Promise<Buffer> {
	const picture = html`<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="1300">
		<rect width="1400" height="1300" fill="#6b5138"/>
		<g transform="rotate(${turn} 700 650) translate(175 350)" font-family="Noto Sans, sans-serif" text-anchor="middle" fill="${ink}">
			<rect width="1050" height="600" fill="${paper}"/>
			${lines.map(([text, size, baseline]) => html`<text x="525" y="${baseline}" font-size="${size}">${text}</text>`)}
		</g>
	</svg>`;
	return sharp(Buffer.from(picture.markup)).blur(0.7).jpeg().toBuffer();
}
