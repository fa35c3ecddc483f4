import fc from "fast-check";
import { expect, test } from "vitest";
import { summarySchema } from "@/contract/assistant";
import { describeCode, describeContact } from "./summaries";

test.each([
	["WIFI:T:WPA;S:Cafe;P:hunter;;", "Cafe"],
	["wifi:p:hunter;s:Cafe;;", "Cafe"],
	["WIFI:T:WPA;P:hunter;;", ""],
	["Join us: WIFI:S:Cafe;P:a hunter;;", "Join us"],
	["Guest network\nPassword: hunter", "Guest network"],
	["otpauth://totp/Acme:ada?secret=hunter&issuer=Acme", "Acme"],
	["otpauth-migration://offline?data=hunter", ""],
	[
		"https://hunter:hunter@shop.example/menu?token=hunter#hunter",
		"shop.example menu",
	],
	["https://shop.example/reset/hunter7Xq", "shop.example reset"],
	["https://ada:hunter#1@shop.example/", ""],
	["ftp://ada:hunter@files.example/a?hunter", "files.example"],
	["bitcoin:abc?message=hunter", ""],
	[
		"See https://ada:hunter@shop.example/a?hunter today",
		"https://shop.example today",
	],
	["shop.example/a?token=hunter", "shop.example"],
	["mailto:ada@shop.example?subject=Order&body=hunter", "Order"],
	["SMSTO:+15550100:hunter", "+15550100"],
	[
		"BEGIN:VCARD\nVERSION:3.0\nFN:Ada\nORG:Acme\nNOTE:hunter\nURL:https://a.example/?hunter\nEND:VCARD",
		"Acme",
	],
])("the summary of %j keeps its secret", (raw, told) => {
	const summary = JSON.stringify(describeCode(raw));
	expect(summary).not.toMatch(/hunter/i);
	expect(summary).toContain(told);
});

test("a phone code's conference PIN stays on the phone", () => {
	expect(describeCode("tel:+15550100,,987654#").title).toBe("+15550100");
});

test("whatever an item holds, the server accepts its summary", () => {
	const text = fc.string({ unit: "binary", maxLength: 300, size: "max" });
	const start = fc.constantFrom(
		"",
		"https://a.example/",
		"WIFI:S:",
		"mailto:?subject=",
	);
	const contact = fc.record({
		name: text,
		company: text,
		title: text,
		address: text,
		phones: fc.array(text),
		emails: fc.array(text),
	});
	fc.assert(
		fc.property(start, text, contact, (prefix, rest, fields) => {
			for (const description of [
				describeCode(prefix + rest),
				describeContact(fields),
			]) {
				const summary = {
					id: "a",
					kind: "scan",
					day: "2027-03-17",
					...description,
				};
				expect(summarySchema.parse(summary).title.isWellFormed()).toBe(true);
			}
		}),
		{ seed: 7 },
	);
});
