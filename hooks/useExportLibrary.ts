import { useState } from "react";
import { exportLibrary } from "@/flows/archive/export-library";
import { type Action, useAction } from "./useAction";
import { useLibrary } from "./useLibrary";
import { useServices } from "./useServices";

export type LibraryExport = Action<void> & { progress: number };

export function useExportLibrary(): LibraryExport {
	const services = useServices();
	const library = useLibrary();
	const [progress, setProgress] = useState(0);
	const action = useAction(
		() =>
			exportLibrary(services, library, setProgress).finally(() =>
				setProgress(0),
			),
		{ inlineError: true },
	);
	return { ...action, progress };
}
