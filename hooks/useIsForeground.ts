import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

/** iOS's "inactive" counts as in front: it also covers permission prompts and the store's sheet. */
export function useIsForeground(): boolean {
	return useSyncExternalStore(
		subscribe,
		() => AppState.currentState !== "background",
	);
}
