import { percentDecoded } from "@/core/links/percent";

/** The text before and after the first separator. */
export function splitOnce(text: string, separator: string): [string, string] {
	const at = text.indexOf(separator);
	return at < 0 ? [text, ""] : [text.slice(0, at), text.slice(at + 1)];
}

export interface Uri {
	/** What stands between the scheme and the query, still escaped. */
	path: string;
	all(key: string): string[];
	first(key: string): string;
}

/** Reads `scheme:path?key=value`, with keys in any case. Only web forms write a space as +. */
export function readUri(text: string, { plusIsSpace = false } = {}): Uri {
	const [path, query] = splitOnce(splitOnce(text, ":")[1], "?");
	const pairs = (plusIsSpace ? query.replace(/\+/g, " ") : query)
		.split("&")
		.map((pair) => splitOnce(pair, "=").map(percentDecoded));
	const all = (key: string): string[] =>
		pairs
			.filter(([name]) => name.trim().toLowerCase() === key)
			.map(([, value]) => value);
	return {
		path: path.replace(/^\/\//, ""),
		all,
		first: (key) => all(key)[0] ?? "",
	};
}
