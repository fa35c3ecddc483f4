import { onlineManager } from "@tanstack/react-query";
import { expect, onTestFinished, test } from "vitest";
import { createCollection, listCollections } from "@/db/collections";
import { createTestPhone } from "@/test/support/app";
import { keyValueDisk } from "@/test/support/key-value";

const OWNER = "owner@example.com";
const NEIGHBOUR = "neighbour@example.com";

async function fillLibrary({ library, user }) {
	await library.db.write((orm) => createCollection(orm, user.email));
	await library.files.write("documents/1/page.jpg", Buffer.from(user.email));
}

/** A phone that two people have used, with the owner signed in. */
async function sharedPhone() {
	const phone = await createTestPhone();
	const app = await phone.launch();
	await app.signInAs(NEIGHBOUR);
	await fillLibrary(app.session());
	await app.signOut(app.services);
	await app.signInAs(OWNER);
	await fillLibrary(app.session());
	await phone.files.write(`${phone.files.cacheRoot}Camera/shot.jpg`, OWNER);
	return { phone, app, server: phone.server, id: app.session().user.id };
}

async function expectWhole(phone, { library }, email = OWNER) {
	expect(await library.db.read(listCollections)).toMatchObject([
		{ name: email },
	]);
	expect(
		await phone.files.size(library.files.uri("documents/1/page.jpg")),
	).toBe(email.length);
}

async function expectOwnerGone(phone, app, id) {
	expect(app.session().status).toBe("signed_out");
	expect([phone.mentions(OWNER), phone.mentions(id), phone.token]).toEqual([
		false,
		false,
		null,
	]);
	await app.signInAs(NEIGHBOUR);
	await expectWhole(phone, app.session(), NEIGHBOUR);
}

test("killed after any step, a relaunch ends with everything kept or everything gone", async () => {
	const outcomes = [];
	for (let steps = 0; ; steps++) {
		const { phone, app, server, id } = await sharedPhone();
		phone.stepsLeft = steps;
		const finished = await app.deleteAccount(app.services).then(
			() => true,
			() => false,
		);
		const relaunched = await phone.launch();
		outcomes.push(server.users.has(OWNER) ? "kept" : "gone");
		if (server.users.has(OWNER)) {
			await expectWhole(phone, relaunched.session());
			expect(relaunched.useDevice.getState().deletions).toEqual({});
		} else {
			await expectOwnerGone(phone, relaunched, id);
		}
		if (finished) break;
	}
	expect(outcomes.join()).toMatch(/^(kept,){2}(gone,){8,}gone$/);
});

test.each([
	[{ error: "internal" }, "internal"],
	[{ error: "rate_limited" }, "rate_limited"],
	[{ invalidReply: true }, "invalid_reply"],
])("when the server answers %j, nothing is removed", async (switches, code) => {
	const { phone, app, server } = await sharedPhone();
	Object.assign(server.switches, switches);
	await expect(app.deleteAccount(app.services)).rejects.toMatchObject({ code });
	await expectWhole(phone, (await phone.launch()).session());
});

test("offline, nothing is removed and no marker is written", async () => {
	const { phone, app } = await sharedPhone();
	onlineManager.setOnline(false);
	onTestFinished(() => onlineManager.setOnline(true));
	await expect(app.deleteAccount(app.services)).rejects.toMatchObject({
		code: "unreachable",
	});
	expect(app.useDevice.getState().deletions).toEqual({});
	await expectWhole(phone, app.session());
});

test("when the reply is lost, Retry finishes the wipe", async () => {
	const { phone, app, server, id } = await sharedPhone();
	server.switches.loseReplies = true;
	await expect(app.deleteAccount(app.services)).rejects.toMatchObject({
		code: "unreachable",
	});
	await expectWhole(phone, app.session());
	server.switches.loseReplies = false;
	await app.deleteAccount(app.services);
	expect(app.session().notice).toBe("account_deleted");
	await expectOwnerGone(phone, app, id);
});

