const CJK = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

/** Takes the parts in vCard's order. Chinese, Japanese and Korean names keep the family first. */
export function fullName([
	family = "",
	given,
	middle,
	prefix,
	suffix,
]: string[]): string {
	const names = CJK.test(family)
		? [family, middle, given]
		: [given, middle, family];
	return [prefix, ...names, suffix].filter(Boolean).join(" ");
}

export function oneLineAddress(parts: string[]): string {
	return parts
		.flatMap((part) => part.split(/[\r\n]/))
		.map((part) => part.trim().replace(/,$/, ""))
		.filter(Boolean)
		.join(", ");
}
