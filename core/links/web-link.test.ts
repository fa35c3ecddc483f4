import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { inReadingOrder, revealAll, revealInText } from "./hidden-characters";
import { checkWebLink } from "./web-link";
import { WELL_KNOWN_DOMAINS } from "./well-known";

const reasonsOf = (link) =>
	checkWebLink(link)
		.warnings.map(({ reason }) => reason)
		.sort()
		.join(" ");

describe("ordinary links get no warning", () => {
	test.each([
		"HTTPS://CAFE.EXAMPLE/MENU",
		"https://cafe.example.:443/@chef?mail=a@b.example",
		"https://www.amazon.com.br/x",
		"https://maps.google.co.uk/",
		"https://apple.forum.example/",
		"https://www.tax.service.gov.uk/",
		"https://finance.example/",
		"https://www.amazon.com.be/dp/1",
		"https://e-visa.gov.uz/",
		"https://telegra.ph/a",
		"https://shope.ee/a",
		"https://dh1.hosting.example/",
		"https://maps.app.goo.gl/abc",
		"https://a.example/in?next=https%3A%2F%2Fwww.a.example%2F",
		"https://a.example/?utm_source=www.b.example&data=AB//cd",
		"https://a.example/?folder=C:\\temp&file=app.apk",
		"https://a.example/می\u200cخواهم",
	])("%s", (link) => expect(reasonsOf(link)).toBe(""));

	test("the well-known sites themselves", () => {
		expect(
			WELL_KNOWN_DOMAINS.filter((domain) =>
				reasonsOf(`https://www.${domain}/`),
			),
		).toEqual([]);
	});
});

test.each([
	["http://a.example/", "not-https"],
	["https://müller.example/", "international"],
	["https://XN--MLLER-KVA.example/", "international"],
	["https://mu\u0308ller.example/", "international"],
	["https://abc東京.example/", "international"],
	["https://сахар.ru/", "international"],
	["https://сахар.рф/", "international"],
	["https://نامه\u200cای.example/", "international"],
	["https://сахар.example/", "international lookalike"],
	["https://tοwn.example/", "international lookalike"],
	["https://nétflix.example/", "international lookalike"],
	["https://vvhatsapp.example/", "lookalike"],
	["https://bank.com\u2215login.a.example/", "international lookalike"],
	["https://amazone.example/", "near-name"],
	["https://my_paypal.com.a.example/", "known-name-as-subdomain"],
	["https://a.example/?u=https://a.example;@b.example", "carries-link"],
	["https://g00gle.example/", "lookalike"],
	["https://rnicrosoft.example/", "lookalike"],
	["https://paypa1.pages.example/", "lookalike"],
	["https://netfilx.example/", "near-name"],
	["https://amazonn.example/", "near-name"],
	["https://royal-mal.example/", "near-name"],
	["https://10.0.0.1:81/", "ip-host port"],
	["https://012.0.0.1/", "ip-disguised ip-host"],
	["https://10.1/", "ip-disguised ip-host"],
	["https://bit.ly./x", "shortener"],
	["https://a.example/#https://b.example", "carries-link"],
	[
		"https://a.example/?u=https%2525253A%2525252F%2525252Fb.example",
		"carries-link",
	],
	["https://a.example/?u=https://a.example@b.example", "carries-link"],
	["https://a.example/?u=https://a.example/?v=//b.example", "carries-link"],
	["https://one.github.io/?u=https://two.github.io", "carries-link"],
	["https://ａ.example/", "host-rewritten"],
	["https://@a.example/", "userinfo"],
	["https://dhl.de.parcel.example/", "known-name-as-subdomain"],
	["https://my-amazon.co.uk.a.example/", "known-name-as-subdomain"],
	["https://www.gov.uk-refund.example/", "known-name-as-subdomain"],
	["https://a\u00adb.example/", "hidden-chars"],
	["https://a.example/x\ty", "hidden-chars"],
	["https://\\a.example/", "backslash"],
	["https://a.example/App%2EAPK#top", "app-download"],
	["https://a.example:99999/", "malformed"],
	[`https://${"ü".repeat(3000)}.example/`, "malformed"],
])("case %# warns of what is wrong", (link, reasons) =>
	expect(reasonsOf(link)).toBe(reasons),
);

test("a decoy is named, and the highlighted host is the real one", () => {
	expect(
		checkWebLink("https://city.example@pay.fees.test/city.example"),
	).toMatchObject({
		fields: {
			host: "pay.fees.test",
			site: "fees.test",
			written: {
				before: "https://city.example@",
				host: "pay.fees.test",
				after: "/city.example",
			},
		},
		warnings: [{ reason: "userinfo", subject: "city.example" }],
	});
});

test("hidden characters are written out", () => {
	expect(revealAll("a\u202eb\nc")).toBe("a‹U+202E›b‹U+000A›c");
	expect(revealInText("a\u202eb\nc\u200cd\u001d")).toBe(
		"a‹U+202E›b\nc\u200cd‹GS›",
	);
});

test("right-to-left parts of an address keep their places", () => {
	expect(inReadingOrder(["https://", "a.example"])).toEqual([
		"https://",
		"a.example",
	]);
	expect(inReadingOrder(["موقع.مصر", "/بنك"])).toEqual([
		"موقع\u200e.مصر",
		"\u200e/بنك",
	]);
});

test("the link is never cut, and the address that opens has the host that was shown", () => {
	const piece = fc.constantFrom(
		..."a b.example @ : / \\ ? # . 1 %2e ü \t [ ]".split(" "),
	);
	fc.assert(
		fc.property(fc.array(piece), (pieces) => {
			const link = `https://${pieces.join("")}`;
			const { fields, openUrl } = checkWebLink(link);
			expect(Object.values(fields.written).join("")).toBe(link);
			expect(openUrl ? new URL(openUrl).hostname : null).toBe(fields.host);
		}),
		{ seed: 3, numRuns: 2000 },
	);
});
