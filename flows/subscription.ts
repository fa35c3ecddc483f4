import { type User, userReplySchema } from "@/contract/account";
import { isEntitled } from "@/core/entitlement";
import { Problem, type ProblemCode, problemCode } from "@/core/problem";
import type { BackendRequest } from "@/services/backend/backend";
import type {
	BillingService,
	Plan,
	PlanId,
	StoreProof,
} from "@/services/billing/billing";
import type { Services } from "@/services/services";
import { useDevice } from "@/stores/device";
import { signedInSession, updateSignedIn } from "@/stores/session";
import { withTimeout } from "@/utils/timeout";
import { sendSignedIn } from "./session/send-signed-in";

const STORE_TIMEOUT_MS = 10_000;
/** A store's own errors come as `unknown`. */
const NO_ANSWER: ProblemCode[] = [
	"unknown",
	"timeout",
	"unreachable",
	"unavailable",
	"store_unavailable",
];

let requestsSent = 0;
let newestApplied = 0;

/** Keeps the user that the server replies with. */
async function exchangeUser(
	services: Services,
	request: Omit<BackendRequest, "reply">,
	{ mayHaveRenewed = false } = {},
): Promise<User> {
	const order = ++requestsSent;
	const { user } = await sendSignedIn(services, {
		...request,
		reply: userReplySchema,
	});
	// Closing the store's sheet starts a check, whose slower reply must not undo the purchase.
	const isStale = request.method === "GET" && order < newestApplied;
	const known = signedInSession()?.user;
	if (!isStale && known?.id === user.id) {
		newestApplied = request.method === "GET" ? order : ++requestsSent;
		// The server learns of a renewal only from the store's proof.
		const isInDoubt =
			mayHaveRenewed &&
			user.entitlement === "expired" &&
			user.entitlementExpiresAt === known.entitlementExpiresAt;
		const kept = isInDoubt ? known : user;
		updateSignedIn({ user: kept, entitled: isEntitled(kept, Date.now()) });
	}
	return user;
}

function sendProof(services: Services, proof: StoreProof): Promise<User> {
	return exchangeUser(services, {
		method: "PUT",
		path: "/me/entitlement",
		body: { proof },
	});
}

async function sendCurrentProof(services: Services): Promise<void> {
	const proof =
		services.billing &&
		(await withTimeout(services.billing.getEntitlement(), STORE_TIMEOUT_MS));
	if (proof) await sendProof(services, proof);
}

/** Never rejects: without an answer from the server or the store, the last known entitlement holds. */
export async function checkEntitlement(services: Services): Promise<void> {
	try {
		const mayHaveRenewed = await sendCurrentProof(services).then(
			() => false,
			(error) => NO_ANSWER.includes(problemCode(error)),
		);
		const user = await exchangeUser(
			services,
			{ method: "GET", path: "/me" },
			{ mayHaveRenewed },
		);
		const locale = useDevice.getState().language;
		if (locale && locale !== user.locale) {
			await sendSignedIn(services, {
				method: "PATCH",
				path: "/me",
				body: { locale },
				reply: userReplySchema,
			});
		}
	} catch {
		const session = signedInSession();
		if (session)
			updateSignedIn({ entitled: isEntitled(session.user, Date.now()) });
	}
}

/** Yearly first. */
export async function loadPlans(billing: BillingService): Promise<Plan[]> {
	const plans = await withTimeout(billing.getPlans(), STORE_TIMEOUT_MS).catch(
		() => [],
	);
	if (plans.length === 0) throw new Problem("store_unavailable");
	return [...plans].sort(
		(a, b) => Number(b.id === "yearly") - Number(a.id === "yearly"),
	);
}

export async function purchasePlan(
	services: Services,
	planId: PlanId,
): Promise<void> {
	const result = await services.billing
		?.purchase(planId)
		.catch(() => undefined);
	if (result?.outcome === "cancelled") return;
	if (result?.outcome !== "purchased") throw new Problem("purchase_failed");
	await sendProof(services, result.proof);
}

export async function restorePurchase(services: Services): Promise<void> {
	const proof = await services.billing?.restore().catch(() => {
		throw new Problem("store_unavailable");
	});
	// With no proof, the server may still know of a grant or a purchase on another phone.
	const user = await (proof
		? sendProof(services, proof)
		: exchangeUser(services, { method: "GET", path: "/me" }));
	if (!isEntitled(user, Date.now())) throw new Problem("nothing_to_restore");
}
