import type { SkImage } from "@shopify/react-native-skia";
import { LIGHTING_SIDE, measureLighting } from "@/core/pages/lighting";
import type { PageFilter } from "@/core/pages/page";
import {
	type Drawing,
	fromPixels,
	paintImage,
	readPixels,
	shrink,
	sizeOf,
} from "./drawing";

/**
 * Shader expressions of `even`, the colour as a share of the bare paper's, and of `grey`.
 * `deepen` makes paper white and darkens everything else, so faint pencil gains contrast.
 * Only shades above 0.97 count as paper, since faded till print is hardly darker.
 */
const TONES = {
	colour: "deepen(even)",
	grey: "deepen(grey)",
	black_white: "smoothstep(0.66, 0.88, grey)",
};

function shaderSource(tone: string): string {
	return `
		uniform shader page;
		uniform shader lighting;
		half3 deepen(half3 shade) {
			half3 level = saturate((shade - 0.1) / 0.87);
			return level * (0.5 + 0.5 * level);
		}
		half4 main(float2 at) {
			half4 seen = page.eval(at);
			half3 even = seen.rgb / lighting.eval(at).rgb + (1 - seen.a);
			half3 grey = half3(dot(even, half3(0.3, 0.59, 0.11)));
			return half4(${tone}, 1);
		}`;
}

/** The flat page through a filter. Transparent parts come out white. */
export function applyFilter(
	drawing: Drawing,
	page: SkImage,
	filter: PageFilter,
): SkImage {
	const { Skia, FilterMode, MipmapMode, TileMode, own } = drawing;
	if (filter === "original") {
		return paintImage(drawing, sizeOf(page), (canvas) => {
			canvas.clear(Skia.Color("white"));
			canvas.drawImage(page, 0, 0);
		});
	}
	const lighting = measureLighting(
		readPixels(drawing, shrink(drawing, page, LIGHTING_SIDE)),
	);
	const stretch = own(Skia.Matrix()).scale(
		page.width() / lighting.width,
		page.height() / lighting.height,
	);
	const inputs = [
		page.makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Nearest,
			MipmapMode.None,
		),
		fromPixels(drawing, lighting).makeShaderOptions(
			TileMode.Clamp,
			TileMode.Clamp,
			FilterMode.Linear,
			MipmapMode.None,
			stretch,
		),
	].map(own);
	const effect = own(Skia.RuntimeEffect.Make(shaderSource(TONES[filter])));
	const paint = own(Skia.Paint());
	paint.setShader(own(effect.makeShaderWithChildren([], inputs)));
	return paintImage(drawing, sizeOf(page), (canvas) => canvas.drawPaint(paint));
}
