import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "حذف الحساب",
	intro: "سيؤدي هذا إلى حذف الحساب أدناه وكل ما يحفظه على هذا الهاتف نهائيًا.",
	apple_account: "حسابك عبر Apple",
	google_account: "حسابك عبر Google",
	subscription_title: "لن يُلغى اشتراكك",
	subscription_message: "ألغِه من المتجر وإلا فسيستمر في التجدد.",
	what_stays:
		"تبقى جهات الاتصال المحفوظة في دفتر العناوين والصور المحفوظة في «الصور» في مكانها.",
	export_first: "تصدير كل شيء أولًا",
	confirm_title: "هل تريد حذف حسابك نهائيًا؟",
	confirm_message:
		"هذا الهاتف يحمل النسخة الوحيدة من مكتبتك. لا يمكن التراجع عن ذلك.",
	confirm: "حذف نهائي",
	deleting: "جارٍ الحذف…",
	failed_title: "لم يُحذف شيء من هذا الهاتف",
	unfinished_title: "حُذف حسابك لكن بياناته لم تُمحَ من الهاتف بعد",
	left_behind: {
		title: "تم حذف هذا الحساب",
		intro:
			"حُذف من جهاز آخر أو عبر الويب. المكتبة على هذا الهاتف نسخة منفصلة ووحيدة. صدّرها أو امحُها.",
		erase: "محو من هذا الهاتف",
		confirm_title: "هل تريد محو هذه المكتبة نهائيًا؟",
		confirm: "محو نهائي",
	},
};
