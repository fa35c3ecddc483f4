import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "언어를 선택하세요",
	tagline: "코드, 명함, 종이 문서.\n먼저 확인하고 내 휴대폰에 보관하세요.",
	with_apple: "Apple로 계속하기",
	with_google: "Google로 계속하기",
	with_email: "이메일로 계속하기",
	email_intro:
		"로그인 코드를 이메일로 보내 드립니다. 비밀번호는 필요 없습니다.",
	email_label: "이메일 주소",
	email_invalid: "name@example.com 형식의 주소를 입력하세요.",
	send_code: "코드 보내기",
	code_title: "이메일을 확인하세요",
	code_intro: "{{email}} 주소로 6자리 코드를 보냈습니다. 10분 동안 유효합니다.",
	code_label: "로그인 코드",
	code_incomplete: "이메일에 있는 6자리 숫자를 입력하세요.",
	sign_in: "로그인",
	resend_code: "새 코드 보내기",
	code_resent: "새 코드를 보냈습니다.",
	terms: "이용약관",
	privacy: "개인정보 처리방침",
	notices: {
		session_ended:
			"로그아웃되었습니다. 다시 로그인하세요. 보관함은 이 휴대폰에 남아 있습니다.",
		account_deleted:
			"계정과 데이터가 삭제되었습니다. 구독은 스토어에서 따로 해지해야 합니다.",
		library_erased: "삭제된 계정의 보관함을 이 휴대폰에서 지웠습니다.",
	},
};
