import * as headless from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import type { SkiaKit } from "@/services/pages/drawing";

/** Skia in Node, loaded as its documentation on headless use describes. */
export async function loadHeadlessSkia(): Promise<SkiaKit> {
	await LoadSkiaWeb();
	return { ...headless, ...headless.getSkiaExports() } as unknown as SkiaKit;
}
