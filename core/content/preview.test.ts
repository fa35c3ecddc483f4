import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { payloads } from "@/test/payloads";
import { previewCode } from "./preview";
import { maskSecrets } from "./secrets";
import { SYMBOLOGIES } from "./symbology";
import { scanTitle } from "./title";

const card = (...lines) => ["BEGIN:VCARD", ...lines, "END:VCARD"].join("\r\n");

test.each([
	[
		"\ufeff HTTPS://A.Example/Menu\r\n\0",
		"url",
		{ host: "a.example", openUrl: "https://a.example/Menu" },
	],
	[
		"WIFI:T:WPA;S:Bar;Grill;P:plum;tree;;\nWelcome",
		"wifi",
		{ ssid: "Bar;Grill", password: "plum;tree" },
	],
	[
		"MATMSG:TO:a@x.example;BODY:Hello; see you;;",
		"text",
		{ body: "Hello; see you" },
	],
	[
		"sms:+12025550100;body=Hi",
		"text",
		{ number: "+12025550100", body: "Hi", canOpen: true },
	],
	[
		card("N:;;;;", "FN:Acme", "ORG:Acme", "X-ABShowAs:COMPANY"),
		"vcard",
		{ name: "", company: "Acme" },
	],
	["www.a.example", "text", { canOpen: false }],
	[
		"wifi:s:Home\\;Net;t:wpa;p:a\\\\;h:TRUE",
		"wifi",
		{
			ssid: "Home;Net",
			password: "a\\",
			security: "WPA",
			hidden: true,
			sensitive: true,
		},
	],
	[
		'WIFI:S:"AB12";P:"pa\\ss";;',
		"wifi",
		{ ssid: "AB12", password: '"pa\\ss"', security: "WPA" },
	],
	[
		"mailto:a+b@x.example?Subject=1+1%20%FF&to=c@x.example&attach=/etc",
		"email",
		{
			to: ["a+b@x.example", "c@x.example"],
			openUrl: "mailto:a%2Bb@x.example,c@x.example?subject=1%2B1%20%25FF",
		},
	],
	[
		"tel:+٤٩ (0)30 12-34;ext=5",
		"phone",
		{ number: "+49301234", extension: "5", openUrl: "tel:+49301234,5" },
	],
	[
		"tel:5550100pp12#",
		"phone",
		{ number: "5550100", openUrl: "tel:5550100,,12%23" },
	],
	[
		"MECARD:N:Oke,Ada;TEL:1;TEL:2;ADR:,,1 Row,Ely;;",
		"text",
		{
			subtype: "mecard",
			name: "Ada Oke",
			phones: ["1", "2"],
			address: "1 Row, Ely",
		},
	],
	[
		"MATMSG:TO:a@x.example;SUB:Hi\\; you;;",
		"text",
		{ subtype: "matmsg", subject: "Hi; you" },
	],
	[
		"SMSTO:555 0100:At 9:15?",
		"text",
		{ subtype: "sms", number: "5550100", body: "At 9:15?" },
	],
	[
		"sms:5550100?body=At%209:15",
		"text",
		{ body: "At 9:15", openUrl: "sms:5550100?body=At%209%3A15" },
	],
	[
		"GEO:-33.9, 18.4,12?q=Old+Pier",
		"text",
		{ subtype: "geo", latitude: -33.9, longitude: 18.4, query: "Old Pier" },
	],
	[
		"BEGIN:VCALENDAR\nBEGIN:VEVENT\nBEGIN:VALARM\nSUMMARY:Ring\nEND:VALARM\nSUMMARY:Fair\nDTSTART;TZID=Asia/Tokyo:20300102T0930\nDTEND:20300103\nEND:VEVENT",
		"text",
		{
			subtype: "event",
			summary: "Fair",
			start: "2030-01-02T09:30:00",
			end: "2030-01-03",
			timeZone: "Asia/Tokyo",
		},
	],
	[
		"otpauth://totp/Shop%3Aada?secret=KEY",
		"text",
		{ issuer: "Shop", account: "ada", secret: "KEY", sensitive: true },
	],
	[
		"BCD\r\n002\r\n1\r\nSCT\r\n\r\nChoir\r\nde11 0000\r\nEUR3,5",
		"text",
		{ subtype: "epc", payee: "Choir", iban: "DE110000", amount: "3.5" },
	],
	[
		"UPI://pay?pa=tea@bank&pn=Tea+Stall&am=4",
		"text",
		{
			payee: "Tea Stall",
			amount: "4",
			currency: "INR",
			openUrl: "upi://pay?pa=tea@bank&pn=Tea+Stall&am=4",
		},
	],
	[
		"00020126250014BR.GOV.BCB.PIX0103key54041.505904LOJA",
		"text",
		{ subtype: "pix", payee: "LOJA", payeeAddress: "key", amount: "1.50" },
	],
	[
		card(
			"N:Oke;Ada;;Dr.;",
			"ORG:Tiles\\, Ltd;Sales",
			"item1.TEL:tel:1",
			"TEL;FAX:2",
			"ADR:;;1 Row\\nFloor 2;E",
			" ly",
		),
		"vcard",
		{
			name: "Dr. Ada Oke",
			company: "Tiles, Ltd",
			phones: ["1"],
			faxes: ["2"],
			address: "1 Row, Floor 2, Ely",
		},
	],
	[card("FN;QUOTED-PRINTABLE:Zo=C3=", "=AB"), "vcard", { name: "Zoë" }],
	[
		card("FN;CHARSET=windows-1251;ENCODING=QUOTED-PRINTABLE:=DF=ED"),
		"vcard",
		{ name: "Ян" },
	],
	[card("N;CHARSET=SHIFT_JIS:\x95\x5c;\x89\xd4"), "vcard", { name: "表 花" }],
	[
		card("FN;CHARSET=SHIFT_JIS:花", "TITLE;CHARSET=UTF-8:Bäcker"),
		"vcard",
		{ name: "花", title: "Bäcker" },
	],
	["begin:vcard\n  fn:Ada\n  end:vcard", "vcard", { name: "Ada" }],
	[
		`${card("FN:Ada")}\n${card("FN:Bo")}`,
		"vcard",
		{ name: "Ada", otherCards: [{ name: "Bo" }] },
	],
])("reads %j", (raw, kind, fields) =>
	expect(previewCode(raw)).toMatchObject({ kind, fields }),
);

