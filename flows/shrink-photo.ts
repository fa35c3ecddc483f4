import { ImageManipulator, type SaveOptions } from "expo-image-manipulator";
import { Problem } from "@/core/problem";

/** Gives a new file in the cache. Re-encoding also drops EXIF, and with it the photo's location. */
export async function shrinkPhoto(
	photoUri: string,
	longestSide: number,
	options: SaveOptions,
): Promise<string> {
	const context = ImageManipulator.manipulate(photoUri);
	const held: { release(): void }[] = [context];
	try {
		const upright = await context.renderAsync().catch(() => {
			throw new Problem("not_an_image");
		});
		held.push(upright);
		const scale = Math.min(
			1,
			longestSide / Math.max(upright.width, upright.height),
		);
		const shrunk = await context
			.resize({ width: Math.ceil(upright.width * scale) })
			.renderAsync();
		held.push(shrunk);
		return (await shrunk.saveAsync(options)).uri;
	} finally {
		for (const reference of held) reference.release();
	}
}
