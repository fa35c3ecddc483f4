export type PlanId = "monthly" | "yearly";

export interface Plan {
	id: PlanId;
	/** The billed price, as the store words it for this buyer. */
	price: string;
	/** Null when the plan has no trial or this buyer has had it. */
	trialDays: number | null;
}

/** The store's signed word on a subscription. Only the server judges it. */
export type StoreProof = string;

export type PurchaseResult =
	| { outcome: "purchased"; proof: StoreProof }
	| { outcome: "cancelled" }
	| { outcome: "failed" };

export interface BillingService {
	getPlans(): Promise<Plan[]>;
	purchase(planId: PlanId): Promise<PurchaseResult>;
	/** May ask the buyer to sign in to the store. */
	restore(): Promise<StoreProof | null>;
	/** The current proof, without asking the buyer anything. */
	getEntitlement(): Promise<StoreProof | null>;
}
