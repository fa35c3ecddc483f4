import { useEffect, useEffectEvent, useState } from "react";
import type { Glance } from "@/core/pages/auto-capture";
import type { Quad, Size } from "@/core/pages/geometry";
import { PREVIEW_SIDE, takePhoto } from "@/services/camera/photo";
import { useCamera } from "./useCamera";
import { useWorkbench } from "./useDraft";

const REST_MS = 200;
/** An outline this late misleads, and its shot holds up the shutter. */
const SLOW_SHOT_MS = 1500;
const SLOW_SHOTS_TO_STOP = 3;

export type Sighting = { corners: Quad; photo: Size; confident: boolean };

/** Looks for the page in silent shots, one at a time, since expo-camera gives no preview frames. */
export function useLiveOutline(
	isWanted: boolean,
	onGlance: (glance: Glance | null) => void,
): { sighting: Sighting | null; hasStopped: boolean } {
	const { files, darkroom } = useWorkbench();
	const { ref, isLive } = useCamera();
	const [sighting, setSighting] = useState<Sighting | null>(null);
	const [hasStopped, setHasStopped] = useState(false);
	const report = useEffectEvent(onGlance);

	useEffect(() => {
		if (!isLive || !isWanted || hasStopped) return;
		const looking = new AbortController();
		const { signal } = looking;
		let slowShots = 0;
		let timer = setTimeout(look, REST_MS);

		async function look(): Promise<void> {
			if (!ref.current) return;
			const start = Date.now();
			try {
				const { jpeg, ...photo } = await takePhoto(files, ref.current, {
					side: PREVIEW_SIDE,
					silent: true,
					signal,
				});
				if (signal.aborted) return;
				slowShots = Date.now() - start > SLOW_SHOT_MS ? slowShots + 1 : 0;
				const glance = darkroom.glance(jpeg);
				report(glance);
				setSighting(
					glance && {
						corners: glance.corners,
						confident: glance.confident,
						photo,
					},
				);
			} catch {
				if (signal.aborted) return;
				slowShots++;
			}
			if (slowShots >= SLOW_SHOTS_TO_STOP) setHasStopped(true);
			else timer = setTimeout(look, REST_MS * (1 + 3 * slowShots));
		}

		return () => {
			looking.abort();
			clearTimeout(timer);
			setSighting(null);
		};
	}, [isLive, isWanted, hasStopped, ref, files, darkroom]);

	return { sighting, hasStopped };
}
