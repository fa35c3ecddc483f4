import { eq } from "drizzle-orm";
import { previewCode } from "@/core/content/preview";
import { searchTextOf } from "@/core/content/search-text";
import { type CodeContent, cleanContent } from "@/core/designer/content";
import { encodeContent } from "@/core/designer/encode";
import type { Orm } from "./database";
import { findItem, insertItem } from "./items";
import { type CodeRecord, codes } from "./schema";

type Derived = keyof CodeContent | "encoded" | "searchText" | "createdAt";

/** Only a code with a new id counts as created. */
export async function putCode(
	orm: Orm,
	typed: CodeContent,
	code: Omit<CodeRecord, Derived>,
): Promise<void> {
	const encoded = encodeContent(typed);
	const columns = {
		...code,
		...cleanContent(typed),
		encoded,
		searchText: searchTextOf(previewCode(encoded), encoded),
	};
	if (await findItem(orm, "code", code.id))
		await orm.update(codes).set(columns).where(eq(codes.id, code.id));
	else await insertItem(orm, "code", { ...columns, createdAt: code.updatedAt });
}
