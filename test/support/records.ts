import { localDayOf } from "@/core/progress/streak";
import { toSearchText } from "@/core/search";

export function scanRecord(id, raw, createdAt = new Date()) {
	return {
		id,
		raw,
		createdAt,
		localDay: localDayOf(createdAt),
		searchText: toSearchText([raw]),
		kind: "text",
		symbology: "qr",
		source: "camera",
		favourite: false,
	};
}
