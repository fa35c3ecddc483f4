import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as Span, type TextStyle, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { fonts, tw } from "@/constants/theme";
import { inReadingOrder } from "@/core/links/hidden-characters";
import type { LinkFields } from "@/core/links/web-link";

const LEFT_TO_RIGHT: TextStyle = {
	writingDirection: "ltr",
	alignSelf: "flex-start",
	maxWidth: "100%",
};
const LONGEST_LARGE_HOST = 22;

/** The site that a link opens, above the whole link with its host marked. */
export function LinkCard({
	link: { host, site, written },
}: {
	link: LinkFields;
}): ReactNode {
	const { t } = useTranslation();
	const siteStart = Math.max(0, host?.lastIndexOf(site ?? host) ?? 0);
	const [before, writtenHost, after] = inReadingOrder([
		written.before,
		written.host,
		written.after,
	]);
	return (
		<View style={tw`rounded-2xl bg-card p-4`}>
			<Text variant="small" color="muted">
				{host ? t("result.opens") : t("result.full_content")}
			</Text>
			{host ? (
				<Text
					variant={host.length > LONGEST_LARGE_HOST ? "heading" : "title"}
					style={[tw`mb-2`, LEFT_TO_RIGHT]}
				>
					<Span style={tw`text-muted`}>{host.slice(0, siteStart)}</Span>
					{host.slice(siteStart)}
				</Text>
			) : null}
			<Text selectable style={LEFT_TO_RIGHT}>
				{before}
				<Span
					style={host ? [tw`bg-primary/40`, { fontFamily: fonts.bold }] : null}
				>
					{writtenHost}
				</Span>
				{after}
			</Text>
		</View>
	);
}
