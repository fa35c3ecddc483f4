import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { fetchOk } from "../http/fetch-ok";
import { type Person, verifyIdToken } from "./id-token";

type OidcOptions = {
	issuer: string;
	otherIssuerSpellings?: string[];
	clientId: string;
	clientSecret(): Promise<string>;
	callbackUrl: string;
	extraParameters: Record<string, string>;
};

export type OidcClient = {
	authorizationUrl(state: string, nonce: string): Promise<string>;
	exchange(
		code: string,
		nonce: string,
	): Promise<Person & { refreshToken?: string }>;
	revoke(refreshToken: string): Promise<void>;
};

const TIMEOUT_MS = 8000;

const metadataSchema = z.object({
	authorization_endpoint: z.url(),
	token_endpoint: z.url(),
	revocation_endpoint: z.url(),
	jwks_uri: z.url(),
});
type Metadata = z.infer<typeof metadataSchema> & { keys: JWTVerifyGetKey };

const tokensSchema = z.object({
	id_token: z.string(),
	refresh_token: z.string().optional(),
});

export function createOidcClient(options: OidcOptions): OidcClient {
	const { issuer, clientId, callbackUrl } = options;
	let known: Metadata | undefined;

	async function discover(): Promise<Metadata> {
		if (known) return known;
		const reply = await fetchOk(`${issuer}/.well-known/openid-configuration`, {
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
		const metadata = metadataSchema.parse(await reply.json());
		known = {
			...metadata,
			keys: createRemoteJWKSet(new URL(metadata.jwks_uri)),
		};
		return known;
	}

	async function postAsClient(
		url: string,
		form: Record<string, string>,
	): Promise<Response> {
		return fetchOk(url, {
			method: "POST",
			body: new URLSearchParams({
				...form,
				client_id: clientId,
				client_secret: await options.clientSecret(),
			}),
			signal: AbortSignal.timeout(TIMEOUT_MS),
		});
	}

	return {
		async authorizationUrl(state, nonce) {
			const url = new URL((await discover()).authorization_endpoint);
			const query = new URLSearchParams({
				response_type: "code",
				scope: "openid email",
				client_id: clientId,
				redirect_uri: callbackUrl,
				state,
				nonce,
				...options.extraParameters,
			});
			// Apple asks for spaces as %20.
			url.search = query.toString().replaceAll("+", "%20");
			return url.href;
		},
		async exchange(code, nonce) {
			const { token_endpoint, keys } = await discover();
			const reply = await postAsClient(token_endpoint, {
				grant_type: "authorization_code",
				code,
				redirect_uri: callbackUrl,
			});
			const tokens = tokensSchema.parse(await reply.json());
			const issuers = [issuer, ...(options.otherIssuerSpellings ?? [])];
			const person = await verifyIdToken(tokens.id_token, {
				keys,
				issuers,
				clientId,
				nonce,
			});
			return { ...person, refreshToken: tokens.refresh_token };
		},
		async revoke(refreshToken) {
			const reply = await postAsClient((await discover()).revocation_endpoint, {
				token: refreshToken,
				token_type_hint: "refresh_token",
			});
			await reply.body?.cancel();
		},
	};
}
