export const cards = {
	hint: "Fit the card in the frame",
	review: "Review card",
	photo: "Photo of the business card",
	reading: "Reading the card… You can leave, and it fills in by itself.",
	offline:
		"You’re offline. The card is saved and will be read when you reconnect.",
	failed: "This card couldn’t be read. Try again, or type the details.",
	not_sent:
		"This card hasn’t left your phone. Type the details, or have it read.",
	read: "Read the card",
	unread: "Unread card",
	waiting: "Waiting to be read",
	needs_details: "Needs its details",
};
