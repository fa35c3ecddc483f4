import type { strings } from "./en";

export type Strings = typeof strings;

type PluralForm = "zero" | "one" | "two" | "few" | "many";

/** The English keys in another language, which may have more or fewer plural forms. */
export type Translated<T> = {
	[Key in keyof T as Key extends `${string}_one`
		? never
		: Key]: T[Key] extends string ? string : Translated<T[Key]>;
} & {
	[Key in keyof T as Key extends `${infer Stem}_other`
		? `${Stem}_${PluralForm}`
		: never]?: string;
};

export type Section<Name extends keyof Strings> = Translated<Strings[Name]>;
