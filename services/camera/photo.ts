import type { CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type Size, shrinkTo } from "@/core/pages/geometry";
import { Problem, problemCode } from "@/core/problem";
import type { FileService } from "@/services/files/files";
import { createTaskQueue } from "@/utils/task-queue";
import { withTimeout } from "@/utils/timeout";

/** An upright JPEG without EXIF, so without the place where it was taken. */
export type Photo = Size & { jpeg: Uint8Array };

/** A 12 MP photo fits, and so needs no scaling. */
export const KEPT_SIDE = 4096;
export const PREVIEW_SIDE = 640;
/** A camera that closes during a shot may never answer. */
const SHOT_TIMEOUT_MS = 10_000;
const AS_JPEG = { imageType: "jpg", quality: 0.9 } as const;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

interface ShotOptions {
	side: number;
	silent: boolean;
	/** Drops the remaining work on a shot that is no longer wanted. */
	signal?: AbortSignal;
}

// iOS refuses a shot while another is under way.
const oneShotAtATime = createTaskQueue();

function shoot<Shot>(take: () => Promise<Shot>): Promise<Shot> {
	return oneShotAtATime(() => withTimeout(take(), SHOT_TIMEOUT_MS));
}

/** A shot scaled down to `side`, without a full-size file on the way. */
export async function takePhoto(
	files: FileService,
	camera: CameraView,
	{ side, silent, signal }: ShotOptions,
): Promise<Photo> {
	const shot = await shoot(() =>
		camera.takePictureAsync({
			...AS_JPEG,
			pictureRef: true,
			shutterSound: !silent,
		}),
	);
	// expo-camera gives a native reference on phones only.
	return toPhoto(files, shot, side, signal).finally(() => shot.release?.());
}

/** The camera's own JPEG, encoded again only if it exceeds `KEPT_SIDE`. It has no location, but may have an orientation tag. */
export async function takeFullPhoto(
	files: FileService,
	camera: CameraView,
): Promise<Uint8Array> {
	const { uri, width, height } = await shoot(() =>
		camera.takePictureAsync(AS_JPEG),
	);
	try {
		return Math.max(width, height) > KEPT_SIDE
			? (await toPhoto(files, uri, KEPT_SIDE)).jpeg
			: await files.read(uri);
	} finally {
		await files.remove(uri);
	}
}

/** The manipulator also reads HEIC, which Skia does not. */
export async function openPhoto(
	files: FileService,
	uri: string,
	side = KEPT_SIDE,
): Promise<Photo> {
	return toPhoto(files, uri, side).catch(refuseUnreadable);
}

/** Keeps a picture's transparency. */
export async function openAsPng(
	files: FileService,
	uri: string,
	side: number,
): Promise<Uint8Array> {
	return (
		await reencode(files, uri, side, SaveFormat.PNG).catch(refuseUnreadable)
	).bytes;
}

function refuseUnreadable(error: unknown): never {
	throw problemCode(error) === "unknown" ? new Problem("not_an_image") : error;
}

async function toPhoto(
	files: FileService,
	source: Source,
	side: number,
	signal?: AbortSignal,
): Promise<Photo> {
	const { size, bytes } = await reencode(
		files,
		source,
		side,
		SaveFormat.JPEG,
		signal,
	);
	return { ...size, jpeg: bytes };
}

async function reencode(
	files: FileService,
	source: Source,
	side: number,
	format: SaveFormat,
	signal?: AbortSignal,
): Promise<{ size: Size; bytes: Uint8Array }> {
	const context = ImageManipulator.manipulate(source);
	const held: { release(): void }[] = [context];
	try {
		const full = await context.renderAsync();
		held.push(full);
		if (signal?.aborted) throw new Error("The shot is no longer wanted.");
		const size = shrinkTo(full, side);
		const image =
			size.width < full.width ? await context.resize(size).renderAsync() : full;
		if (image !== full) held.push(image);
		const { uri } = await image.saveAsync({
			format,
			compress: AS_JPEG.quality,
		});
		return {
			size,
			bytes: await files.read(uri).finally(() => files.remove(uri)),
		};
	} finally {
		for (const reference of held) reference.release();
	}
}
