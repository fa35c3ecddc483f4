import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { LegalLinks } from "@/components/account/LegalLinks";
import { PlanPicker } from "@/components/account/PlanPicker";
import { Logo } from "@/components/ui/Logo";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import type { ScreenProps } from "@/config/routes";
import { ITEM_ICONS } from "@/constants/icons";
import { colors, tw } from "@/constants/theme";
import { ITEM_KINDS } from "@/contract/items";
import { signOut } from "@/flows/session/sign-out";
import { restorePurchase } from "@/flows/subscription";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

const BENEFIT_ICONS = { ...ITEM_ICONS, scan: ShieldCheck };
/** A shorter screen needs the room to show the renewal terms with the button. */
const HEIGHT_FOR_LOGO = 700;

export function PaywallScreen({
	navigation,
}: ScreenProps<"paywall">): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { height } = useWindowDimensions();
	const restore = useAction(() => restorePurchase(services));
	const leave = useAction(() => signOut(services));

	return (
		<Screen>
			<View style={tw`grow gap-3 pt-4`}>
				{height >= HEIGHT_FOR_LOGO && <Logo size={48} />}
				<Text role="heading" variant="title" style={tw`mt-2`}>
					{t("paywall.title")}
				</Text>
				{ITEM_KINDS.map((kind) => {
					const Icon = BENEFIT_ICONS[kind];
					return (
						<View key={kind} style={tw`flex-row items-center gap-3`}>
							<Icon size={20} color={colors.link} />
							<Text style={tw`flex-1`}>{t(`paywall.benefits.${kind}`)}</Text>
						</View>
					);
				})}
			</View>
			<View>
				{services.billing ? (
					<PlanPicker billing={services.billing} />
				) : (
					<Notice
						tone="caution"
						title={t("paywall.no_store_title")}
						message={t("paywall.no_store_message")}
					/>
				)}
				<LegalLinks />
				<View style={tw`flex-row flex-wrap justify-around gap-x-4`}>
					<TextButton
						label={t("paywall.restore")}
						disabled={restore.isRunning}
						onPress={restore.run}
					/>
					<TextButton label={t("settings.sign_out")} onPress={leave.run} />
					<TextButton
						label={t("deletion.title")}
						color="danger"
						onPress={() => navigation.navigate("delete_account")}
					/>
				</View>
			</View>
		</Screen>
	);
}
