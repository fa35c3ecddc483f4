import { type JWTVerifyGetKey, jwtVerify } from "jose";
import { z } from "zod";

export type Person = { subject: string; email: string | null };

type Expected = {
	keys: JWTVerifyGetKey;
	issuers: string[];
	clientId: string;
	nonce: string;
};

const claimsSchema = z.object({
	sub: z.string().min(1).max(255),
	email: z.string().max(320).nullish(),
	// Apple sends it as a string, and "false" is truthy.
	email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

/** OpenID Connect Core §3.1.3.7. An address that the provider has not verified is dropped. */
export async function verifyIdToken(
	idToken: string,
	expected: Expected,
): Promise<Person> {
	const { payload } = await jwtVerify(idToken, expected.keys, {
		algorithms: ["RS256"],
		issuer: expected.issuers,
		audience: expected.clientId,
		requiredClaims: ["exp"],
		clockTolerance: 30,
	});
	const claims = claimsSchema
		.extend({ nonce: z.literal(expected.nonce) })
		.parse(payload);
	return {
		subject: claims.sub,
		email: (claims.email_verified && claims.email) || null,
	};
}
