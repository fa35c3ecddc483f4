import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "設定",
	language: "言語",
	manage_subscription: "サブスクリプションを管理",
	trial_until: "{{date}}まで無料体験",
	active_until: "{{date}}まで有効",
	consent: "名刺の読み取りとチャット",
	consent_on:
		"名刺の写真、質問、項目の要約がQuadrelのサーバーに送信されることがあります。",
	consent_off: "ライブラリの内容は送信されません。",
	consent_title: "Quadrelのサーバーに送信しますか？",
	consent_message:
		"名刺の読み取りでは、位置情報を除いた写真を送信します。質問への回答では、質問と最近の項目の短い要約を、パスワードを除いて送信します。サーバーには何も保存されません。設定でオフにできます。",
	consent_allow: "許可",
	not_a_backup_title: "アカウントはバックアップではありません",
	not_a_backup_message:
		"ライブラリはサーバーではなく、この端末に保存されます。コピーを残すには書き出してください。",
	export_all: "すべて書き出す",
	exporting: "ライブラリをまとめています…",
	sign_out: "サインアウト",
};
