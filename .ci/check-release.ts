import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
	cpSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	statSync,
	symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

// Builds what would ship, as far as that goes without Apple's and Google's SDKs, and looks inside.

const IOS_PERMISSIONS = [
	"NSCamera",
	"NSContacts",
	"NSLocalNetwork",
	"NSPhotoLibrary",
	"NSPhotoLibraryAdd",
];
const ANDROID_PERMISSIONS = [
	"CAMERA",
	"INTERNET",
	"READ_CONTACTS",
	"READ_EXTERNAL_STORAGE",
	"VIBRATE",
	"WRITE_CONTACTS",
	"WRITE_EXTERNAL_STORAGE",
];
const CONFIG_FILES = [
	"package.json",
	"app.json",
	"app.config.ts",
	"assets",
	"config",
	"i18n",
	"plugins",
];

const root = path.dirname(__dirname);
const scratch = mkdtempSync(path.join(tmpdir(), "quadrel-release-"));

function expo(cwd: string, ...args: string[]): void {
	const env = {
		...process.env,
		// A Metro cache of its own: a shared one keeps another checkout's path to the decoder page.
		TMPDIR: scratch,
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		QUADREL_SERVER_URL: "https://server.example",
	};
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd,
		env,
		stdio: ["ignore", "ignore", "inherit"],
	});
}

function read(file: string): string {
	return readFileSync(path.join(scratch, file), "utf8");
}

function matchesIn(file: string, pattern: RegExp): string[] {
	return [...read(file).matchAll(pattern)].map((match) => match[1]).sort();
}

function checkBundles(): void {
	// Hermes's compiler has no build for Linux on Arm.
	const bytecode =
		process.platform === "linux" && process.arch === "arm64"
			? ["--no-bytecode"]
			: [];
	expo(
		root,
		"export",
		"-p",
		"ios",
		"-p",
		"android",
		"--source-maps",
		"--output-dir",
		path.join(scratch, "dist"),
		...bytecode,
	);
	for (const platform of ["ios", "android"]) {
		const folder = `dist/_expo/static/js/${platform}`;
		const [bundle, sourceMap] = readdirSync(path.join(scratch, folder)).sort();
		const sources: string[] = JSON.parse(
			read(`${folder}/${sourceMap}`),
		).sources.filter((source: string) => !source.includes("node_modules"));
		assert(sources.some((source) => source.endsWith("/app/app.tsx")));
		assert.deepEqual(
			sources.filter((source) =>
				/^\/?(dev|e2e|bench|test|server)\//.test(source.replace(root, "")),
			),
			[],
		);
		console.log(
			`${platform}: ${(statSync(path.join(scratch, folder, bundle)).size / 1e6).toFixed(1)} MB, nothing from dev/`,
		);
	}
}

function checkNativeProjects(): void {
	for (const file of CONFIG_FILES)
		cpSync(path.join(root, file), path.join(scratch, file), {
			recursive: true,
		});
	symlinkSync(
		path.join(root, "node_modules"),
		path.join(scratch, "node_modules"),
	);
	expo(scratch, "prebuild", "--no-install");
	const manifest = "android/app/src/main/AndroidManifest.xml";
	assert.deepEqual(
		matchesIn("ios/Quadrel/Info.plist", /<key>(\w+)UsageDescription/g),
		IOS_PERMISSIONS,
	);
	assert.deepEqual(
		matchesIn(manifest, /android\.permission\.(\w+)"(?![^>]*"remove")/g),
		ANDROID_PERMISSIONS,
	);
	assert.match(
		read(manifest),
		/dataExtractionRules="@xml\/data_extraction_rules"/,
	);
	assert.deepEqual(
		matchesIn(
			"android/app/src/main/res/xml/data_extraction_rules.xml",
			/<include domain="(.+?)" \/>/g,
		),
		['file" path="accounts', 'file" path="mmkv'],
	);
	// Without it, choosing Arabic would restart the app for ever.
	assert.match(read(manifest), /supportsRtl="true"/);
	console.log("Permissions and transfer rules are as expected.");
}

try {
	checkNativeProjects();
	checkBundles();
} finally {
	rmSync(scratch, { recursive: true });
}
