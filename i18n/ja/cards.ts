import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "名刺を枠に合わせて撮影",
	review: "名刺を確認",
	photo: "名刺の写真",
	reading: "名刺を読み取り中… 画面を離れても自動で入力されます。",
	offline: "オフラインです。名刺は保存済みで、再接続後に読み取られます。",
	failed: "名刺を読み取れませんでした。再試行するか、手入力してください。",
	not_sent:
		"この名刺は端末から送信されていません。手入力するか、読み取りを実行してください。",
	read: "名刺を読み取る",
	unread: "未読み取りの名刺",
	waiting: "読み取り待ち",
	needs_details: "入力が必要です",
};
