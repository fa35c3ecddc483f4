import "tsx/cjs";
import type { ConfigContext, ExpoConfig } from "expo/config";
import { requireHttpsUrl } from "./config/server-url";
import permissionTexts from "./i18n/en/permissions.json";

export default function configure({
	config,
}: ConfigContext): Partial<ExpoConfig> {
	// A development build needs no address: it loads the dev entry, which brings its own.
	const serverUrl = process.env.QUADREL_SERVER_URL;
	return {
		...config,
		ios: {
			...config.ios,
			infoPlist: { ...config.ios?.infoPlist, ...permissionTexts.ios },
		},
		extra: { serverUrl: serverUrl && requireHttpsUrl(serverUrl) },
	};
}
