import { useNavigation } from "@react-navigation/native";
import { impactAsync } from "expo-haptics";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Problem, problemCode } from "@/core/problem";
import type { DraftPage } from "@/db/schema";
import { addPage } from "@/flows/documents/draft";
import { openPhoto, takeFullPhoto } from "@/services/camera/photo";
import { showToast } from "@/stores/overlays";
import { useAction } from "./useAction";
import { useCamera } from "./useCamera";
import { useWorkbench } from "./useDraft";

interface CaptureOptions {
	/** How many more pages the draft takes. */
	room: number;
	retakeId?: string;
	onRetaken(): void;
}

interface PageCapture {
	shoot(): void;
	pickPhotos(): void;
	isBusy: boolean;
	/** Set while picked photos are being added. */
	progress: { number: number; total: number } | null;
}

/** Adds pages to the draft, from the camera or from photos. */
export function usePageCapture({
	room,
	retakeId,
	onRetaken,
}: CaptureOptions): PageCapture {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const bench = useWorkbench();
	const camera = useCamera();
	const [progress, setProgress] = useState<PageCapture["progress"]>(null);
	const limit = retakeId ? 1 : room;

	function moveOn(added: DraftPage[], showPages: boolean): void {
		if (retakeId) onRetaken();
		if (!navigation.isFocused()) return;
		if (showPages || retakeId) navigation.navigate("pages");
		if (added.length === 1 && added[0].doubt)
			navigation.navigate("corners", { pageId: added[0].id });
	}

	const shoot = useAction(async () => {
		if (limit === 0) throw new Problem("document_full");
		if (!camera.ref.current) return;
		const jpeg = await takeFullPhoto(bench.files, camera.ref.current);
		impactAsync().catch(() => undefined);
		moveOn([await addPage(bench, jpeg, retakeId)], false);
	});

	const pickPhotos = useAction(async () => {
		if (limit === 0) throw new Problem("document_full");
		const { assets } = await launchImageLibraryAsync({
			allowsMultipleSelection: limit > 1,
			selectionLimit: limit,
			orderedSelection: true,
		});
		if (!assets) return;
		// Older Android pickers ignore the limit.
		const taken = assets.slice(0, limit);
		const added: DraftPage[] = [];
		try {
			for (const [index, { uri }] of taken.entries()) {
				setProgress({ number: index + 1, total: taken.length });
				try {
					added.push(
						await addPage(
							bench,
							(await openPhoto(bench.files, uri)).jpeg,
							retakeId,
						),
					);
				} catch (error) {
					if (problemCode(error) !== "not_an_image") throw error;
				}
			}
		} finally {
			setProgress(null);
			for (const { uri } of assets) await bench.files.remove(uri);
		}
		if (added.length > 0) moveOn(added, true);
		if (assets.length > limit) throw new Problem("document_full");
		if (added.length < taken.length)
			showToast({
				text: t("documents.unreadable", { count: taken.length - added.length }),
				isError: true,
			});
	});

	return {
		shoot: shoot.run,
		pickPhotos: pickPhotos.run,
		isBusy: shoot.isRunning || pickPhotos.isRunning,
		progress,
	};
}