test.each([
	["0036000291452", "ean13", "product", { code: "036000291452" }],
	["01234565", "upc_e", "product", { upcA: "012345000065" }],
	[
		"010400638133393110A1\u001d3103000250",
		"code128",
		"product",
		{ gs1: { "01": "04006381333931", 10: "A1", 3103: "000250" } },
	],
	["1012345", "code128", "product", { gs1: undefined }],
	[
		"010400638133393117300101",
		"datamatrix",
		"text",
		{ subtype: "gs1", gs1: { 17: "300101" } },
	],
	["4006381333931", "qr", "text", { text: "4006381333931" }],
	["https://a.example", "code128", "url", { host: "a.example" }],
])("reads %j in %s", (raw, symbology, kind, fields) =>
	expect(previewCode(raw, symbology)).toMatchObject({ kind, fields }),
);

test.each([
	["Java\nScript: go()", "danger", ["unsafe-scheme"], false],
	["\u0001data:text/html,x", "danger", ["unsafe-scheme"], false],
	["https:a.example", "danger", ["malformed"], false],
	["tel:", "danger", ["malformed"], false],
	["tel:,%252a21%2523", "danger", ["dial-code"], false],
	["tel:＊21＃", "danger", ["dial-code"], false],
	["BITCOIN:BC1Q", "caution", ["app-scheme"], true],
	["mailto:a@x.example?BCC=b@x.example", "caution", ["extra-recipients"], true],
	["WIFI:T:wep;S:a;P:b;;", "caution", ["open-wifi"], false],
	["mailto:a@x.example?cc=", "none", [], true],
	["tel:1-800-FLOWERS", "none", [], true],
	["Content: 500 ml", "none", [], false],
	["SN:4711", "none", [], false],
	["Menu\nhttps://a.example", "none", [], false],
])("judges %j", (raw, level, reasons, canOpen) =>
	expect(previewCode(raw)).toMatchObject({
		level,
		reasons,
		fields: { canOpen },
	}),
);

describe("titles and masks", () => {
	test.each([
		["WIFI:S:Home;P:hunter\\;2;;", "Home"],
		["WIFI:S:Home;P:my;hunter2;;", "Home"],
		[" wifi:p:hunter2", "wifi:p:••••••••"],
		["otpauth://totp/Shop:ada?%53ecret=hunter2", "Shop · ada"],
		[
			"otpauth-migration://offline?data=hunter2",
			"otpauth-migration://offline?data=••••••••",
		],
	])("keep the secret of %s", (raw, title) => {
		expect(scanTitle(raw)).toBe(title);
		expect(maskSecrets(raw)).not.toMatch(/hunter|2/);
	});

	test.each(["\n", "\r\n", "\r", " \n ", ";\n", "\t", ",", ", ", " "])(
		"Wi-Fi fields parted by %j read like a clean code's",
		(gap) => {
			for (const end of ["", ";;", "\n", "\n;;"]) {
				const raw = `WIFI:${["T:WPA", "S:Flat A:1", "P:hunter 2"].join(gap)}${end}`;
				expect(previewCode(raw).fields).toMatchObject({
					security: "WPA",
					password: "hunter 2",
				});
				expect(scanTitle(raw)).toBe("Flat A:1");
				expect(maskSecrets(raw)).not.toMatch(/hunter|2/);
			}
		},
	);

	test("a long host keeps its end, and long text its start", () => {
		expect(scanTitle(`https://${"bank.".repeat(30)}trap.test/x`)).toBe(
			"…trap.test",
		);
		expect(scanTitle("😀".repeat(99))).toBe(`${"😀".repeat(79)}…`);
	});
});

describe("for any text", () => {
	test("the preview never throws, and offers only an address that it checked", () => {
		const text = fc.oneof(
			{ arbitrary: payloads, weight: 9 },
			fc.string({ unit: "binary" }),
		);
		fc.assert(
			fc.property(text, fc.constantFrom(...SYMBOLOGIES), (raw, symbology) => {
				const { fields, level, reasons } = previewCode(raw, symbology);
				expect(fields.canOpen).toBe(fields.openUrl !== null);
				expect(fields.openUrl ?? "").not.toMatch(/^javascript:/i);
				expect(level === "none").toBe(reasons.length === 0);
				expect(
					Array.from(scanTitle(raw, symbology)).length,
				).toBeLessThanOrEqual(80);
			}),
			{ seed: 3, numRuns: 5000 },
		);
	});

	test("an escaped Wi-Fi name and password come back whole", () => {
		const escaped = (value) => value.replace(/[\\;,:"]/g, "\\$&");
		fc.assert(
			fc.property(fc.string(), fc.string(), (ssid, password) => {
				const { fields } = previewCode(
					`WIFI:T:WPA;S:${escaped(ssid)};P:${escaped(password)};;`,
				);
				expect(fields).toMatchObject({ ssid, password });
			}),
			{ seed: 3, numRuns: 1000 },
		);
	});
});
