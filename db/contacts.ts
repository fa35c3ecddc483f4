import { and, desc, eq, ne, or, type SQL, sql } from "drizzle-orm";
import { type ContactFields, isValidEmail } from "@/core/contacts/fields";
import { isValidPhone, phoneDigits, phoneEnding } from "@/core/contacts/phone";
import { toSearchText } from "@/core/search";
import type { Orm } from "./database";
import { findItem, type ItemFilter, insertItem, matchesFilter } from "./items";
import { type ContactRecord, contacts } from "./schema";

export type ContactScope = { ids: string[] } | { filter: ItemFilter };
type ContactChanges = Partial<
	ContactFields & Pick<ContactRecord, "extraction" | "savedToDevice">
>;

function searchTextOf({
	name,
	company,
	title,
	phones,
	emails,
	address,
}: ContactFields): string {
	return toSearchText([
		name,
		company,
		title,
		...phones,
		...phones.map(phoneDigits),
		...emails,
		address,
	]);
}

export function insertContact(
	orm: Orm,
	contact: ContactFields &
		Pick<ContactRecord, "id" | "cardImagePath" | "extraction">,
): Promise<void> {
	const now = new Date();
	return insertItem(orm, "contact", {
		...contact,
		searchText: searchTextOf(contact),
		savedToDevice: false,
		createdAt: now,
		updatedAt: now,
	});
}

/** False if there is no such contact. */
export async function updateContact(
	orm: Orm,
	id: string,
	changes: ContactChanges,
): Promise<boolean> {
	const current = await findItem(orm, "contact", id);
	if (!current) return false;
	await orm
		.update(contacts)
		.set({
			...changes,
			searchText: searchTextOf({ ...current, ...changes }),
			updatedAt: new Date(),
		})
		.where(eq(contacts.id, id));
	return true;
}

/** Newest first, since that is the card someone may be waiting for. */
export async function nextPendingCard(
	orm: Orm,
): Promise<{ id: string; changedAt: number } | null> {
	const [card] = await orm
		// A number, unlike a date, lets the query cache see that the card is still the same.
		.select({ id: contacts.id, changedAt: sql<number>`${contacts.updatedAt}` })
		.from(contacts)
		.where(eq(contacts.extraction, "pending"))
		.orderBy(desc(contacts.createdAt))
		.limit(1);
	return card ?? null;
}

function inScope(scope: ContactScope): SQL | undefined {
	// As one JSON value, because SQLite limits the number of parameters.
	return "ids" in scope
		? sql`${contacts.id} IN (SELECT value FROM json_each(${JSON.stringify(scope.ids)}))`
		: matchesFilter("contact", scope.filter);
}

const HAS_DETAILS = sql`${contacts.name} || ${contacts.company} || ${contacts.title} || ${contacts.address} || ${contacts.phones} || ${contacts.emails} != '[][]'`;

export async function countForExport(
	orm: Orm,
	scope: ContactScope,
): Promise<{ ready: number; unread: number }> {
	const ready = await orm.$count(contacts, and(inScope(scope), HAS_DETAILS));
	return {
		ready,
		unread: (await orm.$count(contacts, inScope(scope))) - ready,
	};
}

/** Oldest first, without the cards that nothing has been read from. */
export function listForExport(
	orm: Orm,
	scope: ContactScope,
): Promise<ContactFields[]> {
	const { name, company, title, phones, emails, address } = contacts;
	return orm
		.select({ name, company, title, phones, emails, address })
		.from(contacts)
		.where(and(inScope(scope), HAS_DETAILS))
		.orderBy(contacts.createdAt, contacts.id);
}

export async function listContactIds(
	orm: Orm,
	filter: ItemFilter,
): Promise<string[]> {
	const rows = await orm
		.select({ id: contacts.id })
		.from(contacts)
		.where(inScope({ filter }));
	return rows.map((row) => row.id);
}

function identifyingValues({ phones, emails }: ContactFields): string[] {
	return [
		...phones.filter(isValidPhone).map(phoneEnding),
		...emails.filter(isValidEmail).map((email) => toSearchText([email])),
	];
}

/** Another contact with one of these e-mail addresses or phone numbers. */
export async function findLikelyDuplicate(
	orm: Orm,
	id: string,
	contact: ContactFields,
): Promise<ContactRecord | null> {
	const values = identifyingValues(contact);
	if (values.length === 0) return null;
	const mentionsOne = or(
		...values.map((value) => sql`instr(${contacts.searchText}, ${value})`),
	);
	const candidates = await orm
		.select()
		.from(contacts)
		.where(and(ne(contacts.id, id), mentionsOne))
		.limit(100);
	return (
		candidates.find((other) =>
			identifyingValues(other).some((value) => values.includes(value)),
		) ?? null
	);
}
