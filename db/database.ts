import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { Problem } from "@/core/problem";
import type { SqliteConnection } from "@/services/sqlite/sqlite";
import { createTaskQueue } from "@/utils/task-queue";
import { MIGRATIONS } from "./migrations";

export type Orm = SqliteRemoteDatabase;
type Work<T> = (orm: Orm) => Promise<T>;

/**
 * One connection behind a queue: expo-sqlite's own transactions either let other queries
 * in or open a second connection that lacks the pragmas. Work must not call the database again.
 */
export interface Database {
	read<T>(work: Work<T>): Promise<T>;
	/** Runs in a transaction, then tells the listeners. */
	write<T>(work: Work<T>): Promise<T>;
	/** A write whose deleted rows leave no trace in the database's files. */
	erase<T>(work: Work<T>): Promise<T>;
	onChange(listener: () => void): () => void;
	close(): Promise<void>;
}

async function inTransaction<T>(
	connection: SqliteConnection,
	work: () => Promise<T>,
): Promise<T> {
	await connection.runScript("BEGIN IMMEDIATE");
	try {
		const result = await work();
		await connection.runScript("COMMIT");
		return result;
	} catch (error) {
		// On a full disk SQLite has rolled back already.
		await connection.runScript("ROLLBACK").catch(() => undefined);
		throw error;
	}
}

async function prepare(connection: SqliteConnection): Promise<void> {
	await connection.runScript(
		"PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -32000;",
	);
	const [[version]] = await connection.query("PRAGMA user_version", []);
	for (let index = Number(version); index < MIGRATIONS.length; index++) {
		await inTransaction(connection, () =>
			connection.runScript(
				`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`,
			),
		);
	}
}

export async function openDatabase(
	connection: SqliteConnection,
): Promise<Database> {
	try {
		await prepare(connection);
	} catch (error) {
		await connection.close();
		throw error;
	}

	const orm = drizzle(
		async (sql, params, method) => {
			const rows = await connection.query(sql, params);
			return { rows: method === "get" ? rows[0] : rows };
		},
		// Drizzle reads `casing` only from its third argument.
		undefined,
		{ casing: "snake_case" },
	);
	const enqueue = createTaskQueue();
	const listeners = new Set<() => void>();
	let closing: Promise<void> | undefined;

	async function read<T>(work: Work<T>): Promise<T> {
		if (closing) throw new Problem("library_closed");
		return enqueue(() => work(orm));
	}

	async function write<T>(work: Work<T>): Promise<T> {
		const result = await read(() => inTransaction(connection, () => work(orm)));
		for (const listener of listeners) listener();
		return result;
	}

	return {
		read,
		write,
		async erase(work) {
			const [result] = await Promise.all([
				write(work),
				read(() => connection.runScript("PRAGMA wal_checkpoint(TRUNCATE)")),
			]);
			return result;
		},
		onChange(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		close() {
			listeners.clear();
			closing ??= enqueue(() => connection.close());
			return closing;
		},
	};
}
