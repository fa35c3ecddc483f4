import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request:
		"サーバーが受け付けませんでした。内容を確認して再試行してください。",
	code_invalid: "コードが違うか、有効期限が切れています。",
	sign_in_failed: "サインインできませんでした。もう一度お試しください。",
	method_unavailable: "このサインイン方法は現在利用できません。",
	proof_invalid: "ストアの購入情報を確認できませんでした。",
	unauthorized: "もう一度サインインしてください。",
	account_deleted: "このアカウントは削除されています。",
	subscription_required: "有効なサブスクリプションが必要です。",
	not_found: "サーバーがこの機能に対応していません。",
	too_large: "大きすぎて送信できません。",
	not_an_image: "このファイルは読み込める画像ではありません。",
	rate_limited: "試行回数が多すぎます。しばらくしてからお試しください。",
	internal: "サーバーで問題が発生しました。もう一度お試しください。",
	ai_failed: "サーバーが回答を作成できませんでした。",
	mail_failed:
		"メールを送信できませんでした。アドレスを確認して再試行してください。",
	busy: "サーバーが混み合っています。少ししてからお試しください。",
	store_unavailable: "現在ストアに接続できません。",
	unavailable: "サーバーを利用できません。少ししてからお試しください。",
	unreachable: "サーバーに接続できません。通信状況を確認してください。",
	timeout: "時間がかかりすぎました。もう一度お試しください。",
	invalid_reply:
		"サーバーの応答を読み取れません。このWi-Fiにログインページがある場合は、先にログインしてください。",
	storage_full:
		"端末のストレージがいっぱいです。空きを作って再試行してください。",
	archive_too_large:
		"ライブラリが3.8 GBを超え、1つのzipに収まりません。大きな書類を共有してから削除し、再試行してください。",
	document_full:
		"1つの書類は50ページまでです。保存してから、新しい書類を作成してください。",
	library_closed: "このアカウントは、この端末ではすでに閉じられています。",
	purchase_failed: "購入を完了できませんでした。",
	nothing_to_restore: "有効なサブスクリプションが見つかりません。",
	unknown: "うまくいきませんでした。もう一度お試しください。",
};
