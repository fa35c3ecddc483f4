export const paywall = {
	title: "Everything you scan,\nin one place",
	benefits: {
		scan: "See where a link goes before it opens",
		contact: "Business cards become contacts",
		document: "Paper becomes a clean PDF",
		code: "Design your own QR codes",
	},
	plans: "Plans",
	yearly: {
		name: "Yearly",
		billed: "Billed every year",
		billed_after_trial: "Then billed every year",
		renewal: "Renews at {{price}} a year until you cancel in the store.",
	},
	monthly: {
		name: "Monthly",
		billed: "Billed every month",
		billed_after_trial: "Then billed every month",
		renewal: "Renews at {{price}} a month until you cancel in the store.",
	},
	days_free_one: "{{count, number}} day free",
	days_free_other: "{{count, number}} days free",
	start_trial: "Start free trial",
	subscribe: "Subscribe",
	restore: "Restore",
	no_store_title: "No store is connected",
	no_store_message:
		"Subscriptions can’t be bought in this version. If you’ve been given access, tap Restore.",
};
