// The bars of EAN-13 (with UPC-A), EAN-8 and UPC-E: ISO/IEC 15420 §4. A 1 is a dark module.
import { normaliseCode } from "@/core/content/normalise";
import { expandUpcE, hasValidCheckDigit } from "@/core/content/retail";
import type { ScannedCode } from "@/core/content/symbology";

/** The patterns, all of one width, that may stand in one place of a symbol. */
export type Cell = string[];

export interface Layout {
	cells: Cell[];
	/** With both quiet zones. */
	modules: number;
	/** In modules. Short symbols have fewer checks, and under heavy blur would match anything. */
	mostBlur: number;
	/** The code for one pattern of each digit cell, if its parities and check digit hold. */
	read(choices: number[]): ScannedCode | null;
}

export const QUIET_MODULES = 4;
const QUIET = "0".repeat(QUIET_MODULES);

const SET_A =
	"0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011".split(
		" ",
	);
const SET_C = SET_A.map((bits) =>
	bits.replace(/./g, (bit) => (bit === "1" ? "0" : "1")),
);
const SET_B = SET_C.map((bits) => Array.from(bits).reverse().join(""));
const SET_A_OR_B = [...SET_A, ...SET_B];
const [START, CENTRE, END, UPC_E_END] = [
	`${QUIET}101`,
	"01010",
	`101${QUIET}`,
	`010101${QUIET}`,
].map((guard) => [guard]);

const FIRST_DIGIT_SETS =
	"AAAAAA AABABB AABBAB AABBBA ABAABB ABBAAB ABBBAA ABABAB ABABBA ABBABA".split(
		" ",
	);
const UPC_E_CHECK_SETS =
	"BBBAAA BBABAA BBAABA BBAAAB BABBAA BAABBA BAAABB BABABA BABAAB BAABAB".split(
		" ",
	);

function digitsOf(choices: number[]): string {
	return choices.map((choice) => choice % 10).join("");
}

function setsOf(choices: number[]): string {
	return choices
		.slice(0, 6)
		.map((choice) => (choice < 10 ? "A" : "B"))
		.join("");
}

function times(count: number, cell: Cell): Cell[] {
	return Array(count).fill(cell);
}

function layout(mostBlur: number, cells: Cell[], read: Layout["read"]): Layout {
	return {
		cells,
		mostBlur,
		modules: cells.reduce((sum, [bits]) => sum + bits.length, 0),
		read,
	};
}

export const LAYOUTS = [
	layout(
		1.75,
		[START, ...times(6, SET_A_OR_B), CENTRE, ...times(6, SET_C), END],
		(choices) => {
			const first = FIRST_DIGIT_SETS.indexOf(setsOf(choices));
			const raw = first + digitsOf(choices);
			return first >= 0 && hasValidCheckDigit(raw)
				? normaliseCode({ symbology: "ean13", raw })
				: null;
		},
	),
	layout(
		1.05,
		[START, ...times(4, SET_A), CENTRE, ...times(4, SET_C), END],
		(choices) => {
			const raw = digitsOf(choices);
			return hasValidCheckDigit(raw) ? { symbology: "ean8", raw } : null;
		},
	),
	layout(1.05, [START, ...times(6, SET_A_OR_B), UPC_E_END], (choices) => {
		const check = UPC_E_CHECK_SETS.indexOf(setsOf(choices));
		const raw = `0${digitsOf(choices)}${check}`;
		return check >= 0 && hasValidCheckDigit(expandUpcE(raw))
			? { symbology: "upc_e", raw }
			: null;
	}),
];
