import type { ItemRef } from "@/contract/items";

export function useOpenItem(): (item: ItemRef) => void {
	return ({ kind }) => {
		switch (kind) {
			case "scan":
				return;

			case "contact":
				return;

			case "document":
				return;

			case "code":
				return;
		}
	};
}
