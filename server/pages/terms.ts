import type { Settings } from "../settings";
import { html } from "./html";
import { page } from "./layout";

export function termsPage({ OPERATOR_NAME, OPERATOR_EMAIL }: Settings): string {
	return page(
		"Terms of Use",
		html`<p>${OPERATOR_NAME} provides Quadrel. By using it, you agree to these terms.</p>
		<h2>Subscription</h2>
		<p>Quadrel needs a monthly or yearly subscription, which your phone's app store bills at the price shown before you buy. It renews until you cancel it in the store, at least 24 hours before the period ends. A free trial becomes a paid subscription in the same way. Refunds follow the store's rules.</p>
		<p>Deleting your account or the app does not cancel the subscription.</p>
		<h2>Your library</h2>
		<p>What you scan and create is yours. It is kept only on your phone: your account is not a backup, and we cannot restore a lost library. You can export everything and delete your account at any time, with or without a subscription.</p>
		<h2>What to check yourself</h2>
		<p>Link warnings come from the link's text alone, so a link without a warning can still be harmful. Card reading and the assistant can make mistakes. Check what matters before you rely on it.</p>
		<h2>Fair use</h2>
		<p>Scan and keep other people's details only where you are allowed to. Do not use Quadrel to deceive or harm anyone, or to disrupt the service. We may close an account that does.</p>
		<h2>Liability</h2>
		<p>Quadrel is provided as it is, and may sometimes be unavailable. As far as the law allows, we are not liable for indirect loss. Your rights as a consumer are not affected.</p>
		<h2>Contact</h2>
		<p><a href="mailto:${OPERATOR_EMAIL}">${OPERATOR_EMAIL}</a></p>`,
	);
}
