import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_FILE, type SqliteService } from "./sqlite";

export const phoneSqlite: SqliteService = {
	async open(folderUri) {
		const database = await openDatabaseAsync(DATABASE_FILE, {}, folderUri);
		return {
			async query(sql, params) {
				const statement = await database.prepareAsync(sql);
				try {
					const result =
						await statement.executeForRawResultAsync<Record<string, unknown>>(
							params,
						);
					return await result.getAllAsync();
				} finally {
					await statement.finalizeAsync();
				}
			},
			runScript: (sql) => database.execAsync(sql),
			close: () => database.closeAsync(),
		};
	},
};
