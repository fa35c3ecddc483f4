import path from "node:path";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { Refusal } from "../http/refusal";

export type Queries = NodePgDatabase;
export type Database = Queries & { $client: pg.Pool };

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
const TIMEOUT_MS = 5000;

/** A lost connection also fails its query, which is where it is reported. */
function ignoreLostConnection(): void {}

async function runMigrations(url: string): Promise<void> {
	const client = new pg.Client({
		connectionString: url,
		connectionTimeoutMillis: TIMEOUT_MS,
	});
	client.on("error", ignoreLostConnection);
	await client.connect().catch((cause) => {
		throw new Error(
			`PostgreSQL cannot be used (${cause.message || cause.code}). Check DATABASE_URL.`,
		);
	});
	try {
		// Processes that start together take turns. The lock ends with the connection.
		await client.query(
			"select pg_advisory_lock(hashtext('quadrel migrations'))",
		);
		await migrate(drizzle(client), {
			migrationsFolder: path.join(__dirname, "../migrations"),
		});
	} finally {
		await client.end();
	}
}

export async function openDatabase(
	url: string,
	poolSize: number,
): Promise<Database> {
	await runMigrations(url);
	const pool = new pg.Pool({
		connectionString: url,
		max: poolSize,
		connectionTimeoutMillis: TIMEOUT_MS,
		query_timeout: TIMEOUT_MS,
		keepAlive: true,
	});
	pool.on("error", ignoreLostConnection);
	pool.on("connect", (client) => client.on("error", ignoreLostConnection));
	return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Unlike Drizzle's own pooled transaction, this discards a connection that failed midway. */
export async function inTransaction<Result>(
	db: Database,
	work: (queries: Queries) => Promise<Result>,
): Promise<Result> {
	const client = await db.$client.connect().catch((cause) => {
		throw new Refusal("unavailable", { cause });
	});
	try {
		const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
		client.release();
		return result;
	} catch (error) {
		client.release(true);
		throw error;
	}
}

/** True when a query failed because PostgreSQL is away, restarting or out of resources. */
export function isDatabaseOutage(error: unknown): boolean {
	if (!(error instanceof DrizzleQueryError)) return false;
	if (!(error.cause instanceof pg.DatabaseError)) return true;
	return /^(08|53|57)/.test(error.cause.code ?? "");
}
