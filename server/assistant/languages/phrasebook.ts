export const TRADES = [
	"bank",
	"insurance",
	"law",
	"medicine",
	"dentistry",
	"pharmacy",
	"restaurant",
	"hotel",
	"property",
	"software",
	"education",
	"travel",
	"logistics",
	"accounting",
	"architecture",
	"design",
	"flowers",
	"photography",
	"sales",
] as const;
export type Trade = (typeof TRADES)[number];

export type Cue =
	// What is asked about.
	| "person"
	| "contact"
	| "document"
	| "code"
	| "url"
	| "wifi"
	| "product"
	| "text"
	| "scanned"
	| "created"
	// What is wanted of it.
	| "phone"
	| "email"
	| "address"
	| "password"
	| "when"
	| "count"
	| "newest"
	| "oldest"
	// When it was saved.
	| "today"
	| "yesterday"
	| "twoDaysAgo"
	| "thisWeek"
	| "lastWeek"
	| "thisMonth"
	| "lastMonth"
	| "thisYear"
	| "lastYear"
	| "days"
	| "ago"
	// Grammar. A filler says nothing about what to find.
	| "either"
	| "not"
	| "filler";

/**
 * What the built-in answerer knows of a language. All of it is model-written.
 * Lists have spaces between their entries; `_` is a space within one, and `*` any further letters.
 */
export type Phrasebook = {
	cues: Record<Cue, string>;
	trades: Record<Trade, string>;
	/** What the language attaches to any word. */
	prefixes?: string;
	suffixes?: string;
	replies: {
		found: string;
		/** Some words of the question matched nothing. */
		closest: string;
		count: string;
		shortened: string;
		nothing: string;
		password: string;
		sawNewest: string;
	};
};
