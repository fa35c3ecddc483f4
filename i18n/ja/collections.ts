import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "コレクションに追加",
	add_items: "項目を追加",
	remove_item: "コレクションから外す",
	"new": "新規コレクション",
	name: "コレクション名",
	name_invalid: "1〜{{max, number}}文字で入力してください。",
	items_other: "{{count, number}}件",
	delete_title: "このコレクションを削除しますか？",
	delete_message: "中の項目はライブラリに残ります。",
	none_title: "コレクションはありません",
	none_message:
		"スキャン、連絡先、書類、コードを、旅行や取引先、案件ごとにまとめられます。",
	empty_title: "このコレクションは空です",
	empty_message:
		"ライブラリからスキャン、連絡先、書類、コードを追加しましょう。",
};
