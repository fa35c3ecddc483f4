import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

export function watchNetwork(): void {
	// NetInfo would otherwise poll a Google address on iOS.
	NetInfo.configure({ reachabilityShouldRun: () => false });
	onlineManager.setEventListener((setOnline) =>
		NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
	);
}
