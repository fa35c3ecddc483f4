import type { User } from "@/contract/account";

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * Judges the server's last answer. Online it says `expired` at once, so the grace
 * only helps a phone that cannot see its renewal.
 */
export function isEntitled(
	user: Pick<User, "entitlement" | "entitlementExpiresAt">,
	now: number,
): boolean {
	if (user.entitlement !== "trial" && user.entitlement !== "active")
		return false;
	return (
		user.entitlementExpiresAt === null ||
		now < Date.parse(user.entitlementExpiresAt) + OFFLINE_GRACE_MS
	);
}
