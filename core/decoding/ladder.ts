import type { ScannedCode } from "@/core/content/symbology";
import { RUNGS } from "./rungs";
import { Search } from "./search";
import type { Picture, ReadPass } from "./types";

export interface LadderOptions {
	/** One pass and no retries, as an ordinary scanner would see the picture. */
	quick?: boolean;
	/** Called between passes with the share done. The search ends when it gives false. */
	shouldGoOn?(progress: number): Promise<boolean>;
}

/** Finds the codes in a picture, trying other renderings of it while it has found none. */
export async function findCodes(
	picture: Picture,
	readPass: ReadPass,
	{ quick, shouldGoOn }: LadderOptions = {},
): Promise<ScannedCode[]> {
	const search = new Search(picture);
	const rungs = quick ? RUNGS.slice(0, 1) : RUNGS;
	for (const [step, { runs, views, read = readPass }] of rungs.entries()) {
		const found = search.tally.codes().length;
		if (found > 0 && runs !== "always" && !(found > 1 && runs === "crowded"))
			continue;
		for (const view of views(search)) {
			for (const sighting of await read(view.gray, view)) {
				search.tally.add({
					...sighting,
					corners: sighting.corners.map(view.toPicture),
				});
			}
			if (shouldGoOn && !(await shouldGoOn((step + 1) / rungs.length)))
				return [];
		}
	}
	return search.tally.codes();
}
