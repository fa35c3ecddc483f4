import type { Section } from "../translated";

export const collections: Section<"collections"> = {
	add_to: "إضافة إلى مجموعة",
	add_items: "إضافة عناصر",
	remove_item: "إزالة من المجموعة",
	"new": "مجموعة جديدة",
	name: "اسم المجموعة",
	name_invalid: "استخدم من حرف واحد إلى {{max, number}} حرفًا.",
	items_zero: "لا عناصر",
	items_one: "عنصر واحد",
	items_two: "عنصران",
	items_few: "{{count, number}} عناصر",
	items_many: "{{count, number}} عنصرًا",
	items_other: "{{count, number}} عنصر",
	delete_title: "هل تريد حذف هذه المجموعة؟",
	delete_message: "ستبقى عناصرها في مكتبتك.",
	none_title: "لا توجد مجموعات بعد",
	none_message:
		"اجمع عمليات المسح وجهات الاتصال والمستندات والرموز حسب الرحلة أو العميل أو المشروع.",
	empty_title: "هذه المجموعة فارغة",
	empty_message: "أضف عمليات مسح أو جهات اتصال أو مستندات أو رموزًا من مكتبتك.",
};
