import { deleteDatabaseAsync } from "expo-sqlite";
import type { Services } from "@/services/services";
import { phoneSqlite } from "@/services/sqlite/phone-sqlite";
import { DATABASE_FILE } from "@/services/sqlite/sqlite";
import { browserFiles } from "./files";
import { switchboard } from "./page-state";

const TOKEN_KEY = "keychain-token";

/** In a browser expo-sqlite keeps databases in a pool of its own, under paths of at most 64 bytes. */
function poolFolder(folderUri: string): string | undefined {
	return /\/accounts\/([^/]+)$/.exec(folderUri)?.[1];
}

export const browserStorage: Pick<Services, "files" | "sqlite" | "keychain"> = {
	files: {
		...browserFiles,
		async remove(uri) {
			if (poolFolder(uri))
				await deleteDatabaseAsync(DATABASE_FILE, poolFolder(uri));
			await browserFiles.remove(uri);
		},
	},
	sqlite: {
		async open(folderUri) {
			// An empty file stands for the database, so that the folder exists as on a phone.
			const standInUri = `${folderUri}/${DATABASE_FILE}`;
			if ((await browserFiles.size(standInUri)) === null)
				await browserFiles.write(standInUri, "");
			const connection = await phoneSqlite.open(
				poolFolder(folderUri) ?? folderUri,
			);
			return {
				...connection,
				async query(sql, params) {
					// Blanking a value takes no room.
					const takesRoom =
						/^insert/i.test(sql) ||
						(/^update/i.test(sql) &&
							!/^update "chat_messages" set "text"/.test(sql));
					if (takesRoom && switchboard.read().diskFull)
						throw new Error("database or disk is full");
					return connection.query(sql, params);
				},
			};
		},
	},
	keychain: {
		read: async () => localStorage.getItem(TOKEN_KEY),
		write: async (token) => localStorage.setItem(TOKEN_KEY, token),
		clear: async () => localStorage.removeItem(TOKEN_KEY),
	},
};
