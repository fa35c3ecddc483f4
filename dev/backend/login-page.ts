import { Router } from "express";
import type OidcProvider from "oidc-provider";
import { signInEmailSchema } from "@/contract/auth";
import { formBody } from "@/server/http/bodies";
import { html } from "@/server/pages/html";
import { page } from "@/server/pages/layout";

function loginView(
	providerName: string,
	uid: string,
	problem?: string,
): string {
	return page(
		`Sign in with ${providerName}`,
		html`<p class="muted">This page stands in for ${providerName} during development. Any address signs in.</p>
		<form method="post">
			<label for="email">Email</label>
			<input id="email" name="email" type="email" required autofocus>
			${problem && html`<p class="error" role="alert">${problem}</p>`}
			<button class="button">Continue</button>
			<a class="button secondary" href="${uid}/cancel">Cancel</a>
		</form>`,
		html``,
	);
}

/** `register` takes the typed address and gives its subject. */
export function loginRoutes(
	provider: OidcProvider,
	providerName: string,
	register: (email: string) => string,
): Router {
	const router = Router();

	router.get("/login/:uid", (request, response) => {
		response.send(loginView(providerName, request.params.uid));
	});

	router.post("/login/:uid", formBody, async (request, response) => {
		const email = signInEmailSchema.safeParse(request.body?.email).data;
		if (!email) {
			response.send(
				loginView(
					providerName,
					request.params.uid,
					"Enter an address like name@example.com.",
				),
			);
			return;
		}
		const { params } = await provider.interactionDetails(request, response);
		const accountId = register(email);
		const grant = new provider.Grant({
			accountId,
			clientId: String(params.client_id),
		});
		grant.addOIDCScope(String(params.scope));
		await provider.interactionFinished(request, response, {
			select_account: {},
			login: { accountId },
			consent: { grantId: await grant.save() },
		});
	});

	router.get("/login/:uid/cancel", async (request, response) => {
		await provider.interactionFinished(request, response, {
			error: "access_denied",
		});
	});

	return router;
}
