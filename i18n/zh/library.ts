import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "搜索",
	clear_search: "清除搜索",
	segments: {
		scan: "历史",
		contact: "联系人",
		document: "文档",
		code: "二维码",
		collection: "合集",
	},
	today: "今天",
	yesterday: "昨天",
	filters: "筛选",
	type: "类型",
	all_types: "全部",
	date: "日期",
	periods: {
		any: "不限",
		today: "今天",
		week: "最近 7 天",
		month: "最近 30 天",
		year: "最近 12 个月",
	},
	favourites_only: "仅看收藏",
	no_matches_title: "没有匹配结果",
	no_matches_message: "请减少关键词或更换筛选条件。",
	show_everything: "显示全部",
	empty: {
		scan: {
			title: "还没有扫描记录",
			message: "您扫过的每个码都会保存在这里。",
			action: "去扫码",
		},
		contact: {
			title: "还没有联系人",
			message: "拍下名片，即可生成联系人。",
			action: "扫描名片",
		},
		document: {
			title: "还没有文档",
			message: "把纸张变成清晰的 PDF。",
			action: "扫描文档",
		},
		code: {
			title: "还没有二维码",
			message: "为链接、Wi-Fi 或您的名片设计二维码。",
			action: "创建二维码",
		},
	},
};
