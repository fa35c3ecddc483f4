import type { Library } from "@/db/library";
import type { Darkroom } from "@/services/pages/darkroom";
import type { Services } from "@/services/services";

/** What the document flows work with. */
export interface Workbench extends Pick<Services, "files" | "printer"> {
	library: Library;
	darkroom: Darkroom;
}

export function readStored(
	{ files, library }: Workbench,
	path: string,
): Promise<Uint8Array> {
	return files.read(library.files.uri(path));
}

/** Image work blocks the JavaScript thread, so the screen gets a turn before each piece. */
export function letScreenUpdate(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 16));
}
