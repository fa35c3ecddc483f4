import { useNavigation } from "@react-navigation/native";
import type { ItemRef } from "@/contract/items";
import { openScan } from "@/flows/scans/manage-scan";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";

export function useOpenItem(): (item: ItemRef) => void {
	const library = useLibrary();
	const showScan = useAction((id: string) => openScan(library, id));
	const navigation = useNavigation();
	return ({ kind, id }) => {
		switch (kind) {
			case "scan":
				return showScan.run(id);

			case "contact":
				return navigation.navigate("contact", { id });

			case "document":
				return navigation.navigate("document", { id });

			case "code":
				return navigation.navigate("code", { id });
		}
	};
}
