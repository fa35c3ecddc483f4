import type { Section } from "../translated";

export const scan: Section<"scan"> = {
	hint: "QR 코드나 바코드를 비추세요",
	zoom: "확대/축소",
	batch: "연속 스캔",
	batch_hint: "코드를 연달아 스캔하세요",
	saved_other: "코드 {{count, number}}개를 기록에 저장했습니다",
	reading: "코드 찾는 중…",
	found_other: "사진 속 코드 {{count, number}}개",
	save_all: "모두 기록에 저장",
	another_photo: "다른 사진 선택",
	problems: {
		"no-code": {
			title: "코드를 찾지 못했습니다",
			message:
				"코드 전체가 보이도록 더 선명하거나 가까이 찍은 사진을 사용하세요.",
		},
		"not-a-picture": {
			title: "파일을 열 수 없습니다",
			message: "손상되었거나 이미지가 아닙니다.",
		},
		"too-large": {
			title: "사진이 너무 큽니다",
			message:
				"최대 {{megabytes, number}}MB, {{megapixels, number}}메가픽셀입니다. 코드 주변만 잘라 다시 시도하세요.",
		},
		failed: {
			title: "사진을 읽지 못했습니다",
			message: "메모리가 부족할 수 있습니다. 코드 주변만 잘라 다시 시도하세요.",
		},
	},
};
