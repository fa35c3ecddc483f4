import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "./sharing";

export const phoneSharing: SharingService = {
	shareFile: shareAsync,
	async shareText(message) {
		await Share.share({ message });
	},
	async openUrl(url) {
		await openURL(url);
	},
};
