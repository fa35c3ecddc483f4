import { withoutFormatMarks } from "@/contract/typed-text";

// Any text can have a link, a Wi-Fi code or a labelled password in its middle.
const SECRET_TO_THE_END =
	/(?:WIFI:[A-Z]:|otpauth(?:-migration)?:|(?:\b(?:pass(?:word|wort|code|phrase|e)?|pwd?|pin|key|secret|token|kennwort|wachtwoord|contraseña|clave|senha|sandi|parola)|şifre|المرور|السر|पासवर्ड|パスワード|비밀번호|密码) ?[:=：]).*/i;
const LINK = /(https?:[/\\]*|:\/\/)([^\s/\\?#]*)\S*/gi;
const PARAMETERS = /[?#][^\s=?#]*=\S*/g;
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what is removed
const SPACING = /[\s\u0000-\u001f]+/g;

function hostOf(authority: string): string {
	const host = authority.slice(authority.lastIndexOf("@") + 1);
	// What is not a port is the start of a password that had a slash or a hash in it.
	return /:(?!\d{1,5}$)/.test(host) ? "" : host.split(":")[0];
}

/** One line of at most `length` UTF-16 units, without passwords, and with links cut down to their hosts. */
export function shareable(text: string, length: number): string {
	return withoutFormatMarks(text)
		.replace(SPACING, " ")
		.replace(LINK, (_link, start, authority) => start + hostOf(authority))
		.replace(PARAMETERS, "")
		.replace(SECRET_TO_THE_END, "…")
		.trim()
		.slice(0, length)
		.replace(/[\ud800-\udbff]$/, "");
}
