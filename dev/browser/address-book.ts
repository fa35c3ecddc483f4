import type { AddressBook } from "@/services/address-book/address-book";
import { switchboard } from "./page-state";

export const browserAddressBook: AddressBook = {
	requestAccess: async () => !switchboard.read().contactsDenied,
	add: async (entry) =>
		switchboard.set({
			savedContacts: [...switchboard.read().savedContacts, entry],
		}),
};
