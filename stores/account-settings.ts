import { eraseKeyValueFile, openKeyValueFile } from "@/config/key-value";
import type { User } from "@/contract/account";

// MMKV appends, so a removed key stays readable. Each account gets a file that can be erased whole.

export interface Preferences {
	/** Cards and item summaries may be sent to the server. */
	aiConsent: boolean;
	autoCapture: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
	aiConsent: false,
	autoCapture: true,
};

export interface AccountSettings {
	/** The server's last answer. */
	user: User;
	preferences: Preferences;
}

const KEY = "settings";
const fileId = (accountId: string): string => `account-${accountId}`;

export function readAccountSettings(accountId: string): AccountSettings | null {
	return JSON.parse(openKeyValueFile(fileId(accountId)).getItem(KEY) ?? "null");
}

export function writeAccountSettings({
	user,
	preferences,
}: AccountSettings): void {
	openKeyValueFile(fileId(user.id)).setItem(
		KEY,
		JSON.stringify({ user, preferences }),
	);
}

export function deleteAccountSettings(accountId: string): void {
	eraseKeyValueFile(fileId(accountId));
}
