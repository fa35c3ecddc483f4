import { create } from "zustand";
import type { ItemRef } from "@/contract/items";

export interface Question {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	destructive?: boolean;
}

export interface ToastMessage {
	text: string;
	isError?: boolean;
	action?: { label: string; run(): void };
}

interface OverlayState {
	question: (Question & { answer(confirmed: boolean): void }) | null;
	toast: ToastMessage | null;
	/** The item whose collections are being chosen. */
	itemToCollect: ItemRef | null;
}

export const useOverlays = create<OverlayState>(() => ({
	question: null,
	toast: null,
	itemToCollect: null,
}));

/** Shows a dialog. True if the user confirms. */
export function ask(question: Question): Promise<boolean> {
	useOverlays.getState().question?.answer(false);
	return new Promise((resolve) => {
		function answer(confirmed: boolean): void {
			useOverlays.setState({ question: null });
			resolve(confirmed);
		}
		useOverlays.setState({ question: { ...question, answer } });
	});
}

export function showToast(toast: ToastMessage | null): void {
	useOverlays.setState({ toast });
}

export function chooseCollections(itemToCollect: ItemRef | null): void {
	useOverlays.setState({ itemToCollect });
}
