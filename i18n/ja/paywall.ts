import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "すべてのスキャンを\nひとつの場所に",
	benefits: {
		scan: "開く前にリンク先を確認",
		contact: "名刺を連絡先に",
		document: "紙をきれいなPDFに",
		code: "自分だけのQRコードを作成",
	},
	plans: "プラン",
	yearly: {
		name: "年額",
		billed: "毎年のお支払い",
		billed_after_trial: "以降は毎年お支払い",
		renewal: "ストアで解約するまで、年額{{price}}で自動更新されます。",
	},
	monthly: {
		name: "月額",
		billed: "毎月のお支払い",
		billed_after_trial: "以降は毎月お支払い",
		renewal: "ストアで解約するまで、月額{{price}}で自動更新されます。",
	},
	days_free_other: "{{count, number}}日間無料",
	start_trial: "無料体験を始める",
	subscribe: "登録する",
	restore: "購入を復元",
	no_store_title: "ストアに接続されていません",
	no_store_message:
		"このバージョンでは購入できません。利用権をお持ちの場合は「購入を復元」をタップしてください。",
};
