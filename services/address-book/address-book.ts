import type { CreateContactRecord } from "expo-contacts";

export type AddressBookEntry = CreateContactRecord;

export interface AddressBook {
	requestAccess(): Promise<boolean>;
	add(entry: AddressBookEntry): Promise<void>;
}
