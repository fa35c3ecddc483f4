import { readFile } from "node:fs/promises";
import { Router } from "express";
import { query } from "./database";

/** `GET /traces?text=…` names the tables that hold the text, and "log" if the server's log does. */
export function traceRoutes(databaseUrl: string, logFile: string): Router {
	return Router().get("/traces", async (request, response) => {
		const places = await query(
			databaseUrl,
			`SELECT table_name AS name, query_to_xml(format('TABLE %I.%I', table_schema, table_name), true, false, '')::text AS content
			FROM information_schema.tables WHERE table_schema NOT IN ('pg_catalog', 'information_schema')`,
		);
		places.push({ name: "log", content: await readFile(logFile, "utf8") });
		response.json(
			places
				.filter(({ content }) =>
					String(content).includes(String(request.query.text)),
				)
				.map(({ name }) => name),
		);
	});
}
