export const ITEM_KINDS = ["scan", "contact", "document", "code"] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export interface ItemRef {
	kind: ItemKind;
	id: string;
}

export const CODE_TYPES = [
	"url",
	"text",
	"wifi",
	"vcard",
	"email",
	"phone",
] as const;
export type CodeType = (typeof CODE_TYPES)[number];

export const SCAN_KINDS = [...CODE_TYPES, "product"] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];
