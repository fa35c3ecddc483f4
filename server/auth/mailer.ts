import { createTransport } from "nodemailer";
import { isLoopback, withoutBrackets } from "../http/addresses";
import type { Settings } from "../settings";

export type Mail = { subject: string; text: string; html: string };
export type Mailer = { send(to: string, mail: Mail): Promise<void> };

type SmtpConnection = {
	host: string;
	port: number;
	secure: boolean;
	requireTLS: boolean;
	ignoreTLS: boolean;
	auth?: { user: string; pass: string };
};

const TIMEOUT_MS = 8000;

/** Read here because nodemailer would let the URL's query turn TLS off. */
export function smtpConnection(smtpUrl: string): SmtpConnection {
	const url = new URL(smtpUrl);
	const secure = url.protocol === "smtps:";
	const local = isLoopback(url.hostname);
	return {
		host: withoutBrackets(url.hostname),
		port: Number(url.port) || (secure ? 465 : 587),
		secure,
		requireTLS: !local,
		ignoreTLS: local,
		auth: url.username
			? {
					user: decodeURIComponent(url.username),
					pass: decodeURIComponent(url.password),
				}
			: undefined,
	};
}

export function createMailer({
	SMTP_URL,
	MAIL_FROM,
}: Settings): Mailer | undefined {
	if (!SMTP_URL) return undefined;
	const transport = createTransport({
		...smtpConnection(SMTP_URL),
		dnsTimeout: TIMEOUT_MS,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});
	return {
		async send(to, mail) {
			await transport.sendMail({ ...mail, from: MAIL_FROM, to });
		},
	};
}
