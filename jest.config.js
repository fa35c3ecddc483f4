// Renders the screens as each phone does. Everything else runs under Vitest.
const UNCOMPILED_PACKAGES = [
	"lucide-react-native",
	"@rn-primitives",
	"@shopify",
	"reanimated-color-picker",
	"react-error-boundary",
];

function project(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	const babel = require("jest-expo/jest-preset").transform["\\.[jt]sx?$"];
	const compile = [
		babel[0],
		{
			...babel[1],
			caller: { ...babel[1].caller, platform },
			plugins: ["dynamic-import-node"],
		},
	];
	return {
		preset: `jest-expo/${platform}`,
		// React Native's environment, with a real Skia to draw with.
		testEnvironment: "@shopify/react-native-skia/jestEnv.js",
		testEnvironmentOptions: {
			customExportConditions: ["require", "react-native"],
		},
		roots: ["<rootDir>/test/screens"],
		testMatch: ["**/*.jest.tsx"],
		resolver: "react-native-worklets/jest/resolver.js",
		moduleNameMapper: {
			"^@/(.*)$": "<rootDir>/$1",
		},
		transform: { "\\.mjs$": compile, "\\.[jt]sx?$": compile },
		transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
			pattern.replace(".pnpm|", `.pnpm|${UNCOMPILED_PACKAGES.join("|")}|`),
		),
		setupFiles: [
			"react-native-gesture-handler/jestSetup.js",
			"@shopify/react-native-skia/jestSetup.js",
			"<rootDir>/test/screens/native-modules.js",
		],
	};
}

module.exports = {
	projects: ["ios", "android"].map(project),
	testTimeout: 240_000,
};
