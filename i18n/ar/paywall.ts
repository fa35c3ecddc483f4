import type { Section } from "../translated";

export const paywall: Section<"paywall"> = {
	title: "كل ما تمسحه\nفي مكان واحد",
	benefits: {
		scan: "اعرف وجهة الرابط قبل فتحه",
		contact: "بطاقات العمل تصبح جهات اتصال",
		document: "الورق يصبح ملف PDF واضحًا",
		code: "صمّم رموز QR الخاصة بك",
	},
	plans: "الخطط",
	yearly: {
		name: "سنوي",
		billed: "يُدفع كل سنة",
		billed_after_trial: "ثم يُدفع كل سنة",
		renewal: "يتجدد بسعر {{price}} سنويًا حتى تلغيه من المتجر.",
	},
	monthly: {
		name: "شهري",
		billed: "يُدفع كل شهر",
		billed_after_trial: "ثم يُدفع كل شهر",
		renewal: "يتجدد بسعر {{price}} شهريًا حتى تلغيه من المتجر.",
	},
	days_free_zero: "بلا أيام مجانية",
	days_free_one: "يوم واحد مجانًا",
	days_free_two: "يومان مجانًا",
	days_free_few: "{{count, number}} أيام مجانًا",
	days_free_many: "{{count, number}} يومًا مجانًا",
	days_free_other: "{{count, number}} يوم مجانًا",
	start_trial: "ابدأ التجربة المجانية",
	subscribe: "اشترك",
	restore: "استعادة",
	no_store_title: "لا يوجد متجر متصل",
	no_store_message:
		"لا يمكن شراء اشتراك في هذا الإصدار. إن مُنحت حق الوصول فاضغط «استعادة».",
};
