import type { User } from "@/contract/account";
import {
	EMAIL_CODE_LENGTH,
	EMAIL_CODE_MINUTES,
	type SignInMethod,
} from "@/contract/auth";
import { type Html, html } from "../pages/html";
import { page } from "../pages/layout";

const METHOD_NAMES: Record<string, string> = {
	apple: "Apple",
	google: "Google",
	email: "e-mail",
};

const WHAT_STAYS = html`<div class="card">
	<p><strong class="caution">Cancel your subscription separately.</strong> The store keeps billing until you cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
	<p><strong>Your library is only on your phone.</strong> Open Quadrel there to export or erase it, or remove the app.</p>
</div>`;

function problemNote(problem?: string): Html {
	return html`<p id="problem" class="error" role="alert">${problem}</p>`;
}

export function signInView(
	methods: SignInMethod[],
	typedEmail = "",
	problem?: string,
): string {
	const providerLinks = methods
		.filter((method) => method !== "email")
		.map(
			(provider) =>
				html`<a class="button secondary" href="/delete-account/start/${provider}">Continue with ${METHOD_NAMES[provider]}</a>`,
		);
	const emailForm = html`<form method="post" action="/delete-account/email">
		<label for="email">Email</label>
		<input id="email" name="email" inputmode="email" autocomplete="email" autocapitalize="none" required aria-describedby="problem" value="${typedEmail}">
		${problemNote(problem)}
		<button class="button">Send code</button>
	</form>`;
	return page(
		"Delete your account",
		html`<p>This removes your Quadrel account, its sign-ins and its subscription record from our server. You don't need the app or a subscription.</p>
		<p class="muted">Sign in the way you do in the app. Nothing is deleted until you confirm.</p>
		${providerLinks}${methods.includes("email") && emailForm}`,
	);
}

export function codeView(email: string, problem?: string): string {
	return page(
		"Check your e-mail",
		html`<p>We sent a ${EMAIL_CODE_LENGTH}-digit code to <strong>${email}</strong>. It works for ${EMAIL_CODE_MINUTES} minutes.</p>
		<form method="post" action="/delete-account/code">
			<input type="hidden" name="email" value="${email}">
			<label for="code">Code</label>
			<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus aria-describedby="problem">
			${problemNote(problem)}
			<button class="button">Continue</button>
			<button class="button secondary" formaction="/delete-account/email" formnovalidate>Send a new code</button>
		</form>`,
	);
}

export function confirmView(user: User, token: string): string {
	const method = METHOD_NAMES[user.providerId.split(":")[0]];
	return page(
		"Delete this account?",
		html`<p><strong>${user.email ?? "Your account"}</strong>, signed in with ${method}, will be deleted. This cannot be undone.</p>
		${WHAT_STAYS}
		<form method="post" action="/delete-account/confirm">
			<input type="hidden" name="token" value="${token}">
			<button class="button danger">Delete account</button>
			<button class="button secondary" formaction="/delete-account/cancel">Keep my account</button>
		</form>`,
	);
}

export function noAccountView(): string {
	return page(
		"No account found",
		html`<p>No Quadrel account belongs to that sign-in. It may be deleted already, or you may have signed in another way: each way has its own account, even with the same address.</p>
		<a class="button" href="/delete-account">Try another way</a>`,
	);
}

export function keptView(): string {
	return page(
		"Nothing was deleted",
		html`<p>You are signed out of this page, and can close it.</p>`,
	);
}

export function deletedView(): string {
	return page(
		"Your account is deleted",
		html`<p>Its records are gone from our server.</p>${WHAT_STAYS}`,
	);
}
