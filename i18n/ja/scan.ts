import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "QRコードかバーコードを映してください",
	zoom: "ズーム",
	batch: "連続スキャン",
	batch_hint: "コードを続けてスキャン",
	saved_other: "{{count, number}}件のコードを履歴に保存しました",
	reading: "コードを検索中…",
	found_other: "この写真に{{count, number}}件のコード",
	save_all: "すべて履歴に保存",
	another_photo: "別の写真を選ぶ",
	problems: {
		"no-code": {
			title: "コードが見つかりません",
			message:
				"コード全体が写った、より鮮明な写真か近くで撮った写真をお試しください。",
		},
		"not-a-picture": {
			title: "ファイルを開けません",
			message: "破損しているか、画像ではありません。",
		},
		"too-large": {
			title: "写真が大きすぎます",
			message:
				"上限は{{megabytes, number}} MB、{{megapixels, number}}メガピクセルです。コードの周りを切り抜いて再試行してください。",
		},
		failed: {
			title: "写真を読み込めません",
			message:
				"メモリが不足しているかもしれません。コードの周りを切り抜いて再試行してください。",
		},
	},
};
