import axios from "axios";
import { addDays } from "date-fns/addDays";
import type { BillingService, StoreProof } from "@/services/billing/billing";
import { newId } from "@/utils/id";
import type { LocalSubscription, Switchboard, Switches } from "./switches";

const TRIAL_DAYS = 7;
const PLAN_DAYS = { monthly: 30, yearly: 365 };

/** A store that takes no money. The dev backend signs its proofs. */
export function createLocalStore(
	switchboard: Switchboard,
	controlsUrl: string,
): BillingService {
	function reachStore(): Switches {
		const switches = switchboard.read();
		if (switches.storeDown) throw new Error("The local store is switched off.");
		return switches;
	}

	async function proofOf(subscription: LocalSubscription): Promise<StoreProof> {
		return (await axios.post(`${controlsUrl}/store/proofs`, subscription)).data
			.proof;
	}

	async function getEntitlement(): Promise<StoreProof | null> {
		const { subscription } = reachStore();
		return subscription && proofOf(subscription);
	}

	return {
		getEntitlement,
		restore: getEntitlement,
		getPlans: async () => [
			{ id: "monthly", price: "$4.99", trialDays: null },
			{
				id: "yearly",
				price: "$29.99",
				trialDays: reachStore().subscription ? null : TRIAL_DAYS,
			},
		],
		async purchase(planId) {
			const { purchaseOutcome: outcome, subscription: earlier } = reachStore();
			if (outcome !== "purchased") return { outcome };
			const trial = planId === "yearly" && !earlier;
			const expiresAt = addDays(
				new Date(),
				trial ? TRIAL_DAYS : PLAN_DAYS[planId],
			).toISOString();
			const subscription = {
				subscriptionId: earlier?.subscriptionId ?? newId(),
				planId,
				trial,
				expiresAt,
			};
			switchboard.set({ subscription });
			return { outcome, proof: await proofOf(subscription) };
		},
	};
}
