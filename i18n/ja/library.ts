import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "検索",
	clear_search: "検索をクリア",
	segments: {
		scan: "履歴",
		contact: "連絡先",
		document: "書類",
		code: "コード",
		collection: "コレクション",
	},
	today: "今日",
	yesterday: "昨日",
	filters: "絞り込み",
	type: "種類",
	all_types: "すべて",
	date: "日付",
	periods: {
		any: "全期間",
		today: "今日",
		week: "過去7日間",
		month: "過去30日間",
		year: "過去12か月",
	},
	favourites_only: "お気に入りのみ",
	no_matches_title: "見つかりません",
	no_matches_message: "キーワードを減らすか、条件を変えてください。",
	show_everything: "すべて表示",
	empty: {
		scan: {
			title: "スキャンはまだありません",
			message: "スキャンしたコードはすべてここに残ります。",
			action: "コードをスキャン",
		},
		contact: {
			title: "連絡先はまだありません",
			message: "名刺を撮影すると連絡先になります。",
			action: "名刺をスキャン",
		},
		document: {
			title: "書類はまだありません",
			message: "紙をきれいなPDFにできます。",
			action: "書類をスキャン",
		},
		code: {
			title: "コードはまだありません",
			message: "リンクやWi-Fi、連絡先のQRコードをデザインできます。",
			action: "コードを作成",
		},
	},
};
