import { create } from "zustand";

interface CardQueueState {
	/** Why pending cards are waiting. Null while one is being read. */
	error: unknown;
	retries: number;
}

export const useCardQueue = create<CardQueueState>(() => ({
	error: null,
	retries: 0,
}));

export function retryCardsNow(): void {
	useCardQueue.setState(({ retries }) => ({ retries: retries + 1 }));
}
