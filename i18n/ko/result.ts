import type { Section } from "../translated";

export const result: Section<"result"> = {
	title: "스캔 결과",
	qr_code: "QR 코드",
	saved: "기록에 저장됨",
	favourite: "즐겨찾기",
	opens: "열리는 곳",
	full_content: "전체 내용",
	show: "보기",
	hide: "숨기기",
	yes: "예",
	no_security: "없음",
	copy_password: "비밀번호 복사",
	copy_iban: "IBAN 복사",
	deleted: "스캔을 삭제했습니다",
	open: {
		link: "열기",
		app: "다른 앱에서 열기…",
		email: "이메일 쓰기",
		call: "전화 걸기",
		sms: "메시지 쓰기",
		map: "지도에서 보기",
	},
	open_anyway: "그래도 열기…",
	confirm_danger: "그래도 열기",
	ask_site: "{{site}} 사이트를 열까요?",
	ask_app: "다른 앱에서 열까요?",
	no_app: "이 휴대폰의 앱으로 열지 못했습니다.",
	levels: {
		caution: "주의",
		danger: "위험",
	},
	subtypes: {
		app: "앱 링크",
		mecard: "연락처 카드",
		matmsg: "이메일",
		sms: "문자 메시지",
		geo: "위치",
		otpauth: "2단계 인증 키",
		gs1: "상품 정보",
		event: "캘린더 일정",
		epc: "계좌 이체",
		upi: "UPI 결제",
		pix: "Pix 결제",
	},
	details: {
		network: "네트워크",
		password: "비밀번호",
		security: "보안",
		hidden: "숨겨진 네트워크",
		identity: "사용자 이름",
		name: "이름",
		company: "회사",
		title: "직함",
		phone: "전화",
		fax: "팩스",
		email: "이메일",
		address: "주소",
		website: "웹사이트",
		note: "메모",
		to: "받는 사람",
		cc: "참조",
		bcc: "숨은 참조",
		subject: "제목",
		message: "메시지",
		number: "번호",
		extension: "내선",
		tones: "연결 후 입력되는 번호",
		code: "상품 코드",
		upc_a: "UPC-A 형식",
		gtin: "상품 번호(GTIN)",
		sscc: "배송 번호(SSCC)",
		batch: "로트",
		serial: "일련번호",
		made: "제조일",
		packed: "포장일",
		best_before: "품질 유지 기한",
		expires: "유효 기한",
		count: "수량",
		gs1_other: "기타 GS1 항목",
		place: "장소",
		coordinates: "좌표",
		event: "일정",
		starts: "시작",
		ends: "종료",
		time_zone: "시간대",
		service: "서비스",
		account: "계정",
		secret: "비밀 키",
		payee: "수취인",
		iban: "IBAN",
		amount: "금액",
	},
	reasons: {
		"not-https": {
			title: "암호화되지 않음",
			message:
				"이 링크는 https를 사용하지 않습니다. 비밀번호나 카드 정보를 입력하지 마세요.",
		},
		international: {
			title: "다국어 문자",
			message:
				"이름은 {{subject}}입니다. 서로 비슷해 보이는 글자가 있으니 원하는 사이트가 맞는지 확인하세요.",
		},
		"near-name": {
			title: "‘{{subject}}’ 이름과 비슷함",
			message: "잘 알려진 이름과 철자가 거의 같습니다. 한 글자씩 확인하세요.",
		},
		"ip-host": {
			title: "이름 대신 숫자",
			message: "숫자로 된 주소로 연결되어 운영자를 알 수 없습니다.",
		},
		port: {
			title: "일반적이지 않은 연결",
			message:
				"이 링크는 일반 사이트가 잘 쓰지 않는 옆문인 {{subject}}번 포트를 사용합니다.",
		},
		shortener: {
			title: "단축 링크",
			message:
				"여기서는 보이지 않는 사이트로 이동합니다. 열린 뒤 주소를 확인하세요.",
		},
		"carries-link": {
			title: "다른 곳으로 이동할 수 있음",
			message:
				"이 링크에는 {{subject}} 주소로 가는 또 다른 링크가 들어 있습니다.",
		},
		"host-rewritten": {
			title: "일반적이지 않은 표기",
			message:
				"사이트 이름이 특수 문자로 적혀 있습니다. 실제로 열리는 곳은 큰 글씨로 표시됩니다.",
		},
		"app-scheme": {
			title: "다른 앱이 열립니다",
			message:
				"‘{{subject}}’ 링크를 처리하는 앱으로 넘어갑니다. 그 앱이 무엇을 할지는 Quadrel이 알 수 없습니다.",
		},
		"open-wifi": {
			title: "보호되지 않은 네트워크",
			message: "이 네트워크로 보내는 내용을 주변 사람이 볼 수도 있습니다.",
		},
		"extra-recipients": {
			title: "다른 사람도 받습니다",
			message: "이 이메일은 {{subject}} 주소로도 전송됩니다.",
		},
		lookalike: {
			title: "흉내 낸 이름",
			message:
				"비슷하게 생긴 글자를 써서 믿을 만한 사이트인 척하는 속임수입니다.",
		},
		userinfo: {
			title: "{{subject}} 사이트가 아닙니다",
			message: "@ 앞의 글자가 링크의 실제 목적지를 숨기고 있습니다.",
		},
		"userinfo-unnamed": {
			title: "오해를 부르는 주소",
			message: "@ 앞의 글자가 링크의 실제 목적지를 숨기고 있습니다.",
		},
		"known-name-as-subdomain": {
			title: "{{subject}} 사이트가 아닙니다",
			message:
				"다른 사이트 앞에 유명한 이름을 붙였습니다. 운영자는 이름의 끝부분으로만 알 수 있습니다.",
		},
		"ip-disguised": {
			title: "위장된 주소",
			message: "숫자 주소를 사람이 읽을 수 없는 형태로 적어 숨긴 링크입니다.",
		},
		"hidden-chars": {
			title: "숨겨진 문자",
			message:
				"보이지 않는 문자는 주소를 다르게 보이게 할 수 있습니다. Quadrel은 이를 ‹ › 안에 표시합니다.",
		},
		backslash: {
			title: "혼동되는 주소",
			message: "역슬래시 때문에 앱마다 서로 다른 사이트가 열릴 수 있습니다.",
		},
		"app-download": {
			title: "소프트웨어 설치",
			message:
				"스토어 밖에서 앱이나 설정 프로파일을 내려받는 링크입니다. 휴대폰의 제어권을 빼앗길 수 있습니다.",
		},
		"unsafe-scheme": {
			title: "Quadrel은 이 링크를 열지 않습니다",
			message:
				"‘{{subject}}’ 링크는 명령을 실행하거나 앱을 설치하거나 휴대폰의 파일에 접근할 수 있습니다.",
		},
		malformed: {
			title: "잘못된 주소",
			message:
				"올바르게 적히지 않아 어디로 연결될지 알 수 없습니다. Quadrel은 이 주소를 열지 않습니다.",
		},
		"dial-code": {
			title: "전화번호가 아닌 명령",
			message:
				"* 또는 # 기호가 있는 번호는 전화를 착신 전환하거나 설정을 바꿀 수 있습니다. Quadrel은 이 번호로 걸지 않습니다.",
		},
	},
};
