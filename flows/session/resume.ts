import type { Services } from "@/services/services";
import { readAccountSettings } from "@/stores/account-settings";
import { useDevice } from "@/stores/device";
import type { SignInNotice } from "@/stores/session";
import { wipeAccount } from "../deletion/wipe-account";
import { enterAccount, enterSession } from "./enter";

interface ResumeOptions {
	offerEarlier?: boolean;
	notice?: SignInNotice;
}

/** Picks up whoever was signed in, from the phone alone. */
export async function resumeSession(
	services: Services,
	{ offerEarlier, notice }: ResumeOptions = {},
): Promise<void> {
	const unfinished = Object.entries(useDevice.getState().deletions).filter(
		([, stage]) => stage === "confirmed",
	);
	for (const [accountId] of unfinished) await wipeAccount(services, accountId);

	const accountId = useDevice.getState().signedInAccountId;
	const settings = accountId ? readAccountSettings(accountId) : null;
	// A failed read rejects, and the launch can be retried: it is no reason to sign out.
	const token = settings && (await services.keychain.read());
	if (settings && token)
		return enterAccount(services, settings, token, { offerEarlier });

	useDevice.setState({ signedInAccountId: null });
	// The keychain outlives an uninstall.
	await services.keychain.clear().catch(() => undefined);
	await enterSession({
		status: "signed_out",
		notice: unfinished.length > 0 ? "account_deleted" : notice,
	});
}
