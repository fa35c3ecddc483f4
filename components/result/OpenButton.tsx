import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import type { Preview } from "@/core/content/types";
import { useAction } from "@/hooks/useAction";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { useServices } from "@/hooks/useServices";
import { ask, showToast } from "@/stores/overlays";
import { isolate } from "@/utils/bidi";
import { contentLabel } from "./labels";
import { useWarningWords } from "./useWarningWords";

type Opening = "link" | "app" | "email" | "call" | "sms" | "map";

function openingOf({ reasons }: Preview, url: string): Opening {
	const byScheme: Record<string, Opening | undefined> = {
		mailto: "email",
		tel: "call",
		sms: "sms",
		geo: "map",
	};
	return reasons.includes("app-scheme")
		? "app"
		: (byScheme[url.split(":")[0]] ?? "link");
}

/** iOS has no app for geo:, and takes the same point and name as maps:. */
function forThisPhone(url: string, opening: Opening): string {
	if (opening !== "map" || Platform.OS !== "ios") return url;
	// "0,0" before a name means a search for that name.
	return url
		.replace("?", "&")
		.replace("geo:", "maps:?ll=")
		.replace("ll=0,0&", "");
}

/** Opens the checked address. A danger, or another app, is asked about first. */
export function OpenButton({
	preview,
	url,
}: {
	preview: Preview;
	url: string;
}): ReactNode {
	const { t } = useTranslation();
	const { sharing } = useServices();
	const wordsFor = useWarningWords();
	const keepDirection = useIsRightToLeft() ? isolate : String;
	const opening = openingOf(preview, url);
	const isDanger = preview.level === "danger";

	function confirm(): Promise<boolean> {
		const site = preview.kind === "url" && preview.fields.site;
		return ask({
			title: site
				? t("result.ask_site", { site: keepDirection(site) })
				: t("result.ask_app"),
			message: wordsFor(preview.warnings[0]).message,
			confirmLabel: isDanger
				? t("result.confirm_danger")
				: t("result.open.link"),
			destructive: isDanger,
		});
	}

	const open = useAction(async () => {
		if ((isDanger || opening === "app") && !(await confirm())) return;
		await sharing
			.openUrl(forThisPhone(url, opening))
			.catch(() => showToast({ text: t("result.no_app"), isError: true }));
	});

	if (isDanger)
		return (
			<Button
				label={t("result.open_anyway")}
				variant="secondary"
				onPress={open.run}
			/>
		);
	const leaves = opening === "link" || opening === "app";
	return (
		<Button
			icon={leaves ? ExternalLink : contentLabel(preview, t).icon}
			label={t(`result.open.${opening}`)}
			onPress={open.run}
		/>
	);
}
