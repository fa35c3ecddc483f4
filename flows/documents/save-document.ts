import type { Size } from "@/core/pages/geometry";
import { bytesPerPage, pdfHtml } from "@/core/pages/pdf";
import { insertDocument } from "@/db/documents";
import { type Draft, deleteDraft, readDraft } from "@/db/drafts";
import { itemFolder } from "@/db/library-files";
import { createTaskQueue } from "@/utils/task-queue";
import { withTimeout } from "@/utils/timeout";
import { DRAFT_FOLDER, thumbnailOf } from "./draft";
import { letScreenUpdate, readStored, type Workbench } from "./workbench";

/** A web view that runs out of memory never answers. */
const PRINT_TIMEOUT_MS = 120_000;

interface SaveRequest {
	title: string;
	paper: Size;
	onProgress(pagesDone: number): void;
}

export function coverPath(id: string): string {
	return `${itemFolder({ kind: "document", id })}/cover.jpg`;
}

const oneSaveAtATime = createTaskQueue();

/** Turns the draft into a document, and gives its id. The draft stays whole until that has worked. */
export function saveDocument(
	bench: Workbench,
	request: SaveRequest,
): Promise<string> {
	const { library } = bench;
	return oneSaveAtATime(async () => {
		const draft = await library.db.read(readDraft);
		// With the first page's id, a second try writes over what a killed save left.
		const [{ id, proofPath }] = draft.pages;
		const folder = itemFolder({ kind: "document", id });
		const pdfPath = `${folder}/document.pdf`;
		try {
			const pageImagePaths = await writePages(bench, draft, folder, request);
			await writePdf(bench, pageImagePaths, pdfPath, request.paper);
			await library.files.copyIn(
				await thumbnailOf(bench, proofPath, draft.filter),
				coverPath(id),
			);
			await library.db.write(async (orm) => {
				await insertDocument(orm, {
					id,
					title: request.title,
					pageImagePaths,
					pdfPath,
					createdAt: new Date(),
				});
				await deleteDraft(orm);
			});
		} catch (error) {
			await library.files.remove(folder);
			throw error;
		}
		await library.files.remove(DRAFT_FOLDER);
		return id;
	});
}

async function writePages(
	bench: Workbench,
	{ pages, filter }: Draft,
	folder: string,
	{ paper, onProgress }: SaveRequest,
): Promise<string[]> {
	const settings = { filter, paper, maxBytes: bytesPerPage(pages.length) };
	const paths: string[] = [];
	for (const page of pages) {
		await letScreenUpdate();
		const path = `${folder}/page-${paths.length + 1}.jpg`;
		const photo = await readStored(bench, page.photoPath);
		await bench.library.files.write(
			path,
			bench.darkroom.makePage(photo, page.crop, settings),
		);
		onProgress(paths.push(path));
	}
	return paths;
}

async function writePdf(
	{ library, files, printer }: Workbench,
	pagePaths: string[],
	pdfPath: string,
	paper: Size,
): Promise<void> {
	const pictures = await Promise.all(
		pagePaths.map((path) => files.readBase64(library.files.uri(path))),
	);
	const printed = await withTimeout(
		printer.print(pdfHtml(pictures, paper), paper),
		PRINT_TIMEOUT_MS,
	);
	await library.files
		.copyIn(printed, pdfPath)
		.finally(() => files.remove(printed));
}
