import { launchImageLibraryAsync } from "expo-image-picker";
import ImageIcon from "lucide-react-native/icons/image";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { IconButton } from "@/components/ui/IconButton";
import { tw } from "@/constants/theme";
import { readLogo } from "@/flows/designer/read-logo";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";

interface LogoRowProps {
	hasLogo: boolean;
	onChange(logo: Uint8Array | null): void;
}

export function LogoRow({ hasLogo, onChange }: LogoRowProps): ReactNode {
	const { t } = useTranslation();
	const { files } = useServices();
	const pick = useAction(async () => {
		const { assets } = await launchImageLibraryAsync({
			mediaTypes: "images",
			quality: 1,
		});
		const [photo] = assets ?? [];
		if (photo) onChange(await readLogo(files, photo.uri));
	});
	return (
		<View style={tw`flex-row items-center`}>
			<View style={tw`flex-1`}>
				<ActionRow
					icon={ImageIcon}
					color="link"
					label={t(hasLogo ? "designer.change_logo" : "designer.add_logo")}
					disabled={pick.isRunning}
					onPress={pick.run}
				/>
			</View>
			{hasLogo && (
				<IconButton
					icon={Trash}
					color="danger"
					label={t("designer.remove_logo")}
					onPress={() => onChange(null)}
				/>
			)}
		</View>
	);
}
