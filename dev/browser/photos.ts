import type { PhotoLibrary } from "@/services/photos/photos";
import { browserFiles } from "./files";
import { switchboard } from "./page-state";

export const browserPhotos: PhotoLibrary = {
	isBlocked: async () => switchboard.read().photosDenied,
	requestAccess: async () => !switchboard.read().photosDenied,
	async add(fileUri) {
		const photo = `data:image/png;base64,${await browserFiles.readBase64(fileUri)}`;
		switchboard.set({
			savedPhotos: [...switchboard.read().savedPhotos, photo],
		});
	},
};
