export const deletion = {
	title: "Delete account",
	intro:
		"This permanently deletes the account below and everything it keeps on this phone.",
	apple_account: "Your Apple sign-in",
	google_account: "Your Google sign-in",
	subscription_title: "Your subscription is not cancelled",
	subscription_message: "Cancel it in the store, or it keeps renewing.",
	what_stays:
		"Contacts saved to your address book and pictures saved to Photos stay there.",
	export_first: "Export everything first",
	confirm_title: "Delete your account for good?",
	confirm_message:
		"This phone holds the only copy of your library. This can’t be undone.",
	confirm: "Delete for good",
	deleting: "Deleting…",
	failed_title: "Nothing was removed from this phone",
	unfinished_title: "Your account is deleted, but this phone isn’t cleared yet",
	left_behind: {
		title: "This account was deleted",
		intro:
			"It was deleted on another device or on the web. The library on this phone is a separate, only copy. Export it, or erase it.",
		erase: "Erase from this phone",
		confirm_title: "Erase this library for good?",
		confirm: "Erase for good",
	},
};
