import escapeHtml from "escape-html";

export type Html = { markup: string };
type Part = Html | Html[] | string | number | false | undefined;

function render(part: Part): string {
	if (part === false || part === undefined) return "";
	if (Array.isArray(part)) return part.map(render).join("");
	return typeof part === "object" ? part.markup : escapeHtml(String(part));
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
	return { markup: String.raw({ raw: strings }, ...parts.map(render)) };
}
