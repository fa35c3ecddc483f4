import { Contact, requestPermissionsAsync } from "expo-contacts";
import type { AddressBook } from "./address-book";

export const phoneAddressBook: AddressBook = {
	requestAccess: async () => (await requestPermissionsAsync()).granted,
	async add(entry) {
		await Contact.create(entry);
	},
};
