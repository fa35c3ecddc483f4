import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "问问您的资料库",
	empty_message: "凭记得的内容查找联系人、扫描记录、文档或二维码。",
	examples: {
		trade: "谁在银行工作？",
		recent: "我这周扫描了什么？",
		count: "我有多少个联系人？",
	},
	question: "您的问题",
	placeholder: "输入问题",
	send: "发送",
	too_long: "内容过长：{{length, number}}/{{max, number}} 个字符。",
	answering: "正在查找资料库…",
	not_answered: "此问题未能得到回答。",
	deleted_item: "已删除的项目",
	offline: "您已离线。请联网后再提问。",
	clear: "清空对话",
	clear_title: "清空此对话？",
	clear_message: "问题和回答将被删除，资料库不受影响。",
};
