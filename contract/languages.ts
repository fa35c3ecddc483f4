import { z } from "zod";

export const LANGUAGES = [
	"en",
	"es",
	"ar",
	"hi",
	"de",
	"fr",
	"it",
	"pt",
	"nl",
	"tr",
	"id",
	"ja",
	"ko",
	"zh",
] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
