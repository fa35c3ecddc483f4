import { openDatabase } from "../database/connect";
import { grantAccess } from "./grant";

async function main(): Promise<void> {
	const [account, until] = process.argv.slice(2);
	if (!account || !until)
		throw new Error(
			"Usage: npm run grant -w server -- EMAIL_OR_ID YYYY-MM-DD|none",
		);
	if (!process.env.DATABASE_URL)
		throw new Error("Set DATABASE_URL to the server's database.");
	const db = await openDatabase(process.env.DATABASE_URL, 1);
	try {
		const { id, entitlement, entitlementExpiresAt } = await grantAccess(
			db,
			account,
			until,
		);
		console.log(`${id}: ${entitlement} ${entitlementExpiresAt ?? ""}`.trim());
	} finally {
		await db.$client.end();
	}
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
