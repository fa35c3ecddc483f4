import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";
import { type Session, signedInSession } from "@/stores/session";
import { enterSession } from "./enter";

/** Forgets the token and keeps the account's library. */
export async function leaveAccount(
	services: Services,
	next: Session,
): Promise<void> {
	useDevice.setState({ signedInAccountId: null });
	// If clearing fails, the next launch clears it.
	await Promise.all([
		enterSession(next),
		services.keychain.clear().catch(() => undefined),
	]);
}

export async function signOut(services: Services): Promise<void> {
	const session = signedInSession();
	if (!session) return;
	// Signing out works offline too; the server's session then runs out by itself.
	services.backend
		.send({ method: "DELETE", path: "/auth/session" }, session.token)
		.catch(() => undefined);
	await leaveAccount(services, { status: "signed_out" });
}
