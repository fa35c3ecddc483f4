import { checkWebLink } from "@/core/links/web-link";
import type { Recognised } from "../types";

export function recogniseWebLink(text: string): Recognised | null {
	return /^https?:\/\//i.test(text)
		? { kind: "url", ...checkWebLink(text) }
		: null;
}
