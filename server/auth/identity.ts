/** Someone who has just proved who they are. They may have no account yet. */
export type Identity = {
	/** `provider:subject`. Accounts are keyed on it, and never merged by e-mail. */
	providerId: string;
	email: string | null;
	encryptedAppleToken: string | null;
};
