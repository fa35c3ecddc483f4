import type * as ReactNativeSkia from "@shopify/react-native-skia";
import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { type Pixels, type Size, shrinkTo } from "@/core/pages/geometry";

/** Skia is passed in, so that tools without React Native can hand over its headless build. */
export type SkiaKit = Pick<
	typeof ReactNativeSkia,
	| "Skia"
	| "AlphaType"
	| "ColorType"
	| "FilterMode"
	| "ImageFormat"
	| "MipmapMode"
	| "TileMode"
>;

type Resource = { dispose(): void };

export type Drawing = SkiaKit & {
	/** Frees the resource when the drawing ends. */
	own<Owned extends Resource>(resource: Owned | null): Owned;
};

/** Skia's pixels live outside the JavaScript heap, so they are freed here and not left to the collector. */
export function withDrawing<Result>(
	kit: SkiaKit,
	draw: (drawing: Drawing) => Result,
): Result {
	const owned: Resource[] = [];
	try {
		return draw({
			...kit,
			own(resource) {
				if (!resource)
					throw new Error("The picture could not be read or drawn.");
				owned.push(resource);
				return resource;
			},
		});
	} finally {
		for (const resource of owned.reverse()) resource.dispose();
	}
}

export function sizeOf(image: SkImage): Size {
	return { width: image.width(), height: image.height() };
}

export function paintImage(
	{ Skia, own }: Drawing,
	{ width, height }: Size,
	paint: (canvas: SkCanvas) => void,
): SkImage {
	const surface = own(Skia.Surface.Make(width, height));
	paint(surface.getCanvas());
	return own(surface.makeImageSnapshot());
}

/** Upright by its EXIF tag. Skia would decode a large photo again at each use, so it is drawn once. */
export function decode(drawing: Drawing, bytes: Uint8Array): SkImage {
	const { Skia, own } = drawing;
	const encoded = own(
		Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes))),
	);
	return paintImage(drawing, sizeOf(encoded), (canvas) =>
		canvas.drawImage(encoded, 0, 0),
	);
}

/** Mipmaps average the pixels. Without them, print turns into speckle. */
export function shrink(
	drawing: Drawing,
	image: SkImage,
	side: number,
): SkImage {
	const size = shrinkTo(sizeOf(image), side);
	return paintImage(drawing, size, (canvas) => {
		// Drawing into a rectangle would switch the mipmaps off, so the canvas is scaled.
		canvas.scale(size.width / image.width(), size.height / image.height());
		canvas.drawImageOptions(
			image,
			0,
			0,
			drawing.FilterMode.Linear,
			drawing.MipmapMode.Nearest,
		);
	});
}

export function readPixels(
	{ AlphaType, ColorType }: Drawing,
	image: SkImage,
): Pixels {
	const size = sizeOf(image);
	const data = image.readPixels(0, 0, {
		...size,
		colorType: ColorType.RGBA_8888,
		alphaType: AlphaType.Premul,
	});
	if (!data) throw new Error("The picture's pixels could not be read.");
	return { ...size, data: data as Uint8Array };
}

export function fromPixels(
	{ Skia, AlphaType, ColorType, own }: Drawing,
	{ data, width, height }: Pixels,
): SkImage {
	const info = {
		width,
		height,
		colorType: ColorType.RGBA_8888,
		alphaType: AlphaType.Opaque,
	};
	return own(
		Skia.Image.MakeImage(
			info,
			own(Skia.Data.fromBytes(new Uint8Array(data))),
			width * 4,
		),
	);
}
