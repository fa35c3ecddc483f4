import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";
import { useSession } from "@/stores/session";
import { phoneLanguage, showLanguage } from "./language";
import { resumeSession } from "./session/resume";
import { clearOldExports } from "./share-file";

export async function launch(services: Services): Promise<void> {
	await showLanguage(
		services,
		useDevice.getState().language ?? phoneLanguage(),
	);
	// After a crash, Retry launches again with the library still open.
	if (useSession.getState().status === "starting")
		await resumeSession(services);
	clearOldExports(services.files).catch(() => undefined);
}
