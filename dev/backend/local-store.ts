import { jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import type { ProofChecker } from "@/server/entitlements/proof-checker";

/** Fixed, so that a proof kept by the app outlives a restart. */
const SIGNING_KEY = new TextEncoder().encode(
	"the local store's key, for development only",
);

export const purchaseSchema = z.object({
	subscriptionId: z.string().min(1).max(200),
	planId: z.enum(["monthly", "yearly"]),
	trial: z.boolean(),
	expiresAt: z.iso.datetime({ offset: true }),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export function signProof(purchase: Purchase): Promise<string> {
	return new SignJWT({ ...purchase, statedAt: Date.now() })
		.setProtectedHeader({ alg: "HS256" })
		.sign(SIGNING_KEY);
}

export const localProofChecker: ProofChecker = {
	async check(proof) {
		const verified = await jwtVerify<Purchase & { statedAt: number }>(
			proof,
			SIGNING_KEY,
		).catch(() => null);
		if (!verified) return null;
		const { subscriptionId, trial, expiresAt, statedAt } = verified.payload;
		return {
			id: `local:${subscriptionId}`,
			trial,
			expiresAt: new Date(expiresAt),
			statedAt: new Date(statedAt),
		};
	},
};
