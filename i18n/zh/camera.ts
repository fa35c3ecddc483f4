import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "扫描类型",
	modes: {
		code: "扫码",
		card: "名片",
		document: "文档",
	},
	torch: "手电筒",
	shutter: "拍照",
	from_photo: "相册",
	denied_title: "相机未开启",
	denied_message: "Quadrel 需要使用相机扫描。请在设置中允许，或从相册扫描。",
	failed_title: "相机未能启动",
	failed_message: "相机可能正被其他应用占用。您仍可从相册扫描。",
};
