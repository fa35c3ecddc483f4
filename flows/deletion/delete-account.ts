import { onlineManager } from "@tanstack/react-query";
import { userReplySchema } from "@/contract/account";
import { Problem, problemCode } from "@/core/problem";
import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";
import { signedInSession } from "@/stores/session";
import { sendSignedIn } from "../session/send-signed-in";
import { withDeletionMarker } from "./marker";
import { finishDeletion } from "./wipe-account";

const FOLLOW_UP_TIMEOUT_MS = 5000;

/** Removes nothing from the phone until the server has said that the account is gone. */
export async function deleteAccount(services: Services): Promise<void> {
	const session = signedInSession();
	if (!session) return;
	const { user, library } = session;
	if (useDevice.getState().deletions[user.id] === "confirmed")
		return finishDeletion(services, library);
	if (!onlineManager.isOnline()) throw new Problem("unreachable");

	try {
		await withDeletionMarker(user.id, () =>
			sendSignedIn(services, { method: "DELETE", path: "/me" }),
		);
	} catch (error) {
		// `sendSignedIn` finishes the wipe on this answer.
		if (problemCode(error) === "account_deleted") return;
		// Perhaps only the reply was lost. Asking again either finishes the wipe or clears the marker.
		const followUp = await sendSignedIn(services, {
			method: "GET",
			path: "/me",
			reply: userReplySchema,
			timeoutMs: FOLLOW_UP_TIMEOUT_MS,
		}).catch(problemCode);
		if (followUp === "account_deleted") return;
		throw error;
	}
	await finishDeletion(services, library);
}
