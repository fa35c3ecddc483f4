export const settings = {
	title: "Settings",
	language: "Language",
	manage_subscription: "Manage subscription",
	trial_until: "Free trial until {{date}}",
	active_until: "Active until {{date}}",
	consent: "Card reading and assistant",
	consent_on:
		"Card photos, questions and item summaries may be sent to Quadrel’s server.",
	consent_off: "Nothing from your library is sent.",
	consent_title: "Send this to Quadrel’s server?",
	consent_message:
		"To read a card, its photo is sent, without its location. To answer a question, the question and short summaries of your newest items are sent, without passwords. The server keeps none of it. You can turn this off in Settings.",
	consent_allow: "Allow",
	not_a_backup_title: "Your account is not a backup",
	not_a_backup_message:
		"Your library is kept on this phone, not on our server. Export it to keep a copy.",
	export_all: "Export all",
	exporting: "Packing your library…",
	sign_out: "Sign out",
};
