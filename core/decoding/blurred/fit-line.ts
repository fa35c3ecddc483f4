// Out of focus, thin bars melt together and no threshold brings them back. So this goes the other
// way: it draws blurred symbols, and looks for the one that matches the scan line.
import type { ScannedCode } from "@/core/content/symbology";
import {
	bestPatterns,
	drawPatterns,
	type Match,
	SAMPLES_PER_MODULE,
	type Template,
	templateOf,
} from "./best-patterns";
import { LAYOUTS, type Layout, QUIET_MODULES } from "./layouts";
import { fitDarkness, guessDarkness } from "./lighting";
import { likelyEnds } from "./likely-ends";

/** How a symbol lies on the line. Its ends are in pixels, and all else in modules. */
interface Pose {
	layout: Layout;
	start: number;
	end: number;
	/** How far perspective moves the middle. */
	lean: number;
	/** How far a round can or bottle moves the quarters. */
	curve: number;
	blur: number;
	spread: number;
}

interface Fit extends Match {
	pose: Pose;
	darkness: Float32Array;
	/** The share of the line's variation that the symbol leaves unexplained. */
	misfit: number;
}

export interface LineReading {
	code: ScannedCode;
	start: number;
	end: number;
}

const GAMMA = 1.5;
const POSES_REFINED = 3;
const HOPELESS_MISFIT = 0.45;
const WORST_MISFIT = 0.07;
const LEAST_LEAD = 0.45;

const templates = new Map<string, Template>();

function templateFor({ layout, blur, spread }: Pose): Template {
	const key = `${layout.modules} ${Math.round(blur * 100)} ${Math.round(spread * 100)}`;
	const template = templates.get(key) ?? templateOf(layout, blur, spread);
	templates.set(key, template);
	return template;
}

/** Samples the line evenly in modules. `sums` is its running total, so each sample is a mean. */
function resampled(
	sums: Float64Array,
	{ layout, start, end, lean, curve }: Pose,
): Float32Array {
	const span = layout.modules - 2 * QUIET_MODULES;
	const samples = new Float32Array(layout.modules * SAMPLES_PER_MODULE);
	const half = Math.abs(end - start) / span / SAMPLES_PER_MODULE / 2;
	const sumTo = (x: number): number =>
		sums[x | 0] + (sums[(x | 0) + 1] - sums[x | 0]) * (x - (x | 0));
	for (let at = 0; at < samples.length; at++) {
		const t = ((at + 0.5) / SAMPLES_PER_MODULE - QUIET_MODULES) / span;
		const bend = (t * (1 - t) * (4 * lean + 10 * curve * (1 - 2 * t))) / span;
		const x = Math.min(
			sums.length - 2 - half,
			Math.max(half, start + (end - start) * (t + bend)),
		);
		samples[at] = (sumTo(x + half) - sumTo(x - half)) / (2 * half);
	}
	return samples;
}

function fitPose(sums: Float64Array, pose: Pose, known?: number[]): Fit {
	const template = templateFor(pose);
	const brightness = resampled(sums, pose);
	const choices =
		known ?? bestPatterns(template, guessDarkness(brightness, 0.47)).choices;
	const darkness = fitDarkness(
		brightness,
		drawPatterns(template, choices, brightness.length),
	);
	const match = bestPatterns(template, darkness);
	let [sum, squares] = [0, 0];
	for (let at = 0; at < darkness.length; at++) {
		sum += darkness[at];
		squares += darkness[at] ** 2;
	}
	const misfit = match.squaredError / (squares - sum ** 2 / darkness.length);
	return {
		choices: match.choices,
		squaredError: match.squaredError,
		pose,
		darkness,
		misfit: Number.isNaN(misfit) ? 1 : misfit,
	};
}

function posesAround(pose: Pose, step: number): Pose[] {
	const pixels = (step * (pose.end - pose.start)) / pose.layout.modules;
	return [-1, 1]
		.flatMap((sign) => [
			{ ...pose, start: pose.start + sign * pixels },
			{ ...pose, end: pose.end + sign * pixels },
			{ ...pose, lean: pose.lean + sign * step },
			{ ...pose, curve: pose.curve + sign * step },
			{ ...pose, blur: pose.blur + sign * 0.1 },
			{ ...pose, spread: pose.spread + sign * 0.15 },
		])
		.filter(
			({ blur, spread }) =>
				blur > 0.25 && blur < pose.layout.mostBlur && Math.abs(spread) < 0.5,
		);
}

function refined(sums: Float64Array, first: Fit): Fit {
	let best = first;
	for (let step = 0.6, moves = 0; step > 0.1 && moves < 40; moves++) {
		const from = best;
		for (const pose of posesAround(from.pose, step)) {
			const fit = fitPose(sums, pose, from.choices);
			if (fit.misfit < best.misfit) best = fit;
		}
		if (best === from) step /= 2;
	}
	return best;
}

function firstPoses(line: ArrayLike<number>): Pose[] {
	const rights = likelyEnds(line, -1);
	const spans = likelyEnds(line, 1).flatMap((left) =>
		rights
			.filter((right) => right - left > line.length / 5)
			.flatMap((right) => [
				[left, right],
				[right, left],
			]),
	);
	return spans.flatMap(([start, end]) =>
		LAYOUTS.flatMap((layout) =>
			[-3, -2, -1, 0, 1, 2, 3].flatMap((lean) =>
				[0.6, 1.3]
					.filter((blur) => blur < layout.mostBlur)
					.map((blur) => ({
						layout,
						start,
						end,
						lean,
						curve: 0,
						blur,
						spread: 0,
					})),
			),
		),
	);
}

/**
 * How much worse any other valid code would fit, as a share of this fit's error. The check digit
 * makes valid codes differ in two digits, so the second most doubtful digit sets the bound.
 */
function leadOf({ pose, darkness, choices, squaredError }: Fit): number {
	const errors = choices
		.map(
			(choice, cell) =>
				bestPatterns(templateFor(pose), darkness, { cell, choice })
					.squaredError,
		)
		.filter(Number.isFinite)
		.sort((a, b) => a - b);
	return errors[1] / squaredError - 1;
}

/** Reads an EAN or UPC from one scan line. The check digit only verifies: it never steers the fit. */
export function fitLine(line: ArrayLike<number>): LineReading | null {
	const sums = new Float64Array(line.length + 1);
	// Blur mixes light, and a picture's values are not proportional to light.
	for (let x = 0; x < line.length; x++)
		sums[x + 1] = sums[x] + ((line[x] + 1) / 256) ** GAMMA;

	const byMisfit = (a: Fit, b: Fit): number => a.misfit - b.misfit;
	const rough = firstPoses(line)
		.map((pose) => fitPose(sums, pose))
		.filter(({ misfit }) => misfit < HOPELESS_MISFIT)
		.sort(byMisfit);
	// A short symbol is placed well more easily, and would crowd the long one out.
	const [best] = LAYOUTS.flatMap((layout, at) =>
		rough
			.filter(({ pose }) => pose.layout === layout)
			.slice(0, at === 0 ? POSES_REFINED : 1),
	)
		.map((fit) => refined(sums, fit))
		.sort(byMisfit);
	if (!best || best.misfit > WORST_MISFIT) return null;

	const { layout, start, end } = best.pose;
	const code = layout.read(
		best.choices.filter((_, cell) => layout.cells[cell].length > 1),
	);
	return code && leadOf(best) >= LEAST_LEAD ? { code, start, end } : null;
}
