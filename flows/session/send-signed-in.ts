import { Problem, problemCode } from "@/core/problem";
import type { BackendRequest } from "@/services/backend/backend";
import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";
import { type SignedIn, signedInSession } from "@/stores/session";
import { watchStaleMarker } from "../deletion/marker";
import { finishDeletion } from "../deletion/wipe-account";
import { leaveAccount } from "./sign-out";

async function followRefusal(
	services: Services,
	{ user, library }: SignedIn,
	error: unknown,
): Promise<void> {
	const code = problemCode(error);
	if (code === "unauthorized") {
		await leaveAccount(services, {
			status: "signed_out",
			notice: "session_ended",
		});
	} else if (code === "account_deleted") {
		const wasAskedHere = useDevice.getState().deletions[user.id] !== undefined;
		await (wasAskedHere
			? finishDeletion(services, library)
			: leaveAccount(services, { status: "left_behind", user, library }));
	}
}

/** Calls the server as the signed-in user, and acts on what a 401 says about the account. */
export async function sendSignedIn<Reply>(
	services: Services,
	request: BackendRequest<Reply>,
): Promise<Reply> {
	const session = signedInSession();
	if (!session) throw new Problem("unauthorized");
	const clearStaleMarker = watchStaleMarker(session.user.id);
	try {
		const reply = await services.backend.send(request, session.token);
		clearStaleMarker();
		return reply;
	} catch (error) {
		if (signedInSession()?.token === session.token)
			await followRefusal(services, session, error);
		throw error;
	}
}
