import type { Section } from "@/i18n/translated";

export const scan: Section<"scan"> = {
	hint: "وجّه الكاميرا نحو رمز QR أو باركود",
	zoom: "التكبير",
	batch: "المسح المتتابع",
	batch_hint: "امسح رمزًا تلو الآخر",
	saved_zero: "لم يُحفظ أي رمز في السجل",
	saved_one: "حُفظ رمز واحد في السجل",
	saved_two: "حُفظ رمزان في السجل",
	saved_few: "حُفظت {{count, number}} رموز في السجل",
	saved_many: "حُفظ {{count, number}} رمزًا في السجل",
	saved_other: "حُفظ {{count, number}} رمز في السجل",
	reading: "جارٍ البحث عن رموز…",
	found_zero: "لا رموز في هذه الصورة",
	found_one: "رمز واحد في هذه الصورة",
	found_two: "رمزان في هذه الصورة",
	found_few: "{{count, number}} رموز في هذه الصورة",
	found_many: "{{count, number}} رمزًا في هذه الصورة",
	found_other: "{{count, number}} رمز في هذه الصورة",
	save_all: "حفظ الكل في السجل",
	another_photo: "اختيار صورة أخرى",
	problems: {
		"no-code": {
			title: "لم يُعثر على رمز",
			message: "جرّب صورة أوضح أو أقرب يظهر فيها الرمز كاملًا.",
		},
		"not-a-picture": {
			title: "تعذّر فتح هذا الملف",
			message: "الملف تالف أو ليس صورة.",
		},
		"too-large": {
			title: "هذه الصورة كبيرة جدًا",
			message:
				"الحد الأقصى {{megabytes, number}} ميغابايت و{{megapixels, number}} ميغابكسل. قُصّ الصورة حول الرمز وأعد المحاولة.",
		},
		failed: {
			title: "تعذّرت قراءة هذه الصورة",
			message: "قد لا تكفي ذاكرة الهاتف. قُصّ الصورة حول الرمز وأعد المحاولة.",
		},
	},
};
