import { withoutFormatMarks } from "@/contract/typed-text";

// Any text can have a link, a Wi-Fi code or a labelled password in its middle.
const SECRET_TO_THE_END =
	/(?:WIFI:[A-Z]:|otpauth(?:-migration)?:|(?:\b(?:pass(?:word|wort|code|phrase|e)?|pwd?|pin|key|secret|token|kennwort|wachtwoord|contraseña|clave|senha|sandi|parola)|şifre|المرور|السر|पासवर्ड|パスワード|비밀번호|密码) ?[:=：]).*/i;
const CREDENTIALS = /(:\/\/|https?:)[^\s?#]*@/gi;
const LINK_QUERY = /((?::\/\/|\.[a-z]{2,}\/)[^\s?#]*)[?#]\S*/gi;
const PARAMETERS = /[?#][^\s=?#]*=\S*/g;
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what is removed
const SPACING = /[\s\u0000-\u001f]+/g;

/** One line of at most `length` UTF-16 units, without passwords or links' credentials and queries. */
export function shareable(text: string, length: number): string {
	return withoutFormatMarks(text)
		.replace(SPACING, " ")
		.replace(CREDENTIALS, "$1")
		.replace(LINK_QUERY, "$1")
		.replace(PARAMETERS, "")
		.replace(SECRET_TO_THE_END, "…")
		.trim()
		.slice(0, length)
		.replace(/[\ud800-\udbff]$/, "");
}
