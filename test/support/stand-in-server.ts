import { randomUUID } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { onTestFinished } from "vitest";
import { ERROR_STATUS } from "@/contract/errors";

export const FIXED_CONTACT = {
	name: "Amara Okafor",
	company: "Northgate Bank",
	title: "Risk Lead",
	phones: ["+44 20 7946 0123"],
	emails: ["amara@northgate.example"],
	address: "12 Harbour Street, London",
};

/**
 * An in-memory backend for testing how the app takes each kind of reply. Its switches:
 * `delay` (a promise to wait for), `error` (a code), `answer`, `invalidReply` and `loseReplies`.
 */
export async function startStandInServer() {
	const switches = {};
	const users = new Map();
	const sessions = new Map();
	const refuse = (response, code) =>
		response
			.status(ERROR_STATUS[code])
			.json({ error: { code, message: code } });

	const app = express()
		.use(express.json({ limit: "1mb" }))
		.use(async (request, response, next) => {
			await switches.delay;
			if (switches.error) return refuse(response, switches.error);
			if (switches.invalidReply)
				return response.send("<html>Welcome to the hotel Wi-Fi</html>");
			if (switches.loseReplies) request.socket.destroy();
			next();
		})
		.post("/auth/session", ({ body: { email, locale } }, response) => {
			if (!users.has(email)) {
				users.set(email, {
					id: randomUUID(),
					providerId: `email:${email}`,
					email,
					locale,
					createdAt: new Date(),
					entitlement: "active",
					entitlementExpiresAt: null,
				});
			}
			const token = randomUUID();
			sessions.set(token, users.get(email));
			response.json({ token, user: users.get(email) });
		})
		.use((request, response, next) => {
			request.token = request.headers.authorization?.replace("Bearer ", "");
			request.user = sessions.get(request.token);
			if (!request.user) return refuse(response, "unauthorized");
			if (users.get(request.user.email) !== request.user)
				return refuse(response, "account_deleted");
			next();
		})
		.delete(
			"/auth/session",
			({ token }, response) =>
				sessions.delete(token) && response.sendStatus(204),
		)
		.delete(
			"/me",
			({ user }, response) =>
				users.delete(user.email) && response.sendStatus(204),
		)
		.get("/me", ({ user }, response) => response.json({ user }))
		.post("/ai/ask", ({ body: { items } }, response) =>
			response.json(
				switches.answer ?? {
					text: `It is ${items[0]?.title}.`,
					citedItemIds: items.slice(0, 1).map(({ id }) => id),
				},
			),
		)
		.post("/ai/card", (_request, response) =>
			response.json({ fields: FIXED_CONTACT }),
		);

	const server = app.listen(0, "127.0.0.1");
	await once(server, "listening");
	onTestFinished(() => server.close().closeAllConnections());
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		app,
		switches,
		users,
		sessions,
	};
}
