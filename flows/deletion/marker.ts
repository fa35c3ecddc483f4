import { markDeletion, useDevice } from "@/stores/device";

let attemptsStarted = 0;
let attemptsEnded = 0;

/** Writes the marker before the server is asked, so that a lost reply can be followed up. */
export async function withDeletionMarker(
	accountId: string,
	attempt: () => Promise<void>,
): Promise<void> {
	attemptsStarted++;
	try {
		markDeletion(accountId, "requested");
		await attempt();
	} finally {
		attemptsEnded++;
	}
}

/**
 * Call before a request, and call the result if the server accepts it. Only a request that
 * began after the last attempt ended proves that the account outlived that attempt.
 */
export function watchStaleMarker(accountId: string): () => void {
	const endedBefore = attemptsEnded;
	return () => {
		if (
			endedBefore === attemptsStarted &&
			useDevice.getState().deletions[accountId] === "requested"
		) {
			markDeletion(accountId, undefined);
		}
	};
}
