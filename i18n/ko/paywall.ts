import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "스캔한 모든 것을\n한곳에",
	benefits: {
		scan: "링크를 열기 전에 목적지 확인",
		contact: "명함을 연락처로",
		document: "종이를 깔끔한 PDF로",
		code: "나만의 QR 코드 디자인",
	},
	plans: "요금제",
	yearly: {
		name: "연간",
		billed: "매년 결제",
		billed_after_trial: "이후 매년 결제",
		renewal: "스토어에서 해지할 때까지 연 {{price}} 요금으로 갱신됩니다.",
	},
	monthly: {
		name: "월간",
		billed: "매월 결제",
		billed_after_trial: "이후 매월 결제",
		renewal: "스토어에서 해지할 때까지 월 {{price}} 요금으로 갱신됩니다.",
	},
	days_free_other: "{{count, number}}일 무료",
	start_trial: "무료 체험 시작",
	subscribe: "구독하기",
	restore: "구매 복원",
	no_store_title: "연결된 스토어가 없습니다",
	no_store_message:
		"이 버전에서는 구독을 구매할 수 없습니다. 이용 권한을 받았다면 구매 복원을 누르세요.",
};
