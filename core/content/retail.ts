/** GS1 General Specifications §7.9: from the right, digits weigh 1, 3, 1, 3… */
export function hasValidCheckDigit(digits: string): boolean {
	const sum = Array.from(digits)
		.reverse()
		.reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
	return sum % 10 === 0;
}

/** The 12 digits that the 8 of a UPC-E stand for. */
export function expandUpcE(code: string): string {
	const [system, a, b, c, d, e, last, check] = code;
	if (last <= "2") return `${system}${a}${b}${last}0000${c}${d}${e}${check}`;
	if (last === "3") return `${system}${a}${b}${c}00000${d}${e}${check}`;
	if (last === "4") return `${system}${a}${b}${c}${d}00000${e}${check}`;
	return `${system}${a}${b}${c}${d}${e}0000${last}${check}`;
}

/** The 8 digits printed under a UPC-E, from its long form. */
export function shortenUpcA(code: string): string | undefined {
	return [
		`${code.slice(0, 3)}${code.slice(8, 11)}${code[3]}`,
		`${code.slice(0, 4)}${code.slice(9, 11)}3`,
		`${code.slice(0, 5)}${code[10]}4`,
		`${code.slice(0, 6)}${code[10]}`,
	]
		.map((body) => body + code[11])
		.find((short) => expandUpcE(short) === code);
}
