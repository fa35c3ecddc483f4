import { SignJWT } from "jose";
import type { Provider } from "@/contract/auth";
import type { Settings } from "../settings";
import { createOidcClient, type OidcClient } from "./oidc-client";

export type Providers = Record<Provider, OidcClient | undefined>;

function google(settings: Settings): OidcClient | undefined {
	const { GOOGLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = settings;
	if (!GOOGLE_CLIENT_ID || !GOOGLE_CLIENT_SECRET) return undefined;
	return createOidcClient({
		issuer: GOOGLE_ISSUER,
		otherIssuerSpellings: [GOOGLE_ISSUER.replace(/^https?:\/\//, "")],
		clientId: GOOGLE_CLIENT_ID,
		clientSecret: async () => GOOGLE_CLIENT_SECRET,
		callbackUrl: `${settings.PUBLIC_URL}/auth/callback/google`,
		extraParameters: { prompt: "select_account" },
	});
}

function apple(settings: Settings): OidcClient | undefined {
	const {
		APPLE_ISSUER,
		APPLE_CLIENT_ID,
		APPLE_TEAM_ID,
		APPLE_KEY_ID,
		APPLE_PRIVATE_KEY,
	} = settings;
	if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_PRIVATE_KEY)
		return undefined;
	return createOidcClient({
		issuer: APPLE_ISSUER,
		clientId: APPLE_CLIENT_ID,
		clientSecret: () =>
			new SignJWT()
				.setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
				.setIssuer(APPLE_TEAM_ID)
				.setSubject(APPLE_CLIENT_ID)
				.setAudience(APPLE_ISSUER)
				.setIssuedAt()
				.setExpirationTime("5 minutes")
				.sign(APPLE_PRIVATE_KEY),
		callbackUrl: `${settings.PUBLIC_URL}/auth/callback/apple`,
		// Apple refuses the e-mail scope with any other response mode.
		extraParameters: { response_mode: "form_post" },
	});
}

export function createProviders(settings: Settings): Providers {
	return { apple: apple(settings), google: google(settings) };
}
