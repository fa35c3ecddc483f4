export const SYMBOLOGIES = [
	"qr",
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"code128",
	"code39",
	"code93",
	"codabar",
	"itf",
	"datamatrix",
	"aztec",
	"pdf417",
] as const;

export type Symbology = (typeof SYMBOLOGIES)[number];

export interface ScannedCode {
	symbology: Symbology;
	raw: string;
}
