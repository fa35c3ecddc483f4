export type Level = "none" | "caution" | "danger";

/** `blocked` is a danger that offers no way to open the code. Gravest first. */
const SEVERITY = {
	"unsafe-scheme": "blocked",
	malformed: "blocked",
	"dial-code": "blocked",
	lookalike: "danger",
	userinfo: "danger",
	"known-name-as-subdomain": "danger",
	"ip-disguised": "danger",
	"hidden-chars": "danger",
	backslash: "danger",
	"app-download": "danger",
	"near-name": "caution",
	"not-https": "caution",
	international: "caution",
	"ip-host": "caution",
	port: "caution",
	shortener: "caution",
	"carries-link": "caution",
	"host-rewritten": "caution",
	"app-scheme": "caution",
	"open-wifi": "caution",
	"extra-recipients": "caution",
} as const;

export type Reason = keyof typeof SEVERITY;
export const REASONS = Object.keys(SEVERITY) as Reason[];

export interface Warning {
	reason: Reason;
	/** What the sentence names: the imitated name, the other site, the app. */
	subject?: string;
}

export function levelOf(reasons: Reason[]): Level {
	if (reasons.length === 0) return "none";
	return reasons.every((reason) => SEVERITY[reason] === "caution")
		? "caution"
		: "danger";
}

export function blocksOpening(reason: Reason): boolean {
	return SEVERITY[reason] === "blocked";
}

/** The warnings whose finding is `true` or a subject, gravest first. */
export function warningsFrom(
	findings: Partial<Record<Reason, string | boolean>>,
): Warning[] {
	return REASONS.flatMap((reason) => {
		const finding = findings[reason];
		if (!finding) return [];
		return finding === true ? { reason } : { reason, subject: finding };
	});
}
