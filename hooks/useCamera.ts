import type { BarcodeScanningResult, CameraView } from "expo-camera";
import { createContext, type ReactNode, type RefObject, use } from "react";

export interface CameraOptions {
	/** From 0 to 1. */
	zoom?: number;
	/** Freezes the preview, for as long as something covers it. */
	resting?: boolean;
	onCode?(result: BarcodeScanningResult): void;
}

/** The one camera that the Scan tab's three modes share. */
export interface Camera {
	ref: RefObject<CameraView | null>;
	/** Explains a denied or broken camera; false when there is nothing to explain. */
	obstacle: ReactNode;
	/** True while pictures can be taken. */
	isLive: boolean;
	torchOn: boolean;
	toggleTorch(): void;
	/** A mode sets its options in an effect, and clears them when it leaves. */
	setOptions(options: CameraOptions): void;
}

export const CameraContext = createContext<Camera | null>(null);

export function useCamera(): Camera {
	const camera = use(CameraContext);
	if (!camera) throw new Error("useCamera needs <CameraStage> above it.");
	return camera;
}
