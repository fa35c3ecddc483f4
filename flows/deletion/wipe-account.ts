import { accountFolder, type Library } from "@/db/library";
import type { Services } from "@/services/services";
import { deleteAccountSettings } from "@/stores/account-settings";
import { markDeletion, useDevice } from "@/stores/device";
import { signedInSession } from "@/stores/session";
import { childUri } from "@/utils/uri";
import { enterSession } from "../session/enter";

/** Removes a closed account from the phone. Each step can be repeated, and the marker goes last. */
export async function wipeAccount(
	{ files, keychain }: Services,
	accountId: string,
): Promise<void> {
	await files.remove(accountFolder(files, accountId));
	// The camera, picker, manipulator, printer and exports all leave files here.
	for (const name of await files.list(files.cacheRoot)) {
		// iOS keeps folders of its own in the cache, which an app may not delete.
		await files.remove(childUri(files.cacheRoot, name)).catch(() => undefined);
	}
	deleteAccountSettings(accountId);
	if (useDevice.getState().signedInAccountId === accountId) {
		await keychain.clear();
		useDevice.setState({ signedInAccountId: null });
	}
	markDeletion(accountId, undefined);
}

export async function eraseLibrary(
	services: Services,
	library: Library,
): Promise<void> {
	markDeletion(library.accountId, "confirmed");
	await library.close();
	await wipeAccount(services, library.accountId);
}

/** The phone's half of a deletion that the server has confirmed. */
export async function finishDeletion(
	services: Services,
	library: Library,
): Promise<void> {
	await eraseLibrary(services, library);
	if (signedInSession()?.library === library)
		await enterSession({ status: "signed_out", notice: "account_deleted" });
}
