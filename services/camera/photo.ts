import type { CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { type Size, shrinkTo } from "@/core/pages/geometry";
import { Problem, problemCode } from "@/core/problem";
import type { FileService } from "@/services/files/files";
import { createTaskQueue } from "@/utils/task-queue";
import { withTimeout } from "@/utils/timeout";

/** An upright JPEG without EXIF, so without the place where it was taken. */
export type Photo = Size & { jpeg: Uint8Array };

/** A sheet that fills three quarters of this is still at 200 dpi. */
export const KEPT_SIDE = 3200;
export const PREVIEW_SIDE = 640;
/** A camera that closes during a shot may never answer. */
const SHOT_TIMEOUT_MS = 10_000;

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

// iOS refuses a shot while another is under way.
const oneShotAtATime = createTaskQueue();

export function takePhoto(
	files: FileService,
	camera: CameraView,
	{ side, silent }: { side: number; silent: boolean },
): Promise<Photo> {
	return oneShotAtATime(async () => {
		const shot = await withTimeout(
			camera.takePictureAsync({
				pictureRef: true,
				imageType: "jpg",
				shutterSound: !silent,
			}),
			SHOT_TIMEOUT_MS,
		);
		try {
			return await toPhoto(files, shot, side);
		} finally {
			// expo-camera gives a native reference on phones only.
			shot.release?.();
		}
	});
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
): Promise<Photo> {
	const { size, bytes } = await reencode(files, source, side, SaveFormat.JPEG);
	return { ...size, jpeg: bytes };
}

async function reencode(
	files: FileService,
	source: Source,
	side: number,
	format: SaveFormat,
): Promise<{ size: Size; bytes: Uint8Array }> {
	const context = ImageManipulator.manipulate(source);
	const held: { release(): void }[] = [context];
	try {
		const full = await context.renderAsync();
		held.push(full);
		const size = shrinkTo(full, side);
		const image =
			size.width < full.width ? await context.resize(size).renderAsync() : full;
		if (image !== full) held.push(image);
		const { uri } = await image.saveAsync({
			format,
			compress: 0.9,
		});
		return {
			size,
			bytes: await files.read(uri).finally(() => files.remove(uri)),
		};
	} finally {
		for (const reference of held) reference.release();
	}
}
