import { EMAIL_CODE_MINUTES } from "@/contract/auth";
import { SESSION_DAYS } from "../auth/sessions";
import { REVOCATION_DAYS } from "../deletion/apple-revocations";
import type { Settings } from "../settings";
import { html } from "./html";
import { page } from "./layout";

export function privacyPage({
	OPERATOR_NAME,
	OPERATOR_EMAIL,
	MODEL_URL,
}: Settings): string {
	return page(
		"Privacy Policy",
		html`<p>${OPERATOR_NAME} runs this Quadrel server. Quadrel has no advertising, analytics or tracking.</p>
		<h2>What stays on your phone</h2>
		<p>Your scans, contacts, documents, codes, collections and assistant thread are stored only on your phone. Links are checked there too, and are never visited until you open them.</p>
		<h2>What is sent, and not kept</h2>
		<ul>
			<li><strong>Reading a card</strong> sends its picture, without location data, once you have agreed.</li>
			<li><strong>Asking the assistant</strong> sends your question, the number of your items and summaries of the newest 200, once you have agreed. Summaries leave out Wi-Fi passwords, sign-in secrets, and the credentials and queries of links.</li>
		</ul>
		<p>This server holds them in memory only while it answers. ${MODEL_URL ? `It passes them to a model server that ${OPERATOR_NAME} has chosen for this.` : "It passes them to no one."}</p>
		<h2>What the server stores</h2>
		<ul>
			<li>Your account: its id, how you sign in, your e-mail address if we were given one, your language and when you joined.</li>
			<li>Your subscription: the store's id for it, whether it is a trial, and when your access ends. We never see payment details.</li>
			<li>A hash of each session, until you sign out or leave it unused for ${SESSION_DAYS} days, and of each e-mailed code, for ${EMAIL_CODE_MINUTES} minutes.</li>
			<li>If you sign in with Apple: an encrypted token, used only to end that link when you delete your account.</li>
			<li>Counters against abuse, for an hour, under a keyed hash of your sign-in identity or IP address.</li>
		</ul>
		<p>Its log records the kind, result and duration of each request. It holds no e-mail address, IP address or content.</p>
		<h2>Who else takes part</h2>
		<p>Apple or Google learns that you use Quadrel when you sign in or pay through them. Our mail server handles your address to deliver a sign-in code.</p>
		<h2>Deleting your account</h2>
		<p>Delete it in the app, or <a href="/delete-account">on this site</a>. Its records are removed at once. Session hashes stay, linked to nothing, for up to ${SESSION_DAYS} days, so that your other phones can be told. An Apple token stays until Apple has revoked it, for at most ${REVOCATION_DAYS} days.</p>
		<h2>Contact</h2>
		<p>For a copy of your data or any question, write to <a href="mailto:${OPERATOR_EMAIL}">${OPERATOR_EMAIL}</a>.</p>`,
	);
}
