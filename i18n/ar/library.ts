import type { Section } from "../translated";

export const library: Section<"library"> = {
	search: "بحث",
	clear_search: "محو البحث",
	segments: {
		scan: "السجل",
		contact: "جهات الاتصال",
		document: "المستندات",
		code: "الرموز",
		collection: "المجموعات",
	},
	today: "اليوم",
	yesterday: "أمس",
	filters: "عوامل التصفية",
	type: "النوع",
	all_types: "الكل",
	date: "التاريخ",
	periods: {
		any: "أي وقت",
		today: "اليوم",
		week: "آخر 7 أيام",
		month: "آخر 30 يومًا",
		year: "آخر 12 شهرًا",
	},
	favourites_only: "المفضلة فقط",
	no_matches_title: "لا توجد نتائج",
	no_matches_message: "جرّب كلمات أقل أو عوامل تصفية أخرى.",
	show_everything: "عرض الكل",
	empty: {
		scan: {
			title: "لا توجد عمليات مسح بعد",
			message: "يُحفظ هنا كل رمز تمسحه.",
			action: "امسح رمزًا",
		},
		contact: {
			title: "لا توجد جهات اتصال بعد",
			message: "صوّر بطاقة عمل لتصبح جهة اتصال.",
			action: "امسح بطاقة",
		},
		document: {
			title: "لا توجد مستندات بعد",
			message: "حوّل الورق إلى ملف PDF واضح.",
			action: "امسح مستندًا",
		},
		code: {
			title: "لا توجد رموز بعد",
			message: "صمّم رمز QR لرابط أو لشبكتك أو لبطاقة اتصالك.",
			action: "أنشئ رمزًا",
		},
	},
};
