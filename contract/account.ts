import { z } from "zod";
import { languageSchema } from "./languages";

export const entitlementSchema = z.enum(["none", "trial", "active", "expired"]);

export const userSchema = z.object({
	/** Names the account's folder on the phone, so nothing but a UUID is accepted. */
	id: z.uuid(),
	/** `provider:subject`. An identity keeps it when it signs in to a new account. */
	providerId: z.string(),
	email: z.string().nullable(),
	locale: languageSchema,
	createdAt: z.iso.datetime(),
	entitlement: entitlementSchema,
	entitlementExpiresAt: z.iso.datetime().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** The reply of `GET /me`, `PATCH /me` and `PUT /me/entitlement`. */
export const userReplySchema = z.object({ user: userSchema });

/** `PATCH /me` */
export const userUpdateSchema = z.object({ locale: languageSchema });

/** `PUT /me/entitlement` */
export const proofRequestSchema = z.object({
	proof: z.string().min(1).max(32_000),
});
