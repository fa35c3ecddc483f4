import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "ライブラリについて質問",
	empty_message:
		"覚えていることから、連絡先、スキャン、書類、コードを探せます。",
	examples: {
		trade: "銀行で働いているのは誰？",
		recent: "今週何をスキャンした？",
		count: "連絡先は何件ある？",
	},
	question: "質問",
	placeholder: "質問を入力",
	send: "送信",
	too_long: "長すぎます（{{length, number}}／{{max, number}}文字）。",
	answering: "ライブラリを検索中…",
	not_answered: "この質問には回答できませんでした。",
	deleted_item: "削除された項目",
	offline: "オフラインです。質問するには接続してください。",
	clear: "会話を消去",
	clear_title: "この会話を消去しますか？",
	clear_message: "質問と回答が削除されます。ライブラリはそのまま残ります。",
};
