import {
	AlphaType,
	ColorType,
	FilterMode,
	ImageFormat,
	MipmapMode,
	Skia,
	TileMode,
} from "@shopify/react-native-skia";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { PageFilter } from "@/core/pages/page";
import { type Draft, readDraft } from "@/db/drafts";
import { thumbnailOf } from "@/flows/documents/draft";
import type { Workbench } from "@/flows/documents/workbench";
import { createDarkroom } from "@/services/pages/darkroom";
import { useLibrary, useLibraryQuery } from "./useLibrary";
import { useServices } from "./useServices";

const darkroom = createDarkroom({
	Skia,
	AlphaType,
	ColorType,
	FilterMode,
	ImageFormat,
	MipmapMode,
	TileMode,
});

export function useWorkbench(): Workbench {
	const { files, printer } = useServices();
	return { library: useLibrary(), files, printer, darkroom };
}

export function useDraft(): UseQueryResult<Draft> {
	return useLibraryQuery(["draft"], readDraft);
}

/** The page's picture through the filter, or without it until that is ready. */
export function useThumbnail(proofPath: string, filter: PageFilter): string {
	const bench = useWorkbench();
	const { data } = useQuery({
		queryKey: ["thumbnail", proofPath, filter],
		queryFn: ({ signal }) => thumbnailOf(bench, proofPath, filter, signal),
		staleTime: "static",
	});
	return data ?? bench.library.files.uri(proofPath);
}
