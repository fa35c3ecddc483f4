import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";
import { type CameraReading, codeFromCamera } from "@/core/content/normalise";
import { createScanGate, type ScanGate } from "@/core/scan-gate";
import type { Library } from "@/db/library";
import type { ScanRecord } from "@/db/schema";
import { recordScans } from "@/flows/scans/record-scans";
import { useProblemToast } from "./useAction";
import { useCamera } from "./useCamera";
import { useLibrary } from "./useLibrary";

interface CodeCameraOptions {
	/** From 0 to 1. */
	zoom: number;
	resting: boolean;
	/** Takes every code in view, and not only the first. */
	isBatch: boolean;
	onSaved(scan: ScanRecord): void;
}

// Outlives Code mode, so that a glance at another mode does not scan the same code again.
const gates = new WeakMap<Library, ScanGate>();

function gateOf(library: Library): ScanGate {
	const gate = gates.get(library) ?? createScanGate();
	gates.set(library, gate);
	return gate;
}

/** iOS raises its largest factor, often over 100, to this power. Android multiplies, and stays at 1× at first. */
function cameraZoom(zoom: number): number {
	return Platform.OS === "ios" ? zoom / 2 : zoom && 0.1 + 0.9 * zoom;
}

/** Saves each code that comes before the camera. */
export function useCodeCamera({
	zoom,
	resting,
	isBatch,
	onSaved,
}: CodeCameraOptions): void {
	const library = useLibrary();
	const { isLive, setOptions } = useCamera();
	const toastProblem = useProblemToast();
	const isTaken = useRef(false);
	const gate = gateOf(library);

	const onCode = useEffectEvent((reading: CameraReading): void => {
		const code = codeFromCamera(reading);
		if (
			!code ||
			resting ||
			isTaken.current ||
			!gate.admits(code, performance.now())
		)
			return;
		isTaken.current = !isBatch;
		// A phone that cannot vibrate still scans.
		notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
		recordScans(library, [code], "camera").then(
			([scan]) => onSaved(scan),
			(error) => {
				isTaken.current = false;
				toastProblem(error);
			},
		);
	});

	useEffect(() => {
		setOptions({
			zoom: cameraZoom(zoom),
			resting,
			onCode: (reading) => onCode(reading),
		});
		return () => setOptions({});
	}, [setOptions, zoom, resting]);

	useEffect(() => {
		if (!resting) isTaken.current = false;
		if (resting || !isLive) return;
		gate.resume(performance.now());
		return () => gate.pause(performance.now());
	}, [gate, isLive, resting]);
}
