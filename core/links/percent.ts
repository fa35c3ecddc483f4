const ESCAPE_RUN = /(?:%[0-9a-f]{2})+/gi;
const ASCII_ESCAPE = /%[0-7][0-9a-f]/gi;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const MOST_ROUNDS = 16;

/** Undoes percent escapes. Those that are not UTF-8 stay as written. */
export function percentDecoded(text: string): string {
	return text.replace(ESCAPE_RUN, (run) => {
		try {
			return decodeURIComponent(run);
		} catch {
			return run.replace(ASCII_ESCAPE, decodeURIComponent);
		}
	});
}

/** Undoes percent escapes however often they were applied. */
export function fullyDecoded(text: string): string {
	let current = text;
	for (let round = 0; round < MOST_ROUNDS; round++) {
		// Each layer turns % into %25, so folding those first keeps the rounds few.
		const next = percentDecoded(current.replace(/%(?:25)+/g, "%"));
		if (next === current) break;
		current = next;
	}
	return current;
}

/** `encodeURIComponent` for text that may hold half of a surrogate pair. */
export function percentEncoded(text: string): string {
	return encodeURIComponent(
		Array.from(text, (character) =>
			LONE_SURROGATE.test(character) ? "\ufffd" : character,
		).join(""),
	);
}
