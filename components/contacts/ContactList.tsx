import { useIsFocused, useNavigation } from "@react-navigation/native";
import Share2 from "lucide-react-native/icons/share-2";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ItemList } from "@/components/library/ItemList";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { tw } from "@/constants/theme";
import { type ContactScope, listContactIds } from "@/db/contacts";
import type { ItemFilter } from "@/db/items";
import { useAction } from "@/hooks/useAction";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useLibrary } from "@/hooks/useLibrary";
import { useItemList } from "@/hooks/usePagedList";
import { ExportSheet } from "./ExportSheet";

const TOOLBAR = tw`flex-row flex-wrap items-center justify-end gap-x-4 px-6 pt-1`;

/** The Library's Contacts segment. A selection outlasts a change of search, so it can be built from several. */
export function ContactList({
	filter,
	empty,
}: {
	filter: ItemFilter;
	empty: ReactNode;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { db } = useLibrary();
	const list = useItemList("contact", filter);
	const [selection, setSelection] = useState<Set<string> | null>(null);
	const [exportScope, setExportScope] = useState<ContactScope | null>(null);
	useHardwareBack(useIsFocused() && selection !== null, () =>
		setSelection(null),
	);

	const selectAll = useAction(async () => {
		const ids = await db.read((orm) => listContactIds(orm, filter));
		setSelection((selected) => selected && new Set([...selected, ...ids]));
	});

	function toggle(id: string): void {
		setSelection((selected) => {
			const next = new Set(selected);
			if (!next.delete(id)) next.add(id);
			return next;
		});
	}

	return (
		<>
			{selection ? (
				<View style={TOOLBAR}>
					<IconButton
						icon={X}
						label={t("common.cancel")}
						style={tw`-mx-3 size-11`}
						onPress={() => setSelection(null)}
					/>
					<Text variant="label" aria-live="polite" style={tw`grow`}>
						{t("contacts.selected", { count: selection.size })}
					</Text>
					<TextButton
						label={t("contacts.select_all")}
						onPress={selectAll.run}
					/>
					<IconButton
						icon={Share2}
						color="link"
						label={t("contacts.export")}
						style={tw`-mx-2.5 size-11`}
						disabled={selection.size === 0}
						onPress={() => setExportScope({ ids: [...selection] })}
					/>
				</View>
			) : (
				<View style={TOOLBAR}>
					<IconButton
						icon={UserPlus}
						color="link"
						label={t("contacts.add")}
						style={[tw`size-11`, { marginEnd: "auto" }]}
						onPress={() => navigation.navigate("new_contact")}
					/>
					{list.items?.length ? (
						<>
							<TextButton
								label={t("contacts.select")}
								onPress={() => setSelection(new Set())}
							/>
							<TextButton
								label={t("contacts.export")}
								onPress={() => setExportScope({ filter })}
							/>
						</>
					) : null}
				</View>
			)}
			<ItemList
				list={list}
				empty={empty}
				controlsFor={({ id }) =>
					selection
						? { checked: selection.has(id), onPress: () => toggle(id) }
						: { onLongPress: () => toggle(id) }
				}
			/>
			<ExportSheet scope={exportScope} onClose={() => setExportScope(null)} />
		</>
	);
}
