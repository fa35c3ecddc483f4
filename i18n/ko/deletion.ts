import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "계정 삭제",
	intro: "아래 계정과 이 휴대폰에 보관된 계정의 모든 데이터가 영구 삭제됩니다.",
	apple_account: "내 Apple 로그인",
	google_account: "내 Google 로그인",
	subscription_title: "구독은 해지되지 않습니다",
	subscription_message: "스토어에서 해지하지 않으면 계속 갱신됩니다.",
	what_stays:
		"휴대폰에 저장한 연락처와 사진 앱에 저장한 이미지는 그대로 남습니다.",
	export_first: "먼저 모두 내보내기",
	confirm_title: "계정을 영구 삭제할까요?",
	confirm_message:
		"보관함은 이 휴대폰에만 있습니다. 삭제하면 되돌릴 수 없습니다.",
	confirm: "영구 삭제",
	deleting: "삭제 중…",
	failed_title: "이 휴대폰에서는 아무것도 삭제되지 않았습니다",
	unfinished_title: "계정은 삭제되었지만 휴대폰에 데이터가 남아 있습니다",
	left_behind: {
		title: "삭제된 계정입니다",
		intro:
			"다른 기기나 웹에서 삭제되었습니다. 보관함은 이 휴대폰에만 남아 있습니다. 내보내거나 지우세요.",
		erase: "이 휴대폰에서 지우기",
		confirm_title: "보관함을 영구적으로 지울까요?",
		confirm: "영구적으로 지우기",
	},
};
