// A layer may import its own folders and those below it.
const LAYERS = [
	"app",
	"components",
	"hooks",
	"stores|flows",
	"db|services",
	"config|constants|i18n|utils",
	"core",
	"contract",
];

module.exports = {
	forbidden: [
		...LAYERS.slice(1).map((layer, index) => ({
			name: "imports-run-one-way",
			from: { path: `^(${layer})/` },
			to: { path: `^(${LAYERS.slice(0, index + 1).join("|")})/` },
		})),
		{
			name: "core-is-pure",
			from: { path: "^(core|contract)/" },
			to: { path: "node_modules/(react|expo|i18next|@shopify)" },
		},
		{
			name: "server-shares-only-contract-and-core",
			from: { path: "^server/" },
			to: { path: `^(${LAYERS.slice(0, -2).join("|")})/` },
		},
		{
			name: "app-holds-no-server",
			from: { path: `^(index|${LAYERS.join("|")})\\b` },
			to: { path: "^server/" },
		},
		{
			name: "nothing-shipped-imports-tooling",
			from: { path: `^(index|server|${LAYERS.join("|")})\\b` },
			to: { path: "^(dev|e2e|bench|test)/" },
		},
		{
			name: "no-cycles",
			from: {},
			to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
		},
		// Rules that share a name would be merged into one.
	].map((rule, index) => ({
		...rule,
		name: `${rule.name}-${index}`,
		severity: "error",
	})),
	options: {
		doNotFollow: "node_modules",
		exclude: "\\.test\\.ts$|^(dev/)?(dist|public|android|ios)/",
		tsConfig: { fileName: "tsconfig.json" },
		tsPreCompilationDeps: true,
	},
};
