import type { PlanId, PurchaseResult } from "@/services/billing/billing";

export interface LocalSubscription {
	subscriptionId: string;
	planId: PlanId;
	trial: boolean;
	expiresAt: string;
}

/** What the panel and the browser tests set, and the stand-ins obey or fill. */
export interface Switches {
	/** A picture's address, "webcam", or "" for an empty desk. */
	cameraPicture: string;
	cameraDenied: boolean;
	contactsDenied: boolean;
	photosDenied: boolean;
	diskFull: boolean;
	storeDown: boolean;
	purchaseOutcome: PurchaseResult["outcome"];
	subscription: LocalSubscription | null;
	savedContacts: object[];
	/** Addresses of pictures. */
	savedPhotos: string[];
}

const DEFAULTS: Switches = {
	cameraPicture: "",
	cameraDenied: false,
	contactsDenied: false,
	photosDenied: false,
	diskFull: false,
	storeDown: false,
	purchaseOutcome: "purchased",
	subscription: null,
	savedContacts: [],
	savedPhotos: [],
};

export const SWITCHES_KEY = "stand-in-switches";

export interface Switchboard {
	read(): Switches;
	set(changes: Partial<Switches>): void;
}

export function createSwitchboard(
	storage: Pick<Storage, "getItem" | "setItem">,
): Switchboard {
	const read = (): Switches => ({
		...DEFAULTS,
		...JSON.parse(storage.getItem(SWITCHES_KEY) ?? "{}"),
	});
	return {
		read,
		set: (changes) =>
			storage.setItem(SWITCHES_KEY, JSON.stringify({ ...read(), ...changes })),
	};
}
