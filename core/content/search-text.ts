import { percentDecoded } from "@/core/links/percent";
import { toSearchText } from "@/core/search";
import { detailsOf, isSecret } from "./details";
import { maskSecrets } from "./secrets";
import type { Preview } from "./types";

/** What a scanned or designed code is found by, with no password or secret in it. */
export function searchTextOf(preview: Preview, raw: string): string {
	const masked = maskSecrets(raw);
	const readable = [
		percentDecoded(masked),
		(preview.kind === "url" && preview.fields.host) || "",
		...detailsOf(preview)
			.filter((detail) => !isSecret(detail))
			.flatMap(({ name, value }) =>
				name === "phone" ? [value, value.replace(/\D/g, "")] : value,
			),
	];
	return toSearchText([
		masked,
		...readable.filter((text) => !masked.includes(text)),
	]);
}
