/** Lets text keep its own direction in a right-to-left line, so that +44 20 never reads 20 44+. */
export function isolate(text: string): string {
	return `\u2068${text}\u2069`;
}
