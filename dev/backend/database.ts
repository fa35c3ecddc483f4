import { randomBytes } from "node:crypto";
import pg from "pg";

export const DEFAULT_DATABASE_URL =
	"postgres://postgres:postgres@localhost:5432/quadrel";

const NO_SUCH_DATABASE = "3D000";
/** The second is what a creation that lost a race reports. */
const ALREADY_EXISTS = ["42P04", "23505"];

export type ThrowawayDatabase = { url: string; drop(): Promise<void> };

function parseUrl(url: string): URL {
	if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url)) return new URL(url);
	throw new Error(
		`DATABASE_URL is not a PostgreSQL address. Write it like ${DEFAULT_DATABASE_URL}`,
	);
}

function withDatabase(url: string, name: string): string {
	return Object.assign(parseUrl(url), { pathname: `/${name}` }).href;
}

/** Runs one statement on a connection of its own. */
export async function query(
	url: string,
	statement: string,
	values?: unknown[],
): Promise<pg.QueryResultRow[]> {
	const client = new pg.Client({
		connectionString: url,
		connectionTimeoutMillis: 10_000,
	});
	await client.connect();
	try {
		return (await client.query(statement, values)).rows;
	} finally {
		await client.end();
	}
}

function explain(url: string, error: pg.DatabaseError): Error {
	const { host } = parseUrl(url);
	return new Error(
		error.severity
			? `PostgreSQL at ${host} refused (${error.message}). Set DATABASE_URL to a user and password that may create databases.`
			: `PostgreSQL cannot be reached at ${host} (${error.code ?? error.message}). Start it, or set DATABASE_URL to one that is running.`,
	);
}

async function createDatabase(url: string, name: string): Promise<void> {
	await query(
		withDatabase(url, "postgres"),
		`create database ${pg.escapeIdentifier(name)}`,
	).catch((error) => {
		if (!ALREADY_EXISTS.includes(error.code)) throw explain(url, error);
	});
}

export async function ensureDatabase(url: string): Promise<void> {
	const name = decodeURIComponent(parseUrl(url).pathname.slice(1));
	await query(url, "select 1").catch((error) => {
		if (error.code !== NO_SUCH_DATABASE) throw explain(url, error);
		return createDatabase(url, name);
	});
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
	const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
	const name = `quadrel_test_${randomBytes(6).toString("hex")}`;
	await createDatabase(serverUrl, name);
	return {
		url: withDatabase(serverUrl, name),
		async drop() {
			await query(
				withDatabase(serverUrl, "postgres"),
				`drop database if exists ${name} with (force)`,
			);
		},
	};
}
