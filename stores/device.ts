import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { openKeyValueFile } from "@/config/key-value";
import type { Language } from "@/contract/languages";

/** `requested`: the server may or may not have deleted it. `confirmed`: only the wipe is left. */
export type DeletionStage = "requested" | "confirmed";

interface DeviceState {
	language: Language | null;
	signedInAccountId: string | null;
	deletions: Record<string, DeletionStage | undefined>;
}

/** What the phone remembers outside any account. It holds nothing that names a person. */
export const useDevice = create<DeviceState>()(
	persist(
		(): DeviceState => ({
			language: null,
			signedInAccountId: null,
			deletions: {},
		}),
		{
			name: "device",
			version: 1,
			storage: createJSONStorage(() => openKeyValueFile("device")),
		},
	),
);

export function markDeletion(
	accountId: string,
	stage: DeletionStage | undefined,
): void {
	useDevice.setState(({ deletions }) => ({
		deletions: { ...deletions, [accountId]: stage },
	}));
}
