import { phoneAddressBook } from "./address-book/phone-address-book";
import { phoneDirection } from "./direction/phone-direction";
import { phoneFiles } from "./files/phone-files";
import { phoneKeychain } from "./keychain/phone-keychain";
import { phonePhotos } from "./photos/phone-photos";
import { phonePrinter } from "./printer/phone-printer";
import type { Services } from "./services";
import { phoneSharing } from "./sharing/phone-sharing";
import { phoneSqlite } from "./sqlite/phone-sqlite";

export const phoneServices: Omit<Services, "backend" | "billing"> = {
	addressBook: phoneAddressBook,
	direction: phoneDirection,
	files: phoneFiles,
	keychain: phoneKeychain,
	printer: phonePrinter,
	photos: phonePhotos,
	sharing: phoneSharing,
	sqlite: phoneSqlite,
};
