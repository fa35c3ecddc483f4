import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "컬렉션에 추가",
	add_items: "항목 추가",
	remove_item: "컬렉션에서 제거",
	"new": "새 컬렉션",
	name: "컬렉션 이름",
	name_invalid: "1~{{max, number}}자로 입력하세요.",
	items_other: "항목 {{count, number}}개",
	delete_title: "이 컬렉션을 삭제할까요?",
	delete_message: "항목은 보관함에 남습니다.",
	none_title: "아직 컬렉션이 없습니다",
	none_message:
		"스캔, 연락처, 문서, 코드를 여행, 고객, 프로젝트별로 묶어 보세요.",
	empty_title: "컬렉션이 비어 있습니다",
	empty_message: "보관함에서 스캔, 연락처, 문서, 코드를 추가하세요.",
};
