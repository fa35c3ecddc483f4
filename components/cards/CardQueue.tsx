import { type ReactNode, useEffect } from "react";
import { nextPendingCard } from "@/db/contacts";
import { readCard } from "@/flows/contacts/read-card";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { useServices } from "@/hooks/useServices";
import { useCardQueue } from "@/stores/card-queue";
import { usePreference } from "@/stores/session";

const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Reads pending cards, on whichever screen, whenever the phone is online and the user allows it. */
export function CardQueue(): ReactNode {
	const services = useServices();
	const library = useLibrary();
	const language = useLanguage();
	const isAllowed = usePreference("aiConsent");
	const canRead = useIsOnline() && isAllowed;
	const card = useLibraryQuery(["pending card"], nextPendingCard).data;
	const retries = useCardQueue((queue) => queue.retries);

	// biome-ignore lint/correctness/useExhaustiveDependencies: a tap on Retry cuts the wait short
	useEffect(() => {
		if (!card || !canRead) return;
		let isWanted = true;
		let timer: ReturnType<typeof setTimeout>;
		const attempt = (waitMs: number): void => {
			useCardQueue.setState({ error: null });
			readCard(services, library, card.id, language).catch((error) => {
				if (!isWanted) return;
				useCardQueue.setState({ error });
				timer = setTimeout(
					() => attempt(Math.min(waitMs * 2, LONGEST_WAIT_MS)),
					waitMs,
				);
			});
		};
		attempt(FIRST_WAIT_MS);
		return () => {
			isWanted = false;
			clearTimeout(timer);
		};
	}, [services, library, language, card, canRead, retries]);

	return null;
}
