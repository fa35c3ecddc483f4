import { expect, test } from "vitest";
import { createTestPhone } from "@/test/support/app";

const DAY_MS = 24 * 60 * 60 * 1000;
const silent = () => Promise.reject(new Error("The store cannot be reached"));

test.each([
	["cannot be reached", 1, true, silent],
	["cannot be reached", 4, false, silent],
	["has no subscription", 1, false, async () => null],
])(
	"when the store %s %i days after the period's end, access is %s",
	async (_store, days, entitled, getEntitlement) => {
		const phone = await createTestPhone();
		const app = await phone.launch();
		await app.signInAs("ada@example.com");
		const user = phone.server.users.get("ada@example.com");
		user.entitlementExpiresAt = new Date(Date.now() - days * DAY_MS);
		await app.checkEntitlement(app.services);

		user.entitlement = "expired";
		await app.checkEntitlement({
			...app.services,
			billing: { getEntitlement },
		});

		expect(app.session().entitled).toBe(entitled);
	},
);
