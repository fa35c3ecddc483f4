import type { Section } from "../translated";

export const settings: Section<"settings"> = {
	title: "الإعدادات",
	language: "اللغة",
	manage_subscription: "إدارة الاشتراك",
	trial_until: "تجربة مجانية حتى {{date}}",
	active_until: "سارٍ حتى {{date}}",
	consent: "قراءة البطاقات والمساعد",
	consent_on:
		"يمكن إرسال صور البطاقات والأسئلة وملخصات العناصر إلى خادم Quadrel.",
	consent_off: "لا يُرسل أي شيء من مكتبتك.",
	consent_title: "هل تسمح بالإرسال إلى خادم Quadrel؟",
	consent_message:
		"لقراءة بطاقة تُرسل صورتها دون موقعها. وللإجابة عن سؤال يُرسل السؤال وملخصات قصيرة لأحدث عناصرك دون كلمات المرور. لا يحتفظ الخادم بشيء منها. يمكنك إيقاف ذلك من الإعدادات.",
	consent_allow: "سماح",
	not_a_backup_title: "حسابك ليس نسخة احتياطية",
	not_a_backup_message:
		"تُحفظ مكتبتك على هذا الهاتف لا على خادمنا. صدّرها للاحتفاظ بنسخة.",
	export_all: "تصدير الكل",
	exporting: "جارٍ تجهيز مكتبتك…",
	sign_out: "تسجيل الخروج",
};
