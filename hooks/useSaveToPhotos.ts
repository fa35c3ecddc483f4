import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "@/stores/overlays";
import { type Action, useAction } from "./useAction";
import { useIsForeground } from "./useIsForeground";
import { useServices } from "./useServices";

const DENIED_KEY = ["photos denied"];

/** Takes a file's URI. Access is looked up again on return from the phone's Settings. */
export function useSaveToPhotos(): Action<string> & { isDenied: boolean } {
	const { t } = useTranslation();
	const { photos } = useServices();
	const queries = useQueryClient();
	const { data: isDenied = false } = useQuery({
		queryKey: DENIED_KEY,
		queryFn: () => photos.isBlocked(),
		enabled: useIsForeground(),
	});
	const save = useAction(async (fileUri: string) => {
		if (!(await photos.requestAccess())) {
			// Android's prompt sends the app to the background, which starts a new look-up.
			await queries.cancelQueries({ queryKey: DENIED_KEY });
			queries.setQueryData(DENIED_KEY, true);
			return;
		}
		await photos.add(fileUri);
		showToast({ text: t("designer.saved_to_photos") });
	});
	return { ...save, isDenied };
}
