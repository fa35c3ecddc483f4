export const signIn = {
	choose_language: "Choose your language",
	tagline: "Codes, cards and paper.\nSee it first, keep it on your phone.",
	with_apple: "Continue with Apple",
	with_google: "Continue with Google",
	with_email: "Continue with email",
	email_intro: "We’ll email you a code to sign in with. There’s no password.",
	email_label: "Email address",
	email_invalid: "Enter an address like name@example.com.",
	send_code: "Send code",
	code_title: "Check your email",
	code_intro:
		"We sent a six-digit code to {{email}}. It works for ten minutes.",
	code_label: "Sign-in code",
	code_incomplete: "Enter the six digits from the email.",
	sign_in: "Sign in",
	resend_code: "Send a new code",
	code_resent: "A new code is on its way.",
	terms: "Terms",
	privacy: "Privacy",
	notices: {
		session_ended:
			"You were signed out. Sign in again: your library is still on this phone.",
		account_deleted:
			"Your account and its data are deleted. A store subscription must be cancelled separately, in the store.",
		library_erased: "The deleted account’s library was erased from this phone.",
	},
};
