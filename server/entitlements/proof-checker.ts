export type StoreSubscription = {
	/** The same across renewals, and unique across stores. */
	id: string;
	trial: boolean;
	/** In the past once the subscription has lapsed or was refunded. */
	expiresAt: Date;
	/** When the store said so. An older statement never replaces a newer one. */
	statedAt: Date;
};

export type ProofChecker = {
	/** Gives null for a proof that is not genuine, and throws when the store cannot be asked. */
	check(proof: string): Promise<StoreSubscription | null>;
};
