export const assistant = {
	empty_title: "Ask about your library",
	empty_message:
		"Find a contact, scan, document or code by what you remember of it.",
	examples: {
		trade: "Who works at a bank?",
		recent: "What did I scan this week?",
		count: "How many contacts do I have?",
	},
	question: "Your question",
	placeholder: "Ask a question",
	send: "Send",
	too_long: "Too long: {{length, number}} of {{max, number}} characters.",
	answering: "Looking through your library…",
	not_answered: "This question wasn’t answered.",
	deleted_item: "Deleted item",
	offline: "You’re offline. Connect to send a question.",
	clear: "Clear thread",
	clear_title: "Clear this thread?",
	clear_message:
		"Its questions and answers are deleted. Your library stays as it is.",
};
