const OTHER_LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

export function withLineFeeds(text: string): string {
	return text.replace(OTHER_LINE_BREAKS, "\n");
}
