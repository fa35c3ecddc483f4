import { createStore } from "zustand/vanilla";
import { createDecoderQueue } from "./queue";

/** Null until the first picture comes, so that launch pays nothing for the web view. */
export const decoderPageKey = createStore<number | null>(() => null);

export const decoderQueue = createDecoderQueue((key) =>
	decoderPageKey.setState(key, true),
);

/** Finds the codes in a PNG, JPEG, WebP or GIF file, given as base64. Never rejects. */
export const { readCodes } = decoderQueue;
