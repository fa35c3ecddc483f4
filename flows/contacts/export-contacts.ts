import { EXPORT_FORMATS, type ExportFormat } from "@/core/contacts/formats";
import { type ContactScope, listForExport } from "@/db/contacts";
import type { Library } from "@/db/library";
import type { Services } from "@/services/services";
import { datedTitle, shareFile } from "../share-file";

export async function exportContacts(
	services: Pick<Services, "files" | "sharing">,
	library: Library,
	scope: ContactScope,
	format: ExportFormat,
): Promise<void> {
	const { extension, write } = EXPORT_FORMATS[format];
	// As bytes, because a native string conversion may drop the CSV's BOM.
	const bytes = new TextEncoder().encode(
		write(await library.db.read((orm) => listForExport(orm, scope))),
	);
	await shareFile(services, {
		title: datedTitle("contacts"),
		extension,
		write: (uri) => services.files.write(uri, bytes),
	});
}
