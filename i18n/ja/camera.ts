import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "スキャンの対象",
	modes: {
		code: "コード",
		card: "名刺",
		document: "書類",
	},
	torch: "ライト",
	shutter: "撮影",
	from_photo: "写真から",
	denied_title: "カメラがオフです",
	denied_message:
		"スキャンにはカメラが必要です。設定で許可するか、写真からスキャンしてください。",
	failed_title: "カメラを起動できません",
	failed_message:
		"ほかのアプリが使用中かもしれません。写真からはスキャンできます。",
};
