import { create } from "zustand";
import type { User } from "@/contract/account";
import type { Library } from "@/db/library";
import {
	type AccountSettings,
	type Preferences,
	writeAccountSettings,
} from "./account-settings";

export type SignInNotice =
	"session_ended" | "account_deleted" | "library_erased";

export interface SignedIn extends AccountSettings {
	status: "signed_in";
	token: string;
	library: Library;
	entitled: boolean;
}

/** A library whose account was deleted somewhere else. It is the only copy, so its owner decides. */
export interface LeftBehind {
	status: "left_behind";
	user: User;
	library: Library;
}

export type Session =
	| { status: "starting" }
	| { status: "signed_out"; notice?: SignInNotice }
	| SignedIn
	| LeftBehind;

export const useSession = create<Session>(() => ({ status: "starting" }));

export function setSession(session: Session): void {
	useSession.setState(session, true);
}

export function signedInSession(): SignedIn | null {
	const session = useSession.getState();
	return session.status === "signed_in" ? session : null;
}

export function updateSignedIn(
	changes: Partial<Pick<SignedIn, "user" | "preferences" | "entitled">>,
): void {
	const session = signedInSession();
	// A closed library is being erased, and a late reply must not write its settings back.
	if (!session || session.library.signal.aborted) return;
	const updated = { ...session, ...changes };
	writeAccountSettings(updated);
	setSession(updated);
}

export function usePreference(name: keyof Preferences): boolean {
	return useSession(
		(session) => session.status === "signed_in" && session.preferences[name],
	);
}

export function setPreference(name: keyof Preferences, value: boolean): void {
	const session = signedInSession();
	if (session)
		updateSignedIn({ preferences: { ...session.preferences, [name]: value } });
}

/** The owner of the open library. */
export function useUser(): User | null {
	return useSession((session) => ("user" in session ? session.user : null));
}
