import { useEffect } from "react";
import { checkEntitlement } from "@/flows/subscription";
import { useSession } from "@/stores/session";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

/** Checks at launch, after signing in, on return to the foreground and on reconnecting. */
export function useEntitlementCheck(): void {
	const services = useServices();
	const isSignedIn = useSession((session) => session.status === "signed_in");
	const isForeground = useIsForeground();
	const isOnline = useIsOnline();
	// biome-ignore lint/correctness/useExhaustiveDependencies: reconnecting is a reason to check again
	useEffect(() => {
		if (isSignedIn && isForeground) void checkEntitlement(services);
	}, [services, isSignedIn, isForeground, isOnline]);
}
