import type { Section } from "../translated";

export const camera: Section<"camera"> = {
	mode: "ما تريد مسحه",
	modes: {
		code: "رمز",
		card: "بطاقة",
		document: "مستند",
	},
	torch: "المصباح",
	shutter: "التقاط صورة",
	from_photo: "من صورة",
	denied_title: "الكاميرا متوقفة",
	denied_message:
		"يحتاج Quadrel إلى الكاميرا للمسح. اسمح بها من الإعدادات أو امسح من صورة.",
	failed_title: "تعذّر تشغيل الكاميرا",
	failed_message: "ربما يستخدمها تطبيق آخر. لا يزال بإمكانك المسح من صورة.",
};
