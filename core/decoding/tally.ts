// Square codes carry error correction, so one sighting is proof. Linear codes have one check digit
// at most, and a smudged or half-crossed scan line can spell another code: they need a vote.
import type { ScannedCode } from "@/core/content/symbology";
import { boxAround, centreOf, contains, type Point } from "./gray";
import type { Sighting } from "./types";

const LEAST_LINES = 8;
/** A UPC-E that starts with 1 is almost unknown in shops, and is the left half of an EAN-13. */
const LEAST_LINES_OF_RARE_UPC_E = 60;
/** How many times a text must outvote another one that was read from the same bars. */
const LEAST_LEAD = 3;

interface Candidate extends Sighting {
	code: ScannedCode;
}

function distanceBetween(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Whether a point lies on a sighted symbol, or within `margin` of its length from it. */
function covers(
	{ corners: [a, b, , d] }: Sighting,
	point: Point,
	margin: number,
): boolean {
	const length = distanceBetween(a, b) || 1;
	const inFrame = ({ x, y }: Point): Point => ({
		x: ((x - a.x) * (b.x - a.x) + (y - a.y) * (b.y - a.y)) / length,
		y: ((y - a.y) * (b.x - a.x) - (x - a.x) * (b.y - a.y)) / length,
	});
	return contains(boxAround([a, b, d].map(inFrame), margin), inFrame(point));
}

function middleOf({ corners }: Sighting): Point {
	return centreOf(boxAround(corners));
}

function sharePlace(a: Sighting, b: Sighting, margin = 0.03): boolean {
	return covers(a, middleOf(b), margin) || covers(b, middleOf(a), margin);
}

function hasEnoughLines({ code, lines }: Candidate): boolean {
	const isRare = code.symbology === "upc_e" && code.raw.startsWith("1");
	return lines >= (isRare ? LEAST_LINES_OF_RARE_UPC_E : LEAST_LINES);
}

/** A scan line that leaves the bars early reads a piece of an ITF or EAN-13 as a whole code. */
function isPieceOf({ code }: Candidate, whole: Candidate): boolean {
	if (code.symbology === "upc_e")
		return (
			whole.code.raw.length === 13 &&
			whole.code.raw.startsWith(code.raw.slice(1, 7), 1)
		);
	return (
		code.symbology === "itf" &&
		whole.code.symbology === "itf" &&
		whole.code.raw.includes(code.raw)
	);
}

function losesTo(candidate: Candidate, rival: Candidate): boolean {
	if (!rival.isLinear) return covers(rival, middleOf(candidate), 0);
	if (hasEnoughLines(rival) && isPieceOf(candidate, rival)) return true;
	if (isPieceOf(rival, candidate)) return false;
	if (sharePlace(candidate, rival))
		return candidate.lines < LEAST_LEAD * rival.lines;
	// Close by, it may be another band of the same bars or the next code of a stack.
	return (
		sharePlace(candidate, rival, 0.4) &&
		LEAST_LEAD * candidate.lines < rival.lines
	);
}

/** Sums the sightings of all passes over one picture. */
export class Tally {
	private readonly candidates = new Map<string, Candidate>();
	private readonly unread: Sighting[] = [];

	add(sighting: Sighting): void {
		const { code, lines, isLinear } = sighting;
		if (!code) {
			if (!isLinear && !this.unread.some((seen) => sharePlace(seen, sighting)))
				this.unread.push(sighting);
			return;
		}
		const known = this.candidates.get(code.raw);
		const clearest =
			known && (!known.isLinear || (isLinear && known.lines > lines))
				? known
				: sighting;
		this.candidates.set(code.raw, {
			...clearest,
			code: clearest.code ?? code,
			lines: lines + (known?.lines ?? 0),
		});
	}

	private accepted(): Candidate[] {
		const all = Array.from(this.candidates.values());
		return all.filter(
			(candidate) =>
				!candidate.isLinear ||
				(hasEnoughLines(candidate) &&
					!all.some(
						(rival) => rival !== candidate && losesTo(candidate, rival),
					)),
		);
	}

	/** The codes that can be trusted, from the top of the picture down. */
	codes(): ScannedCode[] {
		return this.accepted()
			.sort((a, b) => middleOf(a).y - middleOf(b).y)
			.map(({ code }) => code);
	}

	/** Whether a code has been read at this point. An ITF may yet prove to be a piece of one. */
	isSettledAt(point: Point): boolean {
		return this.accepted().some(
			(candidate) =>
				candidate.code.symbology !== "itf" && covers(candidate, point, 0.05),
		);
	}

	/** The corners of square symbols that were seen and are still not read. */
	unreadSymbols(): Point[][] {
		return this.unread
			.filter((symbol) => !this.isSettledAt(middleOf(symbol)))
			.map(({ corners }) => corners);
	}
}
