import { EMAIL_CODE_MINUTES as MINUTES } from "@/contract/auth";
import type { Language } from "@/contract/languages";
import { html } from "../pages/html";
import type { Mail } from "./mailer";

type Wording = { subject: string; lead: string; note: string };

// The translations are model-written.
const WORDING: Record<Language, Wording> = {
	en: {
		subject: "Your Quadrel sign-in code",
		lead: "Enter this code to sign in to Quadrel:",
		note: `It works once, within ${MINUTES} minutes. Don't share it. If you didn't ask for it, you can ignore this e-mail.`,
	},
	es: {
		subject: "Tu código de acceso a Quadrel",
		lead: "Introduce este código para iniciar sesión en Quadrel:",
		note: `Es de un solo uso y caduca en ${MINUTES} minutos. No lo compartas. Si no lo has solicitado, puedes ignorar este correo.`,
	},
	ar: {
		subject: "رمز تسجيل الدخول إلى Quadrel",
		lead: "أدخل هذا الرمز لتسجيل الدخول إلى Quadrel:",
		note: `الرمز صالح لمرة واحدة خلال ${MINUTES} دقائق. لا تشاركه مع أحد. إذا لم تطلبه، يمكنك تجاهل هذه الرسالة.`,
	},
	hi: {
		subject: "आपका Quadrel साइन-इन कोड",
		lead: "Quadrel में साइन इन करने के लिए यह कोड डालें:",
		note: `यह कोड ${MINUTES} मिनट तक, सिर्फ़ एक बार काम करेगा। इसे किसी से शेयर न करें। अगर आपने यह कोड नहीं माँगा था, तो इस ईमेल को अनदेखा करें।`,
	},
	de: {
		subject: "Dein Anmeldecode für Quadrel",
		lead: "Gib diesen Code ein, um dich bei Quadrel anzumelden:",
		note: `Er gilt einmal und läuft nach ${MINUTES} Minuten ab. Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
	},
	fr: {
		subject: "Votre code de connexion Quadrel",
		lead: "Saisissez ce code pour vous connecter à Quadrel\u00a0:",
		note: `Il est à usage unique et expire dans ${MINUTES} minutes. Ne le partagez pas. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.`,
	},
	it: {
		subject: "Il tuo codice di accesso a Quadrel",
		lead: "Inserisci questo codice per accedere a Quadrel:",
		note: `Vale una sola volta e scade tra ${MINUTES} minuti. Non condividerlo. Se non l’hai richiesto, puoi ignorare questa e-mail.`,
	},
	pt: {
		subject: "Seu código de acesso ao Quadrel",
		lead: "Digite este código para entrar no Quadrel:",
		note: `Ele vale uma única vez e expira em ${MINUTES} minutos. Não o compartilhe. Se você não o pediu, pode ignorar este e-mail.`,
	},
	nl: {
		subject: "Je inlogcode voor Quadrel",
		lead: "Voer deze code in om in te loggen bij Quadrel:",
		note: `De code werkt één keer en verloopt na ${MINUTES} minuten. Deel hem met niemand. Heb je er niet om gevraagd, dan kun je deze e-mail negeren.`,
	},
	tr: {
		subject: "Quadrel giriş kodunuz",
		lead: "Quadrel’e giriş yapmak için bu kodu girin:",
		note: `Kod tek kullanımlıktır ve ${MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.`,
	},
	id: {
		subject: "Kode masuk Quadrel Anda",
		lead: "Masukkan kode ini untuk masuk ke Quadrel:",
		note: `Kode ini hanya dapat dipakai sekali dalam ${MINUTES} menit. Jangan bagikan kepada siapa pun. Jika Anda tidak memintanya, abaikan email ini.`,
	},
	ja: {
		subject: "Quadrelのサインインコード",
		lead: "Quadrelにサインインするには、次のコードを入力してください。",
		note: `このコードは${MINUTES}分間、一度だけ使用できます。他の人には教えないでください。お心当たりがない場合は、このメールを無視してください。`,
	},
	ko: {
		subject: "Quadrel 로그인 코드",
		lead: "Quadrel에 로그인하려면 다음 코드를 입력하세요.",
		note: `이 코드는 ${MINUTES}분 동안 한 번만 사용할 수 있습니다. 다른 사람과 공유하지 마세요. 요청하지 않으셨다면 이 이메일을 무시하셔도 됩니다.`,
	},
	zh: {
		subject: "您的 Quadrel 登录验证码",
		lead: "请输入以下验证码以登录 Quadrel：",
		note: `验证码在 ${MINUTES} 分钟内有效，且只能使用一次。请勿告诉他人。如果这不是您本人的操作，请忽略此邮件。`,
	},
};

export function signInMail(code: string, language: Language): Mail {
	const { subject, lead, note } = WORDING[language];
	return {
		subject,
		text: `${lead}\n\n${code}\n\n${note}\n`,
		html: html`<div lang="${language}" dir="${language === "ar" ? "rtl" : "ltr"}" style="font:16px/1.6 system-ui,sans-serif">
			<p>${lead}</p>
			<p style="font-size:32px;font-weight:700;letter-spacing:4px">${code}</p>
			<p>${note}</p>
		</div>`.markup,
	};
}
