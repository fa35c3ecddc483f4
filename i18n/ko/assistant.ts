import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "보관함에 대해 물어보세요",
	empty_message: "기억나는 내용으로 연락처, 스캔, 문서, 코드를 찾아보세요.",
	examples: {
		trade: "은행에서 일하는 사람은 누구?",
		recent: "이번 주에 뭘 스캔했지?",
		count: "연락처가 몇 개야?",
	},
	question: "질문",
	placeholder: "질문 입력",
	send: "보내기",
	too_long: "너무 깁니다({{length, number}}/{{max, number}}자).",
	answering: "보관함을 살펴보는 중…",
	not_answered: "이 질문에 답하지 못했습니다.",
	deleted_item: "삭제된 항목",
	offline: "오프라인 상태입니다. 질문하려면 인터넷에 연결하세요.",
	clear: "대화 지우기",
	clear_title: "이 대화를 지울까요?",
	clear_message: "질문과 답변이 삭제됩니다. 보관함은 그대로 유지됩니다.",
};
