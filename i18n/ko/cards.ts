import type { Section } from "../translated";

export const cards: Section<"cards"> = {
	hint: "명함을 틀에 맞추세요",
	review: "명함 확인",
	photo: "명함 사진",
	reading: "명함을 읽는 중… 화면을 나가도 자동으로 채워집니다.",
	offline: "오프라인 상태입니다. 명함은 저장되었으며 다시 연결되면 읽습니다.",
	failed: "명함을 읽지 못했습니다. 다시 시도하거나 직접 입력하세요.",
	not_sent:
		"이 명함은 휴대폰 밖으로 전송되지 않았습니다. 직접 입력하거나 명함 읽기를 누르세요.",
	read: "명함 읽기",
	unread: "읽지 않은 명함",
	waiting: "읽기 대기 중",
	needs_details: "정보 입력 필요",
};
