import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";

// Each side is loaded only where it runs: some phone modules throw when a browser imports them.
registerRootComponent(
	lazy(async () => {
		if (Platform.OS !== "web") return import("./phone-app");
		const { prepareBrowser } = await import("./browser/prepare");
		await prepareBrowser();
		return import("./browser/browser-app");
	}),
);
