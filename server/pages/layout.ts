import type { Response } from "express";
import type { Refusal } from "../http/refusal";
import { type Html, html } from "./html";

const STYLE = html`<style>
	:root { color-scheme: dark; }
	* { box-sizing: border-box; }
	body { max-width: 36rem; margin: 0 auto; padding: 32px 24px; background: #020617; color: #fff; font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
	header { display: flex; align-items: center; gap: 12px; font-size: 1.125rem; font-weight: 700; }
	h1 { margin: 32px 0 16px; font-size: 1.5rem; line-height: 1.2; }
	h2 { margin: 32px 0 8px; font-size: 1.125rem; }
	ul { padding-inline-start: 20px; }
	li { margin: 8px 0; }
	a { color: #8ec5ff; }
	label { display: block; margin: 24px 0 8px; font-size: 0.875rem; font-weight: 700; }
	input { width: 100%; min-height: 48px; padding: 0 16px; border: 1px solid #64748b; border-radius: 12px; background: #0f172a; color: inherit; font: inherit; }
	.button { display: block; width: 100%; margin-top: 16px; padding: 12px 24px; border: 0; border-radius: 24px; background: #155dfc; color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
	.button:active { opacity: 0.8; }
	.secondary { background: #1e293b; }
	.danger { background: #c10007; }
	.card { margin: 24px 0; padding: 4px 16px; border: 1px solid #334155; border-radius: 16px; background: #0f172a; }
	.muted { color: #94a3b8; }
	.caution { color: #fcd34d; }
	.error { margin: 8px 0; color: #fca5a5; }
	footer { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 32px; font-size: 0.875rem; }
	footer a { padding: 12px 0; }
</style>`;

const MARK = html`<svg width="36" height="36" viewBox="0 0 36 36" aria-hidden="true">
	<rect width="36" height="36" rx="9" fill="#155dfc"/>
	<rect x="9" y="9" width="17" height="17" rx="4.5" fill="none" stroke="#fff" stroke-width="3"/>
	<rect x="14" y="14" width="7" height="7" rx="1.5" fill="#fff"/>
	<path d="m24 24 4 4" stroke="#fff" stroke-width="3" stroke-linecap="round"/>
</svg>`;

const FOOTER = html`<footer>
	<a href="/terms">Terms</a><a href="/privacy">Privacy</a><a href="/delete-account">Account deletion</a>
</footer>`;

export function page(
	title: string,
	content: Html,
	footer: Html = FOOTER,
): string {
	return html`<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<title>${title} · Quadrel</title>
		<link rel="icon" href="data:,">
		${STYLE}
	</head>
	<body>
		<header>${MARK}Quadrel</header>
		<main><h1>${title}</h1>${content}</main>
		${footer}
	</body>
</html>`.markup;
}

export function sendErrorPage(response: Response, refusal: Refusal): void {
	response.send(
		page("That didn't work", html`<p role="alert">${refusal.message}</p>`),
	);
}
