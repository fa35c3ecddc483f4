import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "설정",
	language: "언어",
	manage_subscription: "구독 관리",
	trial_until: "{{date}}까지 무료 체험",
	active_until: "{{date}}까지 이용 가능",
	consent: "명함 읽기 및 어시스턴트",
	consent_on: "명함 사진, 질문, 항목 요약이 Quadrel 서버로 전송될 수 있습니다.",
	consent_off: "보관함의 내용은 전송되지 않습니다.",
	consent_title: "Quadrel 서버로 보낼까요?",
	consent_message:
		"명함을 읽을 때는 위치 정보를 뺀 사진을 보냅니다. 질문에 답할 때는 질문과 최근 항목의 짧은 요약을 비밀번호 없이 보냅니다. 서버는 아무것도 보관하지 않습니다. 설정에서 끌 수 있습니다.",
	consent_allow: "허용",
	not_a_backup_title: "계정은 백업이 아닙니다",
	not_a_backup_message:
		"보관함은 서버가 아닌 이 휴대폰에 저장됩니다. 사본을 남기려면 내보내세요.",
	export_all: "모두 내보내기",
	exporting: "보관함을 묶는 중…",
	sign_out: "로그아웃",
};
