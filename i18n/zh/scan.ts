import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "请对准二维码或条形码",
	zoom: "缩放",
	batch: "连续扫码",
	batch_hint: "逐个连续扫码",
	saved_other: "已将 {{count, number}} 个码保存到历史",
	reading: "正在识别…",
	found_other: "此照片中有 {{count, number}} 个码",
	save_all: "全部保存到历史",
	another_photo: "选择其他照片",
	problems: {
		"no-code": {
			title: "未找到二维码或条形码",
			message: "请换一张更清晰或更近、且包含完整码图的照片。",
		},
		"not-a-picture": {
			title: "无法打开此文件",
			message: "文件已损坏或不是图片。",
		},
		"too-large": {
			title: "照片过大",
			message:
				"上限为 {{megabytes, number}} MB、{{megapixels, number}} 百万像素。请裁剪到码的周围后重试。",
		},
		failed: {
			title: "无法读取此照片",
			message: "手机内存可能不足。请裁剪到码的周围后重试。",
		},
	},
};
