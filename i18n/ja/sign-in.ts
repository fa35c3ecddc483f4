import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "言語を選択",
	tagline: "コードも、名刺も、書類も。\nまず確かめて、手元に保存。",
	with_apple: "Appleで続ける",
	with_google: "Googleで続ける",
	with_email: "メールで続ける",
	email_intro:
		"サインイン用のコードをメールでお送りします。パスワードは不要です。",
	email_label: "メールアドレス",
	email_invalid: "name@example.com のようなアドレスを入力してください。",
	send_code: "コードを送信",
	code_title: "メールをご確認ください",
	code_intro: "{{email}}に6桁のコードを送信しました。10分間有効です。",
	code_label: "サインインコード",
	code_incomplete: "メールに記載の6桁を入力してください。",
	sign_in: "サインイン",
	resend_code: "コードを再送信",
	code_resent: "新しいコードを送信しました。",
	terms: "利用規約",
	privacy: "プライバシー",
	notices: {
		session_ended:
			"サインアウトされました。もう一度サインインしてください。ライブラリはこの端末に残っています。",
		account_deleted:
			"アカウントとデータを削除しました。サブスクリプションは、ストアで別途解約してください。",
		library_erased:
			"削除されたアカウントのライブラリを、この端末から消去しました。",
	},
};
