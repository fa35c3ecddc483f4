import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "设置",
	language: "语言",
	manage_subscription: "管理订阅",
	trial_until: "免费试用至 {{date}}",
	active_until: "有效期至 {{date}}",
	consent: "名片识别和助手",
	consent_on: "名片照片、问题和项目摘要可能会发送到 Quadrel 服务器。",
	consent_off: "不会发送资料库中的任何内容。",
	consent_title: "发送到 Quadrel 服务器？",
	consent_message:
		"识别名片时会发送照片，不含位置信息。回答问题时会发送问题和最新项目的简短摘要，不含密码。服务器不会保留任何内容。您可以在设置中关闭此功能。",
	consent_allow: "允许",
	not_a_backup_title: "账户不是备份",
	not_a_backup_message:
		"资料库保存在这部手机上，而非我们的服务器。请导出以保留副本。",
	export_all: "全部导出",
	exporting: "正在打包资料库…",
	sign_out: "退出登录",
};
