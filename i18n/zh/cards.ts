import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "请将名片放入框内",
	review: "核对名片",
	photo: "名片照片",
	reading: "正在识别名片… 您可以离开，信息会自动填好。",
	offline: "您已离线。名片已保存，联网后会自动识别。",
	failed: "无法识别此名片。请重试或手动输入。",
	not_sent: "此名片尚未从手机发出。您可以手动输入，或进行识别。",
	read: "识别名片",
	unread: "未识别的名片",
	waiting: "等待识别",
	needs_details: "待补充信息",
};
