import type { Size } from "@/core/pages/geometry";

export interface Printer {
	/** Prints to a PDF in the cache and gives its URI. The paper's size is in points. */
	print(html: string, paper: Size): Promise<string>;
}
