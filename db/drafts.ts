import { eq } from "drizzle-orm";
import { DEFAULT_FILTER, MAX_PAGES, type PageFilter } from "@/core/pages/page";
import { Problem } from "@/core/problem";
import type { Orm } from "./database";
import { type DraftPage, draftPages, drafts } from "./schema";

type DraftSettings = { title: string; filter: PageFilter };
/** The document being scanned. An account has one, which may have no pages. */
export type Draft = DraftSettings & { pages: DraftPage[] };

const BLANK = { id: 1, title: "", filter: DEFAULT_FILTER };

export async function readDraft(orm: Orm): Promise<Draft> {
	const [{ title, filter } = BLANK] = await orm.select().from(drafts);
	return {
		title,
		filter,
		pages: await orm.select().from(draftPages).orderBy(draftPages.position),
	};
}

export async function updateDraft(
	orm: Orm,
	changes: Partial<DraftSettings>,
): Promise<void> {
	await orm
		.insert(drafts)
		.values({ ...BLANK, ...changes })
		.onConflictDoUpdate({ target: drafts.id, set: changes });
}

/** Puts the page at its `position`, or last if there are fewer pages. */
export async function insertPage(orm: Orm, page: DraftPage): Promise<void> {
	const count = await orm.$count(draftPages);
	if (count >= MAX_PAGES) throw new Problem("document_full");
	await orm.insert(draftPages).values({ ...page, position: count });
	if (page.position < count) await movePage(orm, page.id, page.position);
}

export async function updatePage(
	orm: Orm,
	id: string,
	changes: Partial<DraftPage>,
): Promise<void> {
	await orm.update(draftPages).set(changes).where(eq(draftPages.id, id));
}

export async function movePage(
	orm: Orm,
	id: string,
	position: number,
): Promise<void> {
	const { pages } = await readDraft(orm);
	const order = pages.filter((page) => page.id !== id);
	order.splice(
		Math.max(0, position),
		0,
		...pages.filter((page) => page.id === id),
	);
	await renumber(orm, order);
}

export async function deletePage(
	orm: Orm,
	id: string,
): Promise<DraftPage | undefined> {
	const [page] = await orm
		.delete(draftPages)
		.where(eq(draftPages.id, id))
		.returning();
	await renumber(orm, (await readDraft(orm)).pages);
	return page;
}

export async function deleteDraft(orm: Orm): Promise<void> {
	await orm.delete(draftPages);
	await orm.delete(drafts);
}

async function renumber(orm: Orm, order: DraftPage[]): Promise<void> {
	for (const [position, page] of order.entries()) {
		if (page.position !== position)
			await updatePage(orm, page.id, { position });
	}
}
