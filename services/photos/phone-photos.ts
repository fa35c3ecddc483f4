import {
	Asset,
	getPermissionsAsync,
	requestPermissionsAsync,
} from "expo-media-library";
import type { PhotoLibrary } from "./photos";

const WRITE_ONLY = true;

export const phonePhotos: PhotoLibrary = {
	async isBlocked() {
		const { granted, canAskAgain } = await getPermissionsAsync(WRITE_ONLY);
		return !granted && !canAskAgain;
	},
	requestAccess: async () =>
		(await requestPermissionsAsync(WRITE_ONLY)).granted,
	async add(fileUri) {
		await Asset.create(fileUri);
	},
};
