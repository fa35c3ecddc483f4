import type { StoreApi } from "zustand";
import { useCardQueue } from "./card-queue";
import { useOverlays } from "./overlays";
import { useShownScan } from "./shown-scan";

function reset<State>(store: StoreApi<State>): void {
	store.setState(store.getInitialState(), true);
}

/** Empties every in-memory store that can hold an account's content. */
export function resetAccountStores(): void {
	reset(useCardQueue);
	reset(useOverlays);
	reset(useShownScan);
}
