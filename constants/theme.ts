import { create } from "twrnc";

export const colors = {
	page: "#020617",
	card: "#0f172a",
	sheet: "#1e293b",
	border: "#334155",
	raised: "#475569",
	primary: "#155dfc",
	destructive: "#c10007",
	white: "#ffffff",
	muted: "#94a3b8",
	link: "#8ec5ff",
	caution: "#fcd34d",
	danger: "#fca5a5",
	good: "#4ade80",
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
	regular: "Inter_400Regular",
	bold: "Inter_700Bold",
} as const;

export const typeScale = {
	display: { fontSize: 32, lineHeight: 38, fontFamily: fonts.bold },
	title: { fontSize: 24, lineHeight: 30, fontFamily: fonts.bold },
	heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
	body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
	strong: { fontSize: 16, lineHeight: 24, fontFamily: fonts.bold },
	label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.bold },
	note: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
	small: { fontSize: 12, lineHeight: 18, fontFamily: fonts.regular },
} as const;

export const tw = create({ theme: { extend: { colors } } });
