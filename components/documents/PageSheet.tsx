import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Camera from "lucide-react-native/icons/camera";
import Crop from "lucide-react-native/icons/crop";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { Sheet } from "@/components/ui/Sheet";
import type { DraftPage } from "@/db/schema";

interface PageSheetProps {
	page: DraftPage | undefined;
	total: number;
	onClose(): void;
	onAdjust(id: string): void;
	onRetake(id: string): void;
	onDelete(id: string): void;
	onMove(id: string, position: number): void;
}

/** What can be done with one page. It stays open on a move, so that a page can travel far. */
export function PageSheet({
	page,
	total,
	onClose,
	onAdjust,
	onRetake,
	onDelete,
	onMove,
}: PageSheetProps): ReactNode {
	const { t } = useTranslation();
	const { id = "", position = 0 } = page ?? {};
	const closeAnd = (act: (id: string) => void) => (): void => {
		onClose();
		act(id);
	};
	return (
		<Sheet
			open={page !== undefined}
			onClose={onClose}
			title={t("documents.page_of", { number: position + 1, total })}
		>
			<View>
				<ActionRow
					icon={Crop}
					label={t("documents.adjust_corners")}
					onPress={closeAnd(onAdjust)}
				/>
				<ActionRow
					icon={Camera}
					label={t("common.retake")}
					onPress={closeAnd(onRetake)}
				/>
				<ActionRow
					icon={ArrowUp}
					label={t("documents.move_earlier")}
					disabled={position === 0}
					onPress={() => onMove(id, position - 1)}
				/>
				<ActionRow
					icon={ArrowDown}
					label={t("documents.move_later")}
					disabled={position === total - 1}
					onPress={() => onMove(id, position + 1)}
				/>
				<ActionRow
					icon={Trash}
					color="danger"
					label={t("common.delete")}
					onPress={closeAnd(onDelete)}
				/>
			</View>
		</Sheet>
	);
}
