// Phones run Hermes, whose regular expressions, Unicode data and globals are not Node's.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { previewCode } from "@/core/content/preview";
import { scanTitle } from "@/core/content/title";
import { payloads } from "@/test/payloads";

const VM = {
	"linux x64": "linux64-bin",
	"darwin x64": "osx-bin",
	"darwin arm64": "osx-bin",
}[`${process.platform} ${process.arch}`];

// The stand-alone VM is older than the phone's, which has atob.
const ATOB = `globalThis.atob = (text) => text.replace(/=/g, "").replace(/./g, (letter) =>
	"ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/".indexOf(letter).toString(2).padStart(6, "0"),
).replace(/.{1,8}/g, (bits) => (bits.length === 8 ? String.fromCharCode(parseInt(bits, 2)) : ""));`;

const TEXTS = [
	"https://pаypal.example/",
	"https://сахар.example/",
	"https://BÜCHER。example/?u=%2F%2Fb.example",
	"https://例え.test/",
	"tel:＊21＃",
	"BEGIN:VCARD\nFN;CHARSET=SHIFT_JIS;QUOTED-PRINTABLE:=8C=A9\nORG;QUOTED-PRINTABLE:Zo=C3=AB\nTITLE;CHARSET=KOI8-R:\xf1",
	...fc.sample(payloads, { seed: 3, numRuns: 3000 }),
];

test.skipIf(!VM)("Hermes previews codes as Node does", () => {
	const { outputFiles } = buildSync({
		stdin: {
			resolveDir: path.join(import.meta.dirname, ".."),
			contents: `
				import { previewCode } from "./core/content/preview";
				import { scanTitle } from "./core/content/title";
				for (const text of ${JSON.stringify(TEXTS)}) print(escape(JSON.stringify([previewCode(text), scanTitle(text)])));`,
		},
		banner: { js: ATOB },
		bundle: true,
		write: false,
		platform: "neutral",
		mainFields: ["main"],
		conditions: ["react-native"],
	});
	const { code } = transformSync(outputFiles[0].text, {
		filename: "previews.js",
		compact: true,
		presets: [
			[
				"babel-preset-expo",
				{ enableBabelRuntime: false, unstable_transformProfile: "default" },
			],
		],
	});
	const folder = mkdtempSync(path.join(tmpdir(), "quadrel-hermes-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	const script = path.join(folder, "previews.js");
	writeFileSync(script, code);

	const output = execFileSync(
		require.resolve(`hermes-engine-cli/${VM}/hermes`),
		["-w", script],
		{ encoding: "utf8", maxBuffer: 1e8 },
	);
	const answers = output
		.trim()
		.split("\n")
		.map((line) => JSON.parse(unescape(line)));
	expect(answers).toEqual(
		TEXTS.map((text) => [previewCode(text), scanTitle(text)]),
	);
});
