import type { SkImage } from "@shopify/react-native-skia";
import type { Glance } from "@/core/pages/auto-capture";
import {
	detectInPreview,
	detectInShot,
	type FoundPage,
	type ScaledPhoto,
} from "@/core/pages/detection/detect";
import { type Size, shrinkTo, WHOLE_PHOTO } from "@/core/pages/geometry";
import type { Crop, PageFilter } from "@/core/pages/page";
import { PAPERS } from "@/core/pages/paper";
import { flatSize } from "@/core/pages/perspective";
import {
	type Drawing,
	decode,
	readPixels,
	type SkiaKit,
	shrink,
	sizeOf,
	withDrawing,
} from "./drawing";
import { applyFilter } from "./filters";
import { flatten } from "./flatten";

const PROOF_SIDE = 720;
/** Flattened large and then averaged, so that lines of print blur the same way in every shot. */
const LIKENESS_SIZE = { width: 256, height: 256 };
const LIKENESS_SIDE = 32;
/** JPEG qualities, tried in turn until a page fits its share of the PDF. */
const QUALITIES = [80, 60, 45, 32, 22];

export type PrintSettings = {
	filter: PageFilter;
	paper: Size;
	maxBytes: number;
};

/** All image work on pages. Each call holds one photo, and frees it before it returns. */
export type Darkroom = {
	glance(shot: Uint8Array): Glance | null;
	findPage(photo: Uint8Array): FoundPage | null;
	/** `findPage` and `makeProof` with one decoding. Without a page, the proof is the whole photo. */
	takeIn(photo: Uint8Array): {
		found: FoundPage | null;
		proof: Uint8Array;
		size: Size;
	};
	/** A proof is a small flat JPEG without a filter, from which thumbnails are made. */
	makeProof(photo: Uint8Array, crop: Crop): Uint8Array;
	filterProof(proof: Uint8Array, filter: PageFilter): Uint8Array;
	/** The JPEG that goes into the PDF. */
	makePage(photo: Uint8Array, crop: Crop, settings: PrintSettings): Uint8Array;
};

export function createDarkroom(kit: SkiaKit): Darkroom {
	function withPhoto<Result>(
		bytes: Uint8Array,
		work: (drawing: Drawing, photo: SkImage) => Result,
	): Result {
		return withDrawing(kit, (drawing) => work(drawing, decode(drawing, bytes)));
	}
	return {
		glance: (bytes) =>
			withPhoto(bytes, (drawing, shot) => {
				const found = detectInPreview(scaled(drawing, shot));
				if (!found) return null;
				const flat = flatten(
					drawing,
					shot,
					{ corners: found.corners, turns: 0 },
					LIKENESS_SIZE,
				);
				return {
					...found,
					likeness: readPixels(
						drawing,
						shrink(drawing, applyFilter(drawing, flat, "grey"), LIKENESS_SIDE),
					),
				};
			}),
		findPage: (bytes) =>
			withPhoto(bytes, (drawing, photo) =>
				detectInShot(scaled(drawing, photo)),
			),
		takeIn: (bytes) =>
			withPhoto(bytes, (drawing, photo) => {
				const found = detectInShot(scaled(drawing, photo));
				const crop = { corners: found?.corners ?? WHOLE_PHOTO, turns: 0 };
				return {
					found,
					proof: proofOf(drawing, photo, crop),
					size: sizeOf(photo),
				};
			}),
		makeProof: (bytes, crop) =>
			withPhoto(bytes, (drawing, photo) => proofOf(drawing, photo, crop)),
		filterProof: (bytes, filter) =>
			withPhoto(bytes, (drawing, proof) =>
				encode(drawing, applyFilter(drawing, proof, filter)),
			),
		makePage: (bytes, crop, { filter, paper, maxBytes }) =>
			withPhoto(bytes, (drawing, photo) => {
				const flat = flatten(
					drawing,
					photo,
					crop,
					flatSize(crop, sizeOf(photo), paper),
				);
				return encode(drawing, applyFilter(drawing, flat, filter), maxBytes);
			}),
	};
}

function scaled(drawing: Drawing, photo: SkImage): ScaledPhoto {
	return (side) => readPixels(drawing, shrink(drawing, photo, side));
}

function proofOf(drawing: Drawing, photo: SkImage, crop: Crop): Uint8Array {
	const size = shrinkTo(flatSize(crop, sizeOf(photo), PAPERS.a4), PROOF_SIDE);
	return encode(
		drawing,
		applyFilter(drawing, flatten(drawing, photo, crop, size), "original"),
	);
}

function encode(
	{ ImageFormat }: Drawing,
	image: SkImage,
	maxBytes = Infinity,
): Uint8Array {
	let jpeg: Uint8Array = new Uint8Array();
	for (const quality of QUALITIES) {
		jpeg = image.encodeToBytes(ImageFormat.JPEG, quality);
		if (jpeg.length <= maxBytes) break;
	}
	return jpeg;
}
