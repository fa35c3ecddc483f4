import { queryClient } from "@/config/query-client";
import type { User } from "@/contract/account";
import { isEntitled } from "@/core/entitlement";
import { failUnansweredQuestions } from "@/db/chat-messages";
import { accountsFolder, type Library, openLibrary } from "@/db/library";
import type { Services } from "@/services/services";
import {
	type AccountSettings,
	readAccountSettings,
} from "@/stores/account-settings";
import { resetAccountStores } from "@/stores/reset";
import { type Session, setSession, useSession } from "@/stores/session";
import { tidyAfterKill } from "../item-files";

/** Changes who is using the app, and drops all that the one before left in memory. */
export async function enterSession(next: Session): Promise<void> {
	const previous = useSession.getState();
	setSession(next);
	resetAccountStores();
	queryClient.clear();
	const keepsLibrary =
		"library" in next &&
		"library" in previous &&
		next.library === previous.library;
	if ("library" in previous && !keepsLibrary) await previous.library.close();
}

async function openWatchedLibrary(
	services: Services,
	accountId: string,
): Promise<Library> {
	const library = await openLibrary(services, accountId);
	// Left by a kill or a sign-out. A full disk must not keep the account from opening.
	await library.db.write(failUnansweredQuestions).catch(() => undefined);
	await tidyAfterKill(services.files, library).catch(() => undefined);
	library.db.onChange(() =>
		queryClient.invalidateQueries({ queryKey: [accountId] }),
	);
	return library;
}

/** An identity has one account at a time, so another of its accounts on this phone was deleted. */
async function findEarlierAccount(
	services: Services,
	user: User,
): Promise<User | undefined> {
	const accountIds = await services.files.list(accountsFolder(services.files));
	return accountIds
		.filter((id) => id !== user.id)
		.map((id) => readAccountSettings(id)?.user)
		.find((other) => other?.providerId === user.providerId);
}

export async function enterAccount(
	services: Services,
	settings: AccountSettings,
	token: string,
	{ offerEarlier = true } = {},
): Promise<void> {
	const earlier = offerEarlier
		? await findEarlierAccount(services, settings.user)
		: undefined;
	const library = await openWatchedLibrary(
		services,
		(earlier ?? settings.user).id,
	);
	await enterSession(
		earlier
			? { status: "left_behind", user: earlier, library }
			: {
					status: "signed_in",
					...settings,
					token,
					library,
					entitled: isEntitled(settings.user, Date.now()),
				},
	);
}
