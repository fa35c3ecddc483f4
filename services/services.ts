import type { AddressBook } from "./address-book/address-book";
import type { Backend } from "./backend/backend";
import type { BillingService } from "./billing/billing";
import type { DirectionService } from "./direction/direction";
import type { FileService } from "./files/files";
import type { Keychain } from "./keychain/keychain";
import type { PhotoLibrary } from "./photos/photos";
import type { Printer } from "./printer/printer";
import type { SharingService } from "./sharing/sharing";
import type { SqliteService } from "./sqlite/sqlite";

/** All that differs between a phone and a browser. An entry builds it and hands it to `<App>`. */
export interface Services {
	addressBook: AddressBook;
	backend: Backend;
	/** Null until a store is handed in. */
	billing: BillingService | null;
	direction: DirectionService;
	files: FileService;
	keychain: Keychain;
	printer: Printer;
	photos: PhotoLibrary;
	sharing: SharingService;
	sqlite: SqliteService;
}
