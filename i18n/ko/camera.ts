import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "스캔 대상",
	modes: {
		code: "코드",
		card: "명함",
		document: "문서",
	},
	torch: "손전등",
	shutter: "사진 촬영",
	from_photo: "사진에서",
	denied_title: "카메라가 꺼져 있습니다",
	denied_message:
		"스캔하려면 카메라가 필요합니다. 설정에서 허용하거나 사진에서 스캔하세요.",
	failed_title: "카메라를 시작하지 못했습니다",
	failed_message:
		"다른 앱이 사용 중일 수 있습니다. 사진에서는 스캔할 수 있습니다.",
};
