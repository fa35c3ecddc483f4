import express from "express";
import { Refusal } from "./refusal";

type BodyParser = ReturnType<typeof express.json>;

/** Express's parsers wait for all of an oversized body before they refuse it, so its stated length is checked first. */
export function bodyUpTo(
	bytes: number,
	createParser: (limit: number) => BodyParser,
): BodyParser {
	const parse = createParser(bytes);
	return (request, response, next) =>
		Number(request.headers["content-length"]) > bytes
			? next(new Refusal("too_large"))
			: parse(request, response, next);
}

export const jsonBody = bodyUpTo(64 * 1024, (limit) => express.json({ limit }));
export const formBody = bodyUpTo(16 * 1024, (limit) =>
	express.urlencoded({ limit, parameterLimit: 20 }),
);
