import {
	AuthRequest,
	type AuthSessionResult,
	makeRedirectUri,
} from "expo-auth-session";
import * as Linking from "expo-linking";
import type { Provider } from "@/contract/auth";
import { errorCodeSchema } from "@/contract/errors";
import type { Language } from "@/contract/languages";
import { Problem } from "@/core/problem";
import type { Services } from "@/services/services";
import { signIn } from "./sign-in";

const LATE_LINK_MS = 1500;

/** Android can report "dismiss" just before it delivers the link of a good login. */
async function promptForLogin(
	request: AuthRequest,
	authorizationEndpoint: string,
): Promise<AuthSessionResult> {
	let linked: AuthSessionResult | undefined;
	const links = Linking.addEventListener("url", ({ url }) => {
		if (url.startsWith(request.redirectUri))
			linked = request.parseReturnUrl(url);
	});
	try {
		const result = await request.promptAsync({ authorizationEndpoint });
		if (result.type !== "dismiss") return result;
		if (!linked)
			await new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS));
		return linked ?? result;
	} finally {
		links.remove();
	}
}

/** Does nothing if the user backs out. */
export async function signInWithProvider(
	services: Services,
	provider: Provider,
	locale: Language,
): Promise<void> {
	const request = new AuthRequest({
		clientId: "quadrel",
		redirectUri: makeRedirectUri({
			native: "quadrel://signed-in",
			path: "signed-in",
		}),
		extraParams: { provider },
	});
	const result = await promptForLogin(
		request,
		`${services.backend.url}/auth/start`,
	);
	if (!("params" in result) || result.params.error === "access_denied") return;
	if (result.type === "error" || !request.codeVerifier) {
		throw new Problem(
			errorCodeSchema.catch("sign_in_failed").parse(result.params.error),
		);
	}
	await signIn(services, {
		method: "provider",
		token: result.params.code,
		verifier: request.codeVerifier,
		locale,
	});
}
