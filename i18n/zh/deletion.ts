import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "删除账户",
	intro: "这将永久删除以下账户及其在这部手机上的所有数据。",
	apple_account: "您的 Apple 登录",
	google_account: "您的 Google 登录",
	subscription_title: "订阅不会随之取消",
	subscription_message: "请在应用商店取消，否则将继续自动续费。",
	what_stays: "已存入通讯录的联系人和已存入相册的图片会保留。",
	export_first: "先导出全部内容",
	confirm_title: "永久删除您的账户？",
	confirm_message: "您的资料库只保存在这部手机上。此操作无法撤销。",
	confirm: "永久删除",
	deleting: "正在删除…",
	failed_title: "未从这部手机删除任何内容",
	unfinished_title: "账户已删除，但手机上的数据尚未清除",
	left_behind: {
		title: "此账户已被删除",
		intro: "账户已在其他设备或网页上删除。资料库仅存于这部手机，请导出或清除。",
		erase: "从这部手机清除",
		confirm_title: "永久清除此资料库？",
		confirm: "永久清除",
	},
};
