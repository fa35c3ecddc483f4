import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { tw } from "@/constants/theme";
import { detailsOf, isSecret } from "@/core/content/details";
import { maskSecrets } from "@/core/content/secrets";
import type { Preview } from "@/core/content/types";
import { revealInText } from "@/core/links/hidden-characters";
import { DetailsCard } from "./DetailsCard";
import { Labelled } from "./Labelled";
import { LinkCard } from "./LinkCard";

interface ContentCardsProps {
	raw: string;
	preview: Preview;
	/** Goes right under the first card, where long raw content cannot push it out of sight. */
	children: ReactNode;
}

/** A code's fields and its whole content. One tap on Show unmasks a secret in both. */
export function ContentCards({
	raw,
	preview,
	children,
}: ContentCardsProps): ReactNode {
	const { t } = useTranslation();
	const [isMasked, setIsMasked] = useState(true);
	if (preview.kind === "url")
		return (
			<>
				<LinkCard link={preview.fields} />
				{children}
			</>
		);

	const details = detailsOf(preview);
	const maskSwitch = (
		<TextButton
			label={isMasked ? t("result.show") : t("result.hide")}
			onPress={() => setIsMasked(!isMasked)}
		/>
	);
	const fullContent = (
		<View style={tw`rounded-2xl bg-card p-4`}>
			<Labelled
				label={t("result.full_content")}
				end={preview.fields.sensitive && !details.some(isSecret) && maskSwitch}
			>
				<Text
					selectable
					variant={details.length > 0 ? "note" : "body"}
					style={[tw`max-w-full self-start`, { writingDirection: "auto" }]}
				>
					{revealInText(isMasked ? maskSecrets(raw) : raw)}
				</Text>
			</Labelled>
		</View>
	);
	return (
		<>
			{details.length > 0 ? (
				<DetailsCard
					details={details}
					isMasked={isMasked}
					maskSwitch={maskSwitch}
				/>
			) : (
				fullContent
			)}
			{children}
			{details.length > 0 && fullContent}
		</>
	);
}
