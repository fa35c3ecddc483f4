import type { SkImage } from "@shopify/react-native-skia";
import { type Size, signedArea } from "@/core/pages/geometry";
import type { Crop } from "@/core/pages/page";
import { quadToRectangle, uprightCorners } from "@/core/pages/perspective";
import { type Drawing, paintImage, shrink, sizeOf } from "./drawing";

/** The page as seen from straight above. What lay outside the photo is left transparent. */
export function flatten(
	drawing: Drawing,
	photo: SkImage,
	crop: Crop,
	size: Size,
): SkImage {
	// Skia does not average under perspective, so a much larger photo is scaled down first.
	const scale = Math.sqrt(
		(size.width * size.height) /
			signedArea(uprightCorners(crop, sizeOf(photo))),
	);
	const source =
		scale < 0.5
			? shrink(drawing, photo, scale * Math.max(photo.width(), photo.height()))
			: photo;
	return paintImage(drawing, size, (canvas) => {
		canvas.concat(quadToRectangle(uprightCorners(crop, sizeOf(source)), size));
		canvas.drawImageOptions(
			source,
			0,
			0,
			drawing.FilterMode.Linear,
			drawing.MipmapMode.None,
		);
	});
}
