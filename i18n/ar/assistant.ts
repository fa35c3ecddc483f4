import type { Section } from "../translated";

export const assistant: Section<"assistant"> = {
	empty_title: "اسأل عن مكتبتك",
	empty_message:
		"اعثر على جهة اتصال أو عملية مسح أو مستند أو رمز بما تتذكره عنه.",
	examples: {
		trade: "من يعمل في بنك؟",
		recent: "ماذا مسحت هذا الأسبوع؟",
		count: "كم جهة اتصال لدي؟",
	},
	question: "سؤالك",
	placeholder: "اطرح سؤالًا",
	send: "إرسال",
	too_long: "السؤال طويل جدًا: {{length, number}} من {{max, number}} حرف.",
	answering: "جارٍ البحث في مكتبتك…",
	not_answered: "لم تتم الإجابة عن هذا السؤال.",
	deleted_item: "عنصر محذوف",
	offline: "أنت غير متصل. اتصل بالإنترنت لإرسال سؤال.",
	clear: "حذف المحادثة",
	clear_title: "هل تريد حذف هذه المحادثة؟",
	clear_message: "ستُحذف الأسئلة والإجابات، وتبقى مكتبتك كما هي.",
};
