import type { Section } from "../translated";

export const signIn: Section<"sign_in"> = {
	choose_language: "اختر لغتك",
	tagline: "رموز وبطاقات وأوراق.\nاطّلع عليها أولًا واحتفظ بها في هاتفك.",
	with_apple: "المتابعة باستخدام Apple",
	with_google: "المتابعة باستخدام Google",
	with_email: "المتابعة بالبريد الإلكتروني",
	email_intro: "سنرسل إلى بريدك رمزًا لتسجيل الدخول، دون كلمة مرور.",
	email_label: "عنوان البريد الإلكتروني",
	email_invalid: "أدخل عنوانًا مثل name@example.com.",
	send_code: "إرسال الرمز",
	code_title: "تحقق من بريدك",
	code_intro: "أرسلنا رمزًا من ستة أرقام إلى {{email}}. وهو صالح لعشر دقائق.",
	code_label: "رمز تسجيل الدخول",
	code_incomplete: "أدخل الأرقام الستة الواردة في الرسالة.",
	sign_in: "تسجيل الدخول",
	resend_code: "إرسال رمز جديد",
	code_resent: "الرمز الجديد في طريقه إليك.",
	terms: "الشروط",
	privacy: "الخصوصية",
	notices: {
		session_ended:
			"تم تسجيل خروجك. سجّل الدخول مجددًا، فمكتبتك لا تزال على هذا الهاتف.",
		account_deleted:
			"تم حذف حسابك وبياناته. يجب إلغاء الاشتراك بشكل منفصل من المتجر.",
		library_erased: "تم محو مكتبة الحساب المحذوف من هذا الهاتف.",
	},
};
