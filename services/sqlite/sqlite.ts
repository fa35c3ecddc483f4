export type SqlValue = string | number | null | Uint8Array;

export interface SqliteConnection {
	/** Runs one statement and gives its rows as arrays of values. */
	query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
	runScript(sql: string): Promise<void>;
	close(): Promise<void>;
}

export interface SqliteService {
	/** Opens the database in this folder, creating both if they are missing. */
	open(folderUri: string): Promise<SqliteConnection>;
}

export const DATABASE_FILE = "library.db";
