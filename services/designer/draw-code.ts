import {
	AlphaType,
	BlendMode,
	ColorType,
	FilterMode,
	MipmapMode,
	type SkCanvas,
	type SkImage,
	Skia,
	type SkPaint,
	type SkPicture,
	type SkShader,
	TileMode,
} from "@shopify/react-native-skia";
import {
	type Dots,
	eyeLayers,
	layOutDots,
	logoSquare,
	type Mask,
	QUIET_ZONE,
} from "@/core/designer/layout";
import type { Look } from "@/core/designer/look";
import type { Matrix } from "@/core/designer/matrix";

const MIN_PIXELS = 1024;
/** In modules. */
const LOGO_PADDING = 0.25;

/** The one drawing that the preview shows and the saved file holds. */
export interface CodeDrawing {
	picture: SkPicture;
	/** In pixels, with the quiet zone. */
	side: number;
}

function paintOf(colour: string): SkPaint {
	const paint = Skia.Paint();
	paint.setColor(Skia.Color(colour));
	return paint;
}

function rasterise(side: number, draw: (canvas: SkCanvas) => void): SkImage {
	const surface = Skia.Surface.Make(side, side);
	if (!surface) throw new Error("Skia made no surface.");
	try {
		draw(surface.getCanvas());
		return surface.makeImageSnapshot();
	} finally {
		surface.dispose();
	}
}

function maskImage({ side, cells }: Mask): SkImage {
	const image = Skia.Image.MakeImage(
		{
			width: side,
			height: side,
			colorType: ColorType.Alpha_8,
			alphaType: AlphaType.Premul,
		},
		Skia.Data.fromBytes(cells),
		side,
	);
	if (!image) throw new Error("Skia made no mask.");
	return image;
}

/** Repeats the image every so many modules. */
function tiled(image: SkImage, modules: number, mipmap: MipmapMode): SkShader {
	const scale = modules / image.width();
	return image.makeShaderOptions(
		TileMode.Repeat,
		TileMode.Repeat,
		FilterMode.Nearest,
		mipmap,
		Skia.Matrix().scale(scale, scale),
	);
}

function drawDots(
	canvas: SkCanvas,
	{ discs, corners }: Dots,
	colour: string,
	modulePixels: number,
): void {
	const size = discs.side;
	const paint = paintOf(colour);
	const radius = modulePixels / 2;
	const disc = rasterise(modulePixels, (tile) => {
		tile.clear(Skia.Color("transparent"));
		tile.drawCircle(radius, radius, radius, paint);
	});
	const shaders = [
		Skia.Shader.MakeBlend(
			BlendMode.DstIn,
			tiled(disc, 1, MipmapMode.Linear),
			tiled(maskImage(discs), size, MipmapMode.None),
		),
		tiled(maskImage(corners), size, MipmapMode.None),
	];
	for (const shader of shaders) {
		paint.setShader(shader);
		canvas.drawRect(Skia.XYWHRect(0, 0, size, size), paint);
	}
}

// Dragging through colours draws many times a second, with the same logo.
const decodedLogos = new WeakMap<Uint8Array, SkImage>();

function drawLogo(canvas: SkCanvas, png: Uint8Array, size: number): void {
	const logo =
		decodedLogos.get(png) ??
		Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
	if (!logo) throw new Error("The logo could not be read.");
	decodedLogos.set(png, logo);
	const scale =
		(logoSquare(size).side - 2 * LOGO_PADDING) /
		Math.max(logo.width(), logo.height());
	const [width, height] = [logo.width() * scale, logo.height() * scale];
	canvas.drawImageRectOptions(
		logo,
		Skia.XYWHRect(0, 0, logo.width(), logo.height()),
		Skia.XYWHRect((size - width) / 2, (size - height) / 2, width, height),
		FilterMode.Linear,
		MipmapMode.Linear,
	);
}

export function drawCode(matrix: Matrix, look: Look): CodeDrawing {
	const modules = matrix.size + 2 * QUIET_ZONE;
	// Even, so that each half of a module falls on whole pixels.
	const modulePixels = 2 * Math.ceil(MIN_PIXELS / modules / 2);
	const side = modules * modulePixels;
	const bounds = Skia.XYWHRect(0, 0, side, side);
	const [ink, paper] = [paintOf(look.fg), paintOf(look.bg)];
	const recorder = Skia.PictureRecorder();
	const canvas = recorder.beginRecording(bounds);

	canvas.drawRect(bounds, paper);
	canvas.scale(modulePixels, modulePixels);
	canvas.translate(QUIET_ZONE, QUIET_ZONE);
	const dots = layOutDots(matrix, look.dotStyle, look.logo !== null);
	drawDots(canvas, dots, look.fg, modulePixels);
	for (const layer of eyeLayers(matrix.size, look.eyeStyle)) {
		const square = Skia.XYWHRect(layer.x, layer.y, layer.side, layer.side);
		canvas.drawRRect(
			Skia.RRectXY(square, layer.radius, layer.radius),
			layer.isInk ? ink : paper,
		);
	}
	if (look.logo) drawLogo(canvas, look.logo, matrix.size);
	return { picture: recorder.finishRecordingAsPicture(), side };
}

function encodeWith<Png>(
	{ picture, side }: CodeDrawing,
	encode: (image: SkImage) => Png,
): Png {
	const image = rasterise(side, (canvas) => canvas.drawPicture(picture));
	try {
		return encode(image);
	} finally {
		image.dispose();
	}
}

export function toPngBytes(drawing: CodeDrawing): Uint8Array {
	return encodeWith(drawing, (image) => image.encodeToBytes());
}

export function toPngBase64(drawing: CodeDrawing): string {
	return encodeWith(drawing, (image) => image.encodeToBase64());
}
