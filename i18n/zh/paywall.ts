import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "所有扫描内容\n尽在一处",
	benefits: {
		scan: "打开链接前，先看清去向",
		contact: "名片变成联系人",
		document: "纸张变成清晰的 PDF",
		code: "设计专属二维码",
	},
	plans: "订阅方案",
	yearly: {
		name: "包年",
		billed: "每年扣费",
		billed_after_trial: "之后每年扣费",
		renewal: "按每年 {{price}} 自动续费，直到您在应用商店取消。",
	},
	monthly: {
		name: "包月",
		billed: "每月扣费",
		billed_after_trial: "之后每月扣费",
		renewal: "按每月 {{price}} 自动续费，直到您在应用商店取消。",
	},
	days_free_other: "免费 {{count, number}} 天",
	start_trial: "开始免费试用",
	subscribe: "订阅",
	restore: "恢复购买",
	no_store_title: "未连接应用商店",
	no_store_message:
		"此版本无法购买订阅。如果您已获得使用权限，请点按“恢复购买”。",
};
