import type { ScannedCode, Symbology } from "./content/symbology";

const REPEAT_MS = 3000;
/** These have weak checks or none, so one frame can show a piece of a code, or a pattern that is none. */
const NEED_TWO_FRAMES: Symbology[] = ["itf", "codabar", "code39", "upc_e"];

export interface ScanGate {
	/** True once for each time that a code comes into view. */
	admits(code: ScannedCode, now: number): boolean;
	/** What was in view when the camera stopped counts as still in view. */
	resume(now: number): void;
	pause(now: number): void;
}

/** The camera reports a code again and again for as long as it sees it. */
export function createScanGate(): ScanGate {
	const inView = new Map<string, { seenAt: number; frames: number }>();

	function forgetOld(now: number): void {
		for (const [raw, { seenAt }] of inView)
			if (now - seenAt >= REPEAT_MS) inView.delete(raw);
	}

	let isPaused = false;

	function resume(now: number): void {
		if (isPaused) for (const sighting of inView.values()) sighting.seenAt = now;
		isPaused = false;
	}

	return {
		admits({ raw, symbology }, now) {
			// The first frame can arrive before the camera says that it is ready.
			resume(now);
			forgetOld(now);
			const frames = (inView.get(raw)?.frames ?? 0) + 1;
			inView.set(raw, { seenAt: now, frames });
			return frames === (NEED_TWO_FRAMES.includes(symbology) ? 2 : 1);
		},
		resume,
		pause(now) {
			forgetOld(now);
			isPaused = true;
		},
	};
}
