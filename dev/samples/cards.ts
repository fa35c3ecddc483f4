import type { DrawSample } from ".";

/** A photo of an invented business card on a desk. */
export function drawCard(name: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2080">
		<rect width="1170" height="2080" fill="#4a3826"/>
		<g transform="translate(156 805) rotate(-2)" font-family="Noto Sans, Arial, sans-serif" fill="#0f172a">
			<rect width="840" height="500" rx="16" fill="#f1f5f9"/>
			<text x="56" y="100" font-size="56" font-weight="bold">${name}</text>
			<text x="56" y="152" font-size="32">Risk Manager</text>
			<text x="56" y="270" font-size="38" font-weight="bold" fill="#1447e6">Northgate Bank</text>
			<text x="56" y="336" font-size="30">+44 20 7946 0123</text>
			<text x="56" y="388" font-size="30">amara@northgate.example</text>
			<text x="56" y="440" font-size="30">12 Harbour Street, London EC2A 4NE</text>
		</g>
	</svg>`;
}

export const CARD_SAMPLES: Record<string, DrawSample> = {
	"business-card": async () => drawCard("Amara Okafor"),
};
