import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

const KEPT_MAILS = 500;

export type CaughtMail = {
	to: string;
	subject: string;
	text: string;
	receivedAt: string;
};

export type MailCatcher = {
	port: number;
	/** Newest first. */
	inbox: CaughtMail[];
	close(): Promise<void>;
};

export async function startMailCatcher(port: number): Promise<MailCatcher> {
	const inbox: CaughtMail[] = [];
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, { envelope }, done) {
			buffer(stream)
				.then((raw) => PostalMime.parse(raw))
				.then(({ subject = "", text = "" }) => {
					const receivedAt = new Date().toISOString();
					inbox.unshift(
						...envelope.rcptTo.map(({ address }) => ({
							to: address,
							subject,
							text,
							receivedAt,
						})),
					);
					inbox.splice(KEPT_MAILS);
					done();
				}, done);
		},
	});
	await new Promise<void>((resolve, reject) => {
		smtp.on("error", reject).listen(port, "127.0.0.1", resolve);
	});
	return {
		port: (smtp.server.address() as AddressInfo).port,
		inbox,
		close: () => new Promise((resolve) => smtp.close(resolve)),
	};
}
