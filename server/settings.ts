import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { isAddressRange, isLoopback } from "./http/addresses";

const list = z
	.string()
	.transform((text) => text.split(/[\s,]+/).filter(Boolean));
const count = z.coerce.number().int().positive();

const secureUrl = z
	.url({ protocol: /^https?$/, abort: true })
	.refine((text) => {
		const url = new URL(text);
		return url.protocol === "https:" || isLoopback(url.hostname);
	}, "must be https")
	.transform((text) => text.replace(/\/+$/, ""));

const signingKey = z.string().transform((pem, context) => {
	try {
		// Many hosts keep a setting on one line, with \n for its line breaks.
		const key = createPrivateKey(pem.replaceAll("\\n", "\n"));
		if (key.asymmetricKeyDetails?.namedCurve === "prime256v1") return key;
	} catch {}
	context.addIssue("must be the text of the .p8 key file");
	return z.NEVER;
});

const settingsSchema = z.object({
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
	DATABASE_POOL_SIZE: count.default(10),
	PUBLIC_URL: secureUrl,
	SECRET_KEY: z.string().min(32, "must have at least 32 characters"),
	OPERATOR_NAME: z.string(),
	OPERATOR_EMAIL: z.email(),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
	TRUSTED_PROXIES: list
		.refine(
			(ranges) => ranges.every(isAddressRange),
			"must list IP addresses or CIDR ranges",
		)
		.default([]),
	CORS_ORIGINS: list.default([]),
	RETURN_ADDRESSES: list
		.pipe(z.array(z.url()))
		.default(["quadrel://signed-in"]),
	LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),

	SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
	MAIL_FROM: z.string().optional(),
	GOOGLE_ISSUER: secureUrl.default("https://accounts.google.com"),
	GOOGLE_CLIENT_ID: z.string().optional(),
	GOOGLE_CLIENT_SECRET: z.string().optional(),
	APPLE_ISSUER: secureUrl.default("https://appleid.apple.com"),
	APPLE_CLIENT_ID: z.string().optional(),
	APPLE_TEAM_ID: z.string().optional(),
	APPLE_KEY_ID: z.string().optional(),
	APPLE_PRIVATE_KEY: signingKey.optional(),

	MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
	MODEL_NAME: z.string().optional(),
	MODEL_API_KEY: z.string().optional(),
	CARD_READERS: count.default(1),
	CARD_QUEUE_LENGTH: z.coerce.number().int().min(0).default(2),

	LIMIT_SIGN_INS_PER_IP: count.default(300),
	LIMIT_MAILS_PER_IP: count.default(60),
	LIMIT_MAILS_PER_ADDRESS: count.default(5),
	LIMIT_TRIES_PER_ADDRESS: count.default(10),
	LIMIT_UPDATES_PER_ACCOUNT: count.default(600),
	LIMIT_CARDS_PER_ACCOUNT: count.default(1000),
	LIMIT_QUESTIONS_PER_ACCOUNT: count.default(300),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;
type Group = (keyof Settings)[];

const SIGN_IN_GROUPS: Group[] = [
	["SMTP_URL", "MAIL_FROM"],
	["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"],
	["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
];
/** Each is set whole or not at all. */
const GROUPS: Group[] = [...SIGN_IN_GROUPS, ["MODEL_URL", "MODEL_NAME"]];

function groupProblems(given: Environment): string[] {
	const problems = GROUPS.flatMap((group) => {
		const present = group.find((name) => given[name]);
		if (!present) return [];
		return group
			.filter((name) => !given[name])
			.map((name) => `${name}: is missing, and ${present} needs it`);
	});
	if (!SIGN_IN_GROUPS.flat().some((name) => given[name])) {
		problems.push(
			"SMTP_URL, GOOGLE_CLIENT_ID or APPLE_CLIENT_ID: one is needed to sign in",
		);
	}
	return problems;
}

/** Throws one error that names every missing or wrong setting. A blank value counts as unset. */
export function readSettings(environment: Environment): Settings {
	const given = Object.fromEntries(
		Object.entries(environment).map(([name, value]) => [
			name,
			value?.trim() || undefined,
		]),
	);
	const result = settingsSchema.safeParse(given, {
		error: (issue) => (issue.input === undefined ? "is missing" : undefined),
	});
	const problems = [
		...(result.error?.issues ?? []).map(
			(issue) => `${String(issue.path[0])}: ${issue.message}`,
		),
		...groupProblems(given),
	];
	if (result.success && problems.length === 0) return result.data;
	throw new Error(["Check these settings:", ...problems].join("\n  "));
}
