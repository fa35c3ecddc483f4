import fc from "fast-check";
import { expect, test } from "vitest";
import { previewCode } from "@/core/content/preview";
import { withLineFeeds } from "@/core/line-breaks";
import { emptyContent, PAYLOAD_SCHEMAS } from "./content";
import { encodeContent } from "./encode";

const awkwardText = fc.string({
	minLength: 1,
	unit: fc.oneof(
		fc.constantFrom(...'\\;,:"%&?=#+ \nab01'),
		fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
	),
});
const line = awkwardText
	.map((text) => text.replace(/\s+/g, " ").trim())
	.filter(Boolean);
const phone = fc.stringMatching(/^\+?\d{5,20}$/);

const ROUND_TRIPS = {
	url: [
		fc.record({
			url: fc.webUrl({ withQueryParameters: true, withFragments: true }),
		}),
		({ url }) => ({ openUrl: new URL(url).href }),
	],
	text: [fc.record({ text: awkwardText.map((text) => `A ${text}`) })],
	wifi: [
		fc.record({
			ssid: awkwardText,
			password: awkwardText,
			security: fc.constantFrom("WPA", "WEP"),
		}),
	],
	vcard: [
		fc.record({
			name: line,
			company: line,
			title: line,
			phones: fc.array(phone, { maxLength: 3 }),
			emails: fc.array(fc.emailAddress(), { maxLength: 3 }),
			address: line.map((text) => `1 ${text} Street`),
		}),
	],
	email: [
		fc.record({ address: fc.emailAddress(), subject: line, body: awkwardText }),
		({ address, subject, body }) => ({
			to: [address],
			cc: [],
			bcc: [],
			subject,
			body: withLineFeeds(body).replaceAll("\n", "\r\n"),
		}),
	],
	phone: [fc.record({ number: phone })],
};

test.each(Object.keys(ROUND_TRIPS))(
	"the scanner gives back what a %s code encodes",
	(type) => {
		const [payloads, expected = (payload) => ({ ...payload })] =
			ROUND_TRIPS[type];
		fc.assert(
			fc.property(payloads, (payload) => {
				expect(previewCode(encodeContent({ type, payload }))).toMatchObject({
					kind: type,
					fields: expected(payload),
				});
			}),
			{ seed: 7, numRuns: 500 },
		);
	},
);

test.each([
	[
		"wifi",
		{ ssid: "Home;Net", password: '\\;,:"' },
		String.raw`WIFI:T:WPA;S:Home\;Net;P:\\\;\,\:\";;`,
	],
	[
		"wifi",
		{ ssid: "Café", password: "left over", security: "nopass" },
		"WIFI:T:nopass;S:Café;;",
	],
	["url", { url: " Example.com/Menu\n" }, "https://example.com/Menu"],
	["url", { url: "example.com:8080" }, "https://example.com:8080/"],
	["url", { url: "HTTP://intranet" }, "http://intranet/"],
	["url", { url: "\u200fmünchen.de" }, "https://xn--mnchen-3ya.de/"],
	["email", { address: " mailto:a@example.com " }, "mailto:a@example.com"],
	["phone", { number: "+44 (0)20 7946-0123" }, "tel:+442079460123"],
	["phone", { number: "(020) 7946 0123 ext. 12" }, "tel:02079460123,12"],
	["phone", { number: "＋٩٦٦ ٥٠ ١٢٣ ٤٥٦٧" }, "tel:+966501234567"],
])("%s typed as %j", (type, typed, encoded) => {
	const payload = { ...emptyContent(type).payload, ...typed };
	expect(PAYLOAD_SCHEMAS[type].safeParse(payload).success).toBe(true);
	expect(encodeContent({ type, payload })).toBe(encoded);
});

test.each([
	...[
		"",
		"menu",
		"a@example.com",
		"ftp://example.com",
		"javascript:alert(1)",
		"a.com b.com",
		"12345",
	].map((url) => ["url", { url }, "url"]),
	["text", { text: " \n" }, "text"],
	["wifi", { password: "secret" }, "ssid"],
	["wifi", { ssid: "Home" }, "password"],
	["email", { address: "a@b" }, "email"],
	["phone", { number: "1234" }, "phone"],
])("%s refuses %j", (type, typed, fault) => {
	const { error } = PAYLOAD_SCHEMAS[type].safeParse({
		...emptyContent(type).payload,
		...typed,
	});
	expect(error?.issues.map(({ message }) => message)).toEqual([fault]);
});
