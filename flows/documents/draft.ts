import { WHOLE_PHOTO } from "@/core/pages/geometry";
import { type Crop, MAX_PAGES, type PageFilter } from "@/core/pages/page";
import { deleteDraft, deletePage, insertPage, updatePage } from "@/db/drafts";
import type { Library } from "@/db/library";
import type { DraftPage } from "@/db/schema";
import { newId } from "@/utils/id";
import { createTaskQueue } from "@/utils/task-queue";
import { letScreenUpdate, readStored, type Workbench } from "./workbench";

// Files are written before the row that names them, and removed after it: a kill never loses a page.

export const DRAFT_FOLDER = "draft";
/** Longer than Undo is offered. */
const KEEP_REMOVED_MS = 30_000;

const folderOf = (pageId: string): string => `${DRAFT_FOLDER}/${pageId}`;
// Each proof has a new name, so that no cache shows the one before.
const newProofPath = (pageId: string): string =>
	`${folderOf(pageId)}/${newId()}.jpg`;

/** What can't be removed now goes with the whole folder when the draft ends. */
function dropFiles(library: Library, pageId: string): Promise<void> {
	return library.files.remove(folderOf(pageId)).catch(() => undefined);
}

/** Finds the page in a photo and stores it last in the draft, or in the place of `replacedId`. */
export async function addPage(
	{ library, darkroom }: Workbench,
	jpeg: Uint8Array,
	replacedId?: string,
): Promise<DraftPage> {
	const { found, proof, size } = darkroom.takeIn(jpeg);
	const id = newId();
	const doubt = found ? "unsure" : "not_found";
	const page: DraftPage = {
		id,
		...size,
		position: MAX_PAGES,
		photoPath: `${folderOf(id)}/photo.jpg`,
		proofPath: newProofPath(id),
		crop: { corners: found?.corners ?? WHOLE_PHOTO, turns: 0 },
		doubt: found?.confident ? null : doubt,
	};
	try {
		await library.files.write(page.photoPath, jpeg);
		await library.files.write(page.proofPath, proof);
		await library.db.write(async (orm) => {
			const replaced = replacedId
				? await deletePage(orm, replacedId)
				: undefined;
			await insertPage(orm, { ...page, position: (replaced ?? page).position });
		});
	} catch (error) {
		await dropFiles(library, id);
		throw error;
	}
	if (replacedId) await dropFiles(library, replacedId);
	return page;
}

export async function cropPage(
	bench: Workbench,
	page: DraftPage,
	crop: Crop,
): Promise<void> {
	const { library, darkroom } = bench;
	const proofPath = newProofPath(page.id);
	await library.files.write(
		proofPath,
		darkroom.makeProof(await readStored(bench, page.photoPath), crop),
	);
	await library.db.write((orm) =>
		updatePage(orm, page.id, { crop, proofPath, doubt: null }),
	);
}

/** Gives back the way to undo it. */
export async function removePage(
	library: Library,
	id: string,
): Promise<() => Promise<void>> {
	const page = await library.db.erase((orm) => deletePage(orm, id));
	if (!page) return async () => undefined;
	const timer = setTimeout(() => dropFiles(library, id), KEEP_REMOVED_MS);
	return () => {
		clearTimeout(timer);
		return library.db.write((orm) => insertPage(orm, page));
	};
}

export async function discardDraft(library: Library): Promise<void> {
	await library.db.erase(deleteDraft);
	await library.files.remove(DRAFT_FOLDER);
}

const oneThumbnailAtATime = createTaskQueue();

/** The URI of the page's proof through a filter, made on first use. */
export async function thumbnailOf(
	bench: Workbench,
	proofPath: string,
	filter: PageFilter,
	signal?: AbortSignal,
): Promise<string> {
	const { library, files, darkroom } = bench;
	const path =
		filter === "original"
			? proofPath
			: proofPath.replace(".jpg", `-${filter}.jpg`);
	const uri = library.files.uri(path);
	await oneThumbnailAtATime(async () => {
		if (signal?.aborted || (await files.size(uri))) return;
		await letScreenUpdate();
		await library.files.write(
			path,
			darkroom.filterProof(await readStored(bench, proofPath), filter),
		);
	});
	return uri;
}
