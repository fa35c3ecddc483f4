import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import type { DirectionService } from "./direction";

export const phoneDirection: DirectionService = {
	async apply(rightToLeft) {
		I18nManager.allowRTL(rightToLeft);
		I18nManager.forceRTL(rightToLeft);
		if (I18nManager.isRTL !== rightToLeft) await reloadAppAsync();
	},
};
