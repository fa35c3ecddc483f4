import { Platform } from "react-native";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

const SUBSCRIPTIONS_PAGE = Platform.select({
	ios: "https://apps.apple.com/account/subscriptions",
	default: "https://play.google.com/store/account/subscriptions",
});

/** Opens the store's own page, which works even when no store is handed in or it fails to load. */
export function useManageSubscription(): () => void {
	const { sharing } = useServices();
	return useAction(() => sharing.openUrl(SUBSCRIPTIONS_PAGE)).run;
}
