import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "アカウントを削除",
	intro:
		"下記のアカウントと、この端末にあるそのデータをすべて完全に削除します。",
	apple_account: "Appleでのサインイン",
	google_account: "Googleでのサインイン",
	subscription_title: "サブスクリプションは解約されません",
	subscription_message: "ストアで解約しない限り、更新が続きます。",
	what_stays: "端末の連絡先や「写真」に保存したものは、そのまま残ります。",
	export_first: "先にすべて書き出す",
	confirm_title: "アカウントを完全に削除しますか？",
	confirm_message:
		"ライブラリはこの端末にしかありません。この操作は取り消せません。",
	confirm: "完全に削除",
	deleting: "削除中…",
	failed_title: "この端末からは何も削除されていません",
	unfinished_title: "アカウントは削除されましたが、端末にデータが残っています",
	left_behind: {
		title: "削除されたアカウント",
		intro:
			"別の端末またはウェブで削除されました。ライブラリはこの端末にだけ残っています。書き出すか、消去してください。",
		erase: "この端末から消去",
		confirm_title: "ライブラリを完全に消去しますか？",
		confirm: "完全に消去",
	},
};
