import CreditCard from "lucide-react-native/icons/credit-card";
import Download from "lucide-react-native/icons/download";
import Globe from "lucide-react-native/icons/globe";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConsentSwitch } from "@/components/account/ConsentSwitch";
import { ExportProgress } from "@/components/account/ExportProgress";
import { LegalLinks } from "@/components/account/LegalLinks";
import { ActionRow } from "@/components/ui/ActionRow";
import { Header } from "@/components/ui/Header";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/config/routes";
import { LANGUAGE_NAMES } from "@/constants/languages";
import { tw } from "@/constants/theme";
import { signOut } from "@/flows/session/sign-out";
import { useAction } from "@/hooks/useAction";
import { useExportLibrary } from "@/hooks/useExportLibrary";
import { useFormat } from "@/hooks/useFormat";
import { useLanguage } from "@/hooks/useLanguage";
import { useManageSubscription } from "@/hooks/useManageSubscription";
import { useServices } from "@/hooks/useServices";
import { useUser } from "@/stores/session";

const GROUP = tw`rounded-2xl bg-card px-4 py-1`;

export function SettingsScreen({
	navigation,
}: ScreenProps<"settings">): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const language = useLanguage();
	const services = useServices();
	const user = useUser();
	const manageSubscription = useManageSubscription();
	const exporting = useExportLibrary();
	const leave = useAction(() => signOut(services));
	const status = user?.entitlementExpiresAt
		? t(
				user.entitlement === "trial"
					? "settings.trial_until"
					: "settings.active_until",
				{ date: format.date(new Date(user.entitlementExpiresAt)) },
			)
		: undefined;

	return (
		<Screen header={<Header title={t("settings.title")} />}>
			<View style={GROUP}>
				<ActionRow
					icon={Globe}
					label={t("settings.language")}
					detail={LANGUAGE_NAMES[language]}
					onPress={() => navigation.navigate("language")}
				/>
				<ActionRow
					icon={CreditCard}
					label={t("settings.manage_subscription")}
					detail={status}
					onPress={manageSubscription}
				/>
				<ConsentSwitch />
			</View>
			<Notice
				tone="info"
				title={t("settings.not_a_backup_title")}
				message={t("settings.not_a_backup_message")}
			/>
			<ExportProgress exporting={exporting} />
			<View style={GROUP}>
				<ActionRow
					icon={Download}
					label={t("settings.export_all")}
					disabled={exporting.isRunning}
					onPress={exporting.run}
				/>
				<ActionRow
					icon={LogOut}
					label={t("settings.sign_out")}
					detail={user?.email ?? undefined}
					onPress={leave.run}
				/>
				<ActionRow
					icon={Trash}
					color="danger"
					label={t("deletion.title")}
					onPress={() => navigation.navigate("delete_account")}
				/>
			</View>
			<LegalLinks />
		</Screen>
	);
}
