import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CodeType } from "@/contract/items";
import type { ContactFields } from "@/core/contacts/fields";

export type ScanMode = "code" | "card" | "document";

export type TabRoutes = {
	scan: { mode: ScanMode; retakePageId?: string } | undefined;
	create: undefined;
	library: undefined;
	assistant: undefined;
	profile: undefined;
};

export type StackRoutes = {
	first_language: undefined;
	language: undefined;
	sign_in: undefined;
	email_sign_in: undefined;
	email_code: { email: string };
	paywall: undefined;
	delete_account: undefined;
	left_behind: undefined;

	home: NavigatorScreenParams<TabRoutes> | undefined;
	contact: { id: string };
	contact_edit: { id: string };
	card_review: { id: string };
	new_contact: { fields: ContactFields } | undefined;
	code: { id: string };
	code_edit: { id: string };
	new_code: { type: CodeType };
	collection: { id: string };
	collection_items: { id: string };
	pages: undefined;
	corners: { pageId: string };
	document: { id: string };
	settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
	NativeStackScreenProps<StackRoutes, Name>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackRoutes {}
	}
}
