import { launchImageLibraryAsync } from "expo-image-picker";
import { useEffect, useRef, useState } from "react";
import type { ScannedCode } from "@/core/content/symbology";
import { readPhoto } from "@/flows/scans/read-photo";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

export type PhotoProblem = "no-code" | "not-a-picture" | "too-large" | "failed";

export type PhotoScanState =
	| { step: "reading"; progress: number }
	| { step: "choosing"; codes: ScannedCode[] }
	| { step: "refused"; problem: PhotoProblem; fileName?: string | null };

export interface PhotoScan {
	/** Null while there is nothing to show. */
	state: PhotoScanState | null;
	isBusy: boolean;
	pick(): void;
	/** Also cancels the reading. */
	close(): void;
}

/** Most photos are read sooner, and need no progress sheet flashing by. */
const PATIENCE_MS = 400;

/** `take` gets the codes that were found, and gives false if the user should choose among them. */
export function usePhotoScan(
	take: (codes: ScannedCode[]) => Promise<boolean>,
): PhotoScan {
	const { files } = useServices();
	const [state, setState] = useState<PhotoScanState | null>(null);
	const reading = useRef<AbortController>(null);
	useEffect(() => () => reading.current?.abort(), []);

	const scan = useAction(async () => {
		setState(null);
		const { assets } = await launchImageLibraryAsync({
			mediaTypes: "images",
			quality: 1,
		});
		const [photo] = assets ?? [];
		if (!photo) return;

		reading.current = new AbortController();
		const timer = setTimeout(
			() => setState({ step: "reading", progress: 0.05 }),
			PATIENCE_MS,
		);
		let next: PhotoScanState | null = null;
		try {
			const outcome = await readPhoto(files, photo, {
				signal: reading.current.signal,
				onProgress: (progress) =>
					setState((shown) => shown && { step: "reading", progress }),
			}).finally(() => clearTimeout(timer));
			if (outcome.status === "cancelled") return;
			if (outcome.status !== "done")
				next = {
					step: "refused",
					problem: outcome.status,
					fileName: photo.fileName,
				};
			else if (outcome.codes.length === 0)
				next = { step: "refused", problem: "no-code" };
			else if (!(await take(outcome.codes)))
				next = { step: "choosing", codes: outcome.codes };
		} finally {
			setState(next);
		}
	});

	return {
		state,
		isBusy: scan.isRunning,
		pick: scan.run,
		close() {
			reading.current?.abort();
			setState(null);
		},
	};
}
