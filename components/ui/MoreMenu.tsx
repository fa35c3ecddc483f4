import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "./ActionRow";
import { Sheet } from "./Sheet";

interface MoreMenuProps {
	open: boolean;
	title: string;
	onClose(): void;
	onRename(): void;
	onDelete(): void;
	/** Rows between Rename and Delete. */
	children?: ReactNode;
}

export function MoreMenu({
	onRename,
	onDelete,
	children,
	...sheet
}: MoreMenuProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Sheet {...sheet}>
			<View>
				<ActionRow
					icon={Pencil}
					label={t("common.rename")}
					onPress={onRename}
				/>
				{children}
				<ActionRow
					icon={Trash}
					color="danger"
					label={t("common.delete")}
					onPress={() => {
						sheet.onClose();
						onDelete();
					}}
				/>
			</View>
		</Sheet>
	);
}
