import { fitLine, type Line, type Size } from "@/core/pages/geometry";
import type { Edge, EdgeMap } from "./edges";

const ANGLES = 90;
/** An edge's own direction is rough, so it also votes this many angles to each side. */
const ANGLE_DOUBT = 3;
/** In pixels. Coarse enough that a slightly curled side gathers its votes in one cell. */
const OFFSET_STEP = 2;
const FEWEST_VOTES = 4;
const SHORTEST_RUN = 7;
/** An edge lies along a line when the cosine between their normals is above this. */
const ALIGNED = 0.9;

const NORMALS = Array.from({ length: ANGLES }, (_, angle) => ({
	x: Math.cos((angle * Math.PI) / ANGLES),
	y: Math.sin((angle * Math.PI) / ANGLES),
}));

/** The straight lines with the most voters on them, best first. */
export function findLines(map: EdgeMap, voters: Edge[], limit: number): Line[] {
	const lines: Line[] = [];
	// Each edge serves one line, which keeps near copies of a strong line out.
	const taken = new Set<Edge>();
	for (const rough of vote(voters, map).slice(0, limit * 3)) {
		const own = unbroken(
			edgesAlong(map, rough, 2).filter((edge) => !taken.has(edge)),
		);
		if (own.reduce((sum, edge) => sum + edge.weight, 0) < FEWEST_VOTES)
			continue;
		const close = unbroken(edgesAlong(map, fitLine(own), 1));
		if (close.length < FEWEST_VOTES) continue;
		for (const edge of close) taken.add(edge);
		if (lines.push(fitLine(close)) === limit) break;
	}
	return lines;
}

/** The edges that go on in both directions. Without the specks, a short side wins a place among the lines. */
export function continuingEdges({ edges, indexAt, width }: EdgeMap): Edge[] {
	function goesOn({ x, y, acrossX, acrossY }: Edge, along: number): boolean {
		for (let aside = -1; aside <= 1; aside++) {
			const row = (y + acrossX * along + acrossY * aside) | 0;
			const column = (x - acrossY * along + acrossX * aside) | 0;
			const index = indexAt[row * width + column];
			if (!(index >= 0)) continue;
			const next = edges[index];
			if (Math.abs(next.acrossX * acrossX + next.acrossY * acrossY) > ALIGNED)
				return true;
		}
		return false;
	}
	return edges.filter((edge) => goesOn(edge, 2) && goesOn(edge, -2));
}

/** Keeps the edges that follow each other without a gap. A few strays far along a line would tilt its fit. */
function unbroken(edges: Edge[]): Edge[] {
	const kept: Edge[] = [];
	let start = 0;
	for (let end = 1; end <= edges.length; end++) {
		const last = edges[end - 1];
		const next = edges[end];
		if (next && (next.x - last.x) ** 2 + (next.y - last.y) ** 2 <= 4) continue;
		if (end - start >= SHORTEST_RUN) kept.push(...edges.slice(start, end));
		start = end;
	}
	return kept;
}

/**
 * The Hough transform. A table has a cell for each possible line, by angle and
 * offset. Each edge votes for the lines through it, and the peaks are returned.
 */
function vote(edges: Edge[], { width, height }: Size): Line[] {
	const zero = Math.ceil(Math.hypot(width, height) / OFFSET_STEP) + 1;
	const offsets = 2 * zero + 1;
	const votes = new Float32Array(ANGLES * offsets);
	const popular: number[] = [];
	for (const { x, y, acrossX, acrossY, weight } of edges) {
		const own = Math.round(
			(Math.atan2(acrossY, acrossX) / Math.PI + 2) * ANGLES,
		);
		for (let near = own - ANGLE_DOUBT; near <= own + ANGLE_DOUBT; near++) {
			const angle = near % ANGLES;
			const normal = NORMALS[angle];
			const cell =
				angle * offsets +
				(((normal.x * x + normal.y * y) / OFFSET_STEP + zero + 0.5) | 0);
			const before = votes[cell];
			votes[cell] = before + weight;
			if (before < FEWEST_VOTES && votes[cell] >= FEWEST_VOTES)
				popular.push(cell);
		}
	}
	return popular
		.filter((cell) => {
			const own = votes[cell];
			return !(
				votes[cell - 1] > own ||
				votes[cell + 1] >= own ||
				votes[cell - offsets] > own ||
				votes[cell + offsets] >= own
			);
		})
		.sort((a, b) => votes[b] - votes[a])
		.map((cell) => ({
			normal: NORMALS[Math.floor(cell / offsets)],
			offset: ((cell % offsets) - zero) * OFFSET_STEP,
		}));
}

/** The edges that run along a line, within `reach` pixels of it: at most one for each step. */
export function edgesAlong(
	{ edges, indexAt, width, height }: EdgeMap,
	{ normal, offset }: Line,
	reach: number,
): Edge[] {
	// Walk column by column along a level line, and row by row along a steep one.
	const [steps, stride, span, sideStride, along, across] =
		Math.abs(normal.y) > Math.abs(normal.x)
			? [width, 1, height, width, normal.x, normal.y]
			: [height, width, width, 1, normal.y, normal.x];
	const found: Edge[] = [];
	for (let step = 0; step < steps; step++) {
		const side = ((offset - along * (step + 0.5)) / across) | 0;
		if (side < reach || side >= span - reach) continue;
		const centre = step * stride + side * sideStride;
		// Nearest first: 0, 1, -1, 2, -2.
		for (
			let shift = 0;
			shift <= reach;
			shift = shift > 0 ? -shift : 1 - shift
		) {
			const index = indexAt[centre + shift * sideStride];
			if (index < 0) continue;
			const edge = edges[index];
			const cosine = edge.acrossX * normal.x + edge.acrossY * normal.y;
			if (cosine < ALIGNED && cosine > -ALIGNED) continue;
			found.push(edge);
			break;
		}
	}
	return found;
}