test("a confirmed wipe resumes with no server", async () => {
	const { phone, app, server } = await sharedPhone();
	phone.stepsLeft = 3;
	await expect(app.deleteAccount(app.services)).rejects.toThrow("Killed");
	expect(phone.mentions(OWNER)).toBe(true);
	server.switches.loseReplies = true;
	expect((await phone.launch()).session().notice).toBe("account_deleted");
	expect(phone.mentions(OWNER)).toBe(false);
});

test("a failed attempt's marker is cleared, so a later deletion elsewhere wipes nothing", async () => {
	const { phone, app, server, id } = await sharedPhone();
	server.switches.error = "unavailable";
	await expect(app.deleteAccount(app.services)).rejects.toThrow();
	expect(app.useDevice.getState().deletions).toEqual({ [id]: "requested" });
	server.switches.error = undefined;
	await app.checkEntitlement(app.services);

	server.users.delete(OWNER);
	await app.checkEntitlement(app.services);
	expect(app.session().status).toBe("left_behind");
	await expectWhole(phone, app.session());
});

test("one account's marker never wipes another", async () => {
	const { phone, app, server, id } = await sharedPhone();
	app.markDeletion(id, "requested");
	await app.signOut(app.services);
	await app.signInAs(NEIGHBOUR);
	server.users.delete(NEIGHBOUR);
	await app.checkEntitlement(app.services);
	await expectWhole(phone, app.session(), NEIGHBOUR);
});

test("an ordinary 401 signs out and keeps the data, even with a marker", async () => {
	const { phone, app, server } = await sharedPhone();
	server.sessions.clear();
	await expect(app.deleteAccount(app.services)).rejects.toMatchObject({
		code: "unauthorized",
	});
	expect(app.session()).toEqual({
		status: "signed_out",
		notice: "session_ended",
	});
	await app.signInAs(OWNER);
	await expectWhole(phone, app.session());
});

test("a 401 for a token that is no longer in use is ignored", async () => {
	const { app, server } = await sharedPhone();
	let release = null;
	const backend = {
		send: (...args) =>
			new Promise((resolve) => {
				release = resolve;
			}).then(() => app.services.backend.send(...args)),
	};
	const slowCheck = app.checkEntitlement({ ...app.services, backend });
	await expect.poll(() => release).not.toBeNull();
	await app.signOut(app.services);
	server.sessions.clear();
	await app.signInAs(OWNER);
	release();
	await slowCheck;
	expect(app.session().status).toBe("signed_in");
});

test("a phone that was signed out is offered its library when the identity returns", async () => {
	const { phone, app, server, id } = await sharedPhone();
	await app.signOut(app.services);
	server.users.delete(OWNER);
	await app.signInAs(OWNER);
	expect(app.session()).toMatchObject({ status: "left_behind", user: { id } });
	await expectWhole(phone, app.session());

	await app.eraseLibrary(app.services, app.session().library);
	await app.resumeSession(app.services);
	expect(app.session().status).toBe("signed_in");
	expect(await app.session().library.db.read(listCollections)).toEqual([]);
	expect(phone.mentions(id)).toBe(false);
});

test("two requests at once both succeed, and work under way cannot write back", async () => {
	const { phone, app, id } = await sharedPhone();
	const before = app.session();
	await Promise.all([
		app.deleteAccount(app.services),
		app.deleteAccount(app.services),
	]);
	await expect(fillLibrary(before)).rejects.toMatchObject({
		code: "library_closed",
	});
	await expect(
		before.library.files.write("late.jpg", Buffer.from(OWNER)),
	).rejects.toMatchObject({ code: "library_closed" });
	await expectOwnerGone(phone, app, id);
});

test("a reinstall clears the old keychain token", async () => {
	const { phone } = await sharedPhone();
	keyValueDisk.files.clear();
	expect((await phone.launch()).session().status).toBe("signed_out");
	expect(phone.token).toBeNull();
});

test("a keychain read error is not a sign-out", async () => {
	const { phone } = await sharedPhone();
	await expect(
		phone.launch({
			keychain: { read: () => Promise.reject(new Error("Locked")) },
		}),
	).rejects.toThrow("Locked");
	expect((await phone.launch()).session().status).toBe("signed_in");
});
