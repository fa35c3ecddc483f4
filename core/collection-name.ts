import { z } from "zod";

export const MAX_COLLECTION_NAME = 40;

/** Counts characters as people do, so that an emoji is one and not two. */
export const collectionNameSchema = z
	.string()
	.overwrite((typed) => typed.normalize("NFC").replace(/\s+/g, " ").trim())
	.refine((name) => name !== "" && [...name].length <= MAX_COLLECTION_NAME);
