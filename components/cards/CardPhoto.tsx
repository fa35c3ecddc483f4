import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Notice } from "@/components/ui/Notice";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors, tw } from "@/constants/theme";
import { contactLabel } from "@/core/contacts/fields";
import { updateContact } from "@/db/contacts";
import type { ContactRecord } from "@/db/schema";
import { useAction } from "@/hooks/useAction";
import { useAiConsent } from "@/hooks/useAiConsent";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLibrary } from "@/hooks/useLibrary";
import { retryCardsNow, useCardQueue } from "@/stores/card-queue";
import { usePreference } from "@/stores/session";

function ReadingStatus({ contact }: { contact: ContactRecord }): ReactNode {
	const { t } = useTranslation();
	const { db } = useLibrary();
	const isOnline = useIsOnline();
	const isAllowed = usePreference("aiConsent");
	const delay = useCardQueue((queue) => queue.error);
	const askForConsent = useAiConsent();
	const read = useAction(async () => {
		if (await askForConsent())
			await db.write((orm) =>
				updateContact(orm, contact.id, { extraction: "pending" }),
			);
	});

	if (contact.extraction === "pending" && isAllowed) {
		if (!isOnline) return <Notice tone="info" message={t("cards.offline")} />;
		if (delay) return <ProblemNotice error={delay} onRetry={retryCardsNow} />;
		return (
			<View role="status" style={tw`flex-row items-center gap-3`}>
				<ActivityIndicator aria-hidden color={colors.link} />
				<Text variant="note" color="muted" style={tw`flex-1`}>
					{t("cards.reading")}
				</Text>
			</View>
		);
	}
	if (contactLabel(contact)) return null;
	return contact.extraction === "failed" ? (
		<Notice
			tone="caution"
			message={t("cards.failed")}
			action={{ label: t("common.retry"), onPress: read.run }}
		/>
	) : (
		<Notice
			tone="info"
			message={t("cards.not_sent")}
			action={{ label: t("cards.read"), onPress: read.run }}
		/>
	);
}

/** A contact's card, if it has one, and how far reading it has come. */
export function CardPhoto({ contact }: { contact: ContactRecord }): ReactNode {
	const { t } = useTranslation();
	const { files } = useLibrary();
	// The card is usually in the middle of an upright photo; a tap shows the rest.
	const [showsWhole, setShowsWhole] = useState(false);
	if (!contact.cardImagePath) return null;
	return (
		<>
			<Touchable
				aria-label={t("cards.photo")}
				aria-expanded={showsWhole}
				onPress={() => setShowsWhole(!showsWhole)}
			>
				<Image
					source={files.uri(contact.cardImagePath)}
					accessibilityLabel=""
					cachePolicy="none"
					contentFit={showsWhole ? "contain" : "cover"}
					style={[
						tw`rounded-2xl bg-card`,
						{ aspectRatio: showsWhole ? 0.75 : 1.7 },
					]}
				/>
			</Touchable>
			<ReadingStatus contact={contact} />
		</>
	);
}
