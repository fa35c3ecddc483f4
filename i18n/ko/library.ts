import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "검색",
	clear_search: "검색어 지우기",
	segments: {
		scan: "기록",
		contact: "연락처",
		document: "문서",
		code: "코드",
		collection: "컬렉션",
	},
	today: "오늘",
	yesterday: "어제",
	filters: "필터",
	type: "유형",
	all_types: "전체",
	date: "날짜",
	periods: {
		any: "전체 기간",
		today: "오늘",
		week: "최근 7일",
		month: "최근 30일",
		year: "최근 12개월",
	},
	favourites_only: "즐겨찾기만",
	no_matches_title: "결과가 없습니다",
	no_matches_message: "검색어를 줄이거나 필터를 바꿔 보세요.",
	show_everything: "모두 보기",
	empty: {
		scan: {
			title: "아직 스캔이 없습니다",
			message: "스캔한 코드는 모두 여기에 보관됩니다.",
			action: "코드 스캔",
		},
		contact: {
			title: "아직 연락처가 없습니다",
			message: "명함을 찍으면 연락처가 됩니다.",
			action: "명함 스캔",
		},
		document: {
			title: "아직 문서가 없습니다",
			message: "종이를 깔끔한 PDF로 만들어 보세요.",
			action: "문서 스캔",
		},
		code: {
			title: "아직 코드가 없습니다",
			message: "링크, Wi-Fi, 내 연락처를 담은 QR 코드를 디자인하세요.",
			action: "코드 만들기",
		},
	},
};
