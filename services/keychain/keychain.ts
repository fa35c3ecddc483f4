/** Holds the session token. */
export interface Keychain {
	read(): Promise<string | null>;
	write(token: string): Promise<void>;
	clear(): Promise<void>;
}
