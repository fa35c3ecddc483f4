import { generateKeyPairSync, type KeyObject } from "node:crypto";
import express, { type Express } from "express";
import { jwtVerify } from "jose";
import OidcProvider, { interactionPolicy } from "oidc-provider";
import { type Provider, providerSchema } from "@/contract/auth";
import { randomToken, sha256 } from "@/server/secrets";
import type { Environment } from "@/server/settings";
import { loginRoutes } from "./login-page";

const PROVIDER_NAMES: Record<Provider, string> = {
	apple: "Apple",
	google: "Google",
};
const CLIENT_ID = "quadrel-local";
const APPLE_TEAM_ID = "LOCALTEAM1";
const HOUR_SECONDS = 3600;

type ProviderOptions = {
	issuer: string;
	callbackUrl: string;
	clientSecret: string;
	signingKey: KeyObject;
	emailsBySubject: Map<string, string>;
};

function createProvider(
	name: Provider,
	options: ProviderOptions,
): OidcProvider {
	const policy = interactionPolicy.base();
	policy.add(
		new interactionPolicy.Prompt({ name: "select_account", requestable: true }),
	);
	return new OidcProvider(options.issuer, {
		clients: [
			{
				client_id: CLIENT_ID,
				client_secret: options.clientSecret,
				redirect_uris: [options.callbackUrl],
				grant_types: ["authorization_code", "refresh_token"],
				token_endpoint_auth_method: "client_secret_post",
				response_modes: [name === "apple" ? "form_post" : "query"],
			},
		],
		jwks: { keys: [options.signingKey.export({ format: "jwk" })] },
		// The browser never sends the session cookie back, so every sign-in asks for an address.
		cookies: {
			keys: [randomToken()],
			long: { path: "/nowhere", sameSite: "lax" },
		},
		claims: { email: ["email", "email_verified"] },
		conformIdTokenClaims: false,
		features: {
			devInteractions: { enabled: false },
			revocation: { enabled: true, allowedPolicy: () => true },
		},
		interactions: {
			policy,
			url: (_context, { uid }) => `/${name}/login/${uid}`,
		},
		pkce: { required: () => false },
		expiresWithSession: () => false,
		issueRefreshToken: () => name === "apple",
		findAccount: (_context, sub) => ({
			accountId: sub,
			claims: () => ({
				sub,
				email: options.emailsBySubject.get(sub),
				email_verified: name === "apple" ? "true" : true,
			}),
		}),
		ttl: Object.fromEntries(
			[
				"AccessToken",
				"Grant",
				"IdToken",
				"Interaction",
				"RefreshToken",
				"Session",
			].map((kind) => [kind, HOUR_SECONDS]),
		),
		// The default error page loads a font from the internet.
		renderError(context, { error, error_description }) {
			context.type = "text";
			context.body = `${error}: ${error_description}`;
		},
	});
}

/** Apple's client secret is a JWT, signed with the developer's key. */
function requireSignedSecret(
	provider: OidcProvider,
	publicKey: KeyObject,
): void {
	provider.Client.prototype.compareClientSecret = (
		secret: string,
	): Promise<boolean> =>
		jwtVerify(secret, publicKey, {
			algorithms: ["ES256"],
			issuer: APPLE_TEAM_ID,
			subject: CLIENT_ID,
			audience: provider.issuer,
			requiredClaims: ["iat", "exp"],
		}).then(
			() => true,
			() => false,
		);
}

/** Plays Google and Apple at `url`. `settings` points the server at `serverUrl` to them. */
export function createIdentityProvider(
	url: string,
	serverUrl: string,
): { app: Express; settings: Environment } {
	const signingKey = generateKeyPairSync("rsa", {
		modulusLength: 2048,
	}).privateKey;
	const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
	const clientSecret = randomToken();
	const emailsBySubject = new Map<string, string>();
	const app = express();

	for (const name of providerSchema.options) {
		const provider = createProvider(name, {
			issuer: `${url}/${name}`,
			callbackUrl: `${serverUrl}/auth/callback/${name}`,
			clientSecret,
			signingKey,
			emailsBySubject,
		});
		if (name === "apple") requireSignedSecret(provider, appleKeys.publicKey);
		const register = (email: string): string => {
			const subject = sha256(`${name} ${email}`);
			emailsBySubject.set(subject, email);
			return subject;
		};
		app.use(
			`/${name}`,
			loginRoutes(provider, PROVIDER_NAMES[name], register),
			provider.callback(),
		);
	}

	return {
		app,
		settings: {
			GOOGLE_CLIENT_ID: CLIENT_ID,
			GOOGLE_CLIENT_SECRET: clientSecret,
			APPLE_CLIENT_ID: CLIENT_ID,
			APPLE_TEAM_ID,
			APPLE_KEY_ID: "LOCALKEY01",
			APPLE_PRIVATE_KEY: appleKeys.privateKey
				.export({ format: "pem", type: "pkcs8" })
				.toString(),
		},
	};
}
