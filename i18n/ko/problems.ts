import type { Section } from "../translated";

export const problems: Section<"problems"> = {
	invalid_request: "서버가 요청을 받지 않았습니다. 확인 후 다시 시도하세요.",
	code_invalid: "코드가 틀렸거나 만료되었습니다.",
	sign_in_failed: "로그인하지 못했습니다. 다시 시도하세요.",
	method_unavailable: "지금은 이 로그인 방법을 사용할 수 없습니다.",
	proof_invalid: "스토어 영수증을 확인하지 못했습니다.",
	unauthorized: "다시 로그인하세요.",
	account_deleted: "삭제된 계정입니다.",
	subscription_required: "이용 중인 구독이 필요합니다.",
	not_found: "서버가 이 기능을 제공하지 않습니다.",
	too_large: "너무 커서 보낼 수 없습니다.",
	not_an_image: "읽을 수 있는 이미지 파일이 아닙니다.",
	rate_limited: "시도 횟수가 너무 많습니다. 잠시 후 다시 시도하세요.",
	internal: "서버에 문제가 발생했습니다. 다시 시도하세요.",
	ai_failed: "서버가 답을 찾지 못했습니다.",
	mail_failed: "이메일을 보내지 못했습니다. 주소를 확인하고 다시 시도하세요.",
	busy: "서버가 혼잡합니다. 잠시 후 다시 시도하세요.",
	store_unavailable: "지금은 스토어에 연결할 수 없습니다.",
	unavailable: "서버를 사용할 수 없습니다. 잠시 후 다시 시도하세요.",
	unreachable: "서버에 연결할 수 없습니다. 연결 상태를 확인하세요.",
	timeout: "시간이 너무 오래 걸렸습니다. 다시 시도하세요.",
	invalid_reply:
		"서버 응답을 이해할 수 없습니다. 이 Wi-Fi에 로그인 페이지가 있다면 먼저 로그인하세요.",
	storage_full:
		"휴대폰 저장 공간이 가득 찼습니다. 공간을 확보하고 다시 시도하세요.",
	archive_too_large:
		"보관함이 3.8GB를 넘어 zip 파일 하나에 담을 수 없습니다. 큰 문서를 공유하고 삭제한 뒤 다시 시도하세요.",
	document_full:
		"문서 하나에 최대 50페이지까지 담을 수 있습니다. 저장한 뒤 새 문서를 시작하세요.",
	library_closed: "이 계정은 더 이상 이 휴대폰에 열려 있지 않습니다.",
	purchase_failed: "구매가 완료되지 않았습니다.",
	nothing_to_restore: "이용 중인 구독이 없습니다.",
	unknown: "처리하지 못했습니다. 다시 시도하세요.",
};
