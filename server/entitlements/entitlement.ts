import type { User } from "@/contract/account";

/** A stretch of access, from a store subscription or from the operator. */
export type Access = { trial: boolean; expiresAt: Date };

/** The access that lasts longest decides, so one that lapses never cuts another short. */
export function entitlementOf(
	accesses: Access[],
	now: Date,
): Pick<User, "entitlement" | "entitlementExpiresAt"> {
	const [longest] = accesses.toSorted(
		(a, b) => b.expiresAt.getTime() - a.expiresAt.getTime(),
	);
	if (!longest) return { entitlement: "none", entitlementExpiresAt: null };
	const whileItLasts = longest.trial ? "trial" : "active";
	return {
		entitlement: longest.expiresAt > now ? whileItLasts : "expired",
		entitlementExpiresAt: longest.expiresAt.toISOString(),
	};
}
