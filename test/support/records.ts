import { WHOLE_PHOTO } from "@/core/pages/geometry";
import { localDayOf } from "@/core/progress/streak";
import { toSearchText } from "@/core/search";
import { insertItem } from "@/db/items";
import { draftPages, drafts } from "@/db/schema";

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

export async function insertDocumentAndDraft(orm) {
	const folder = "documents/lease";
	await insertItem(orm, "document", {
		id: "lease",
		title: "Lease",
		searchText: "lease",
		createdAt: new Date(),
		pageCount: 1,
		pageImagePaths: [`${folder}/1.jpg`],
		pdfPath: `${folder}/lease.pdf`,
	});
	await orm
		.insert(drafts)
		.values({ id: 1, title: "Receipt", filter: "colour" });
	await orm.insert(draftPages).values({
		id: "page",
		position: 0,
		photoPath: "draft/photo.jpg",
		proofPath: "draft/proof.jpg",
		width: 300,
		height: 400,
		crop: { corners: WHOLE_PHOTO, turns: 0 },
	});
}
