import type { Section } from "../translated";

export const deletion: Section<"deletion"> = {
	title: "Hesabı sil",
	intro:
		"Aşağıdaki hesap ve bu telefonda sakladığı her şey kalıcı olarak silinir.",
	apple_account: "Apple ile girişiniz",
	google_account: "Google ile girişiniz",
	subscription_title: "Aboneliğiniz iptal edilmez",
	subscription_message: "Mağazadan iptal edin, yoksa yenilenmeye devam eder.",
	what_stays:
		"Rehbere kaydedilen kişiler ve Fotoğraflar’a kaydedilen resimler orada kalır.",
	export_first: "Önce tümünü dışa aktar",
	confirm_title: "Hesabınız kalıcı olarak silinsin mi?",
	confirm_message:
		"Kitaplığınızın tek kopyası bu telefonda. Bu işlem geri alınamaz.",
	confirm: "Kalıcı olarak sil",
	deleting: "Siliniyor…",
	failed_title: "Bu telefondan hiçbir şey silinmedi",
	unfinished_title: "Hesabınız silindi ama verileri hâlâ bu telefonda",
	left_behind: {
		title: "Bu hesap silindi",
		intro:
			"Hesap başka bir cihazda veya web’de silindi. Kitaplığın tek kopyası bu telefonda. Dışa aktarın veya silin.",
		erase: "Bu telefondan sil",
		confirm_title: "Bu kitaplık kalıcı olarak silinsin mi?",
		confirm: "Kalıcı olarak sil",
	},
};
