// Full ASCII Code 39 writes other characters as $, %, / or + and a letter (ISO/IEC 16388 annex A).

const AFTER_PERCENT =
	"\u001b\u001c\u001d\u001e\u001f;<=>?[\\]^_{|}~\u007f\u0000@`\u007f\u007f\u007f";
const OFFSETS: Record<string, number> = { $: -64, "/": -32, "+": 32 };

/** No symbol says that it is Full ASCII. "P/N 12" is not, so only small letters give it away. */
export function expandFullAscii(raw: string): string {
	if (!/\+[A-Z].*\+[A-Z]/.test(raw) || /[$%/+](?![A-Z])/.test(raw)) return raw;
	return raw.replace(/([$%/+])([A-Z])/g, (_, shift: string, letter: string) => {
		const code = letter.charCodeAt(0);
		return shift === "%"
			? AFTER_PERCENT[code - 65]
			: String.fromCharCode(code + OFFSETS[shift]);
	});
}
