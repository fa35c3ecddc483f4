"use dom";

import { fromBase64 } from "@exodus/bytes/base64.js";
import type { DOMProps } from "expo/dom";
import { useEffect, useRef } from "react";
import type { DecodeJob, DecodeOutcome, PageActions } from "../types";
import { decodePicture } from "./decode-picture";

/** Lets other work run. A timer would do, but hidden pages get only one a second. */
function nextTask(): Promise<unknown> {
	return new Promise((resolve) => {
		const { port1, port2 } = new MessageChannel();
		port1.onmessage = resolve;
		port2.postMessage(null);
	});
}

async function decode(
	{ id, base64, quick }: DecodeJob,
	app: PageActions,
): Promise<DecodeOutcome> {
	return decodePicture(new Blob([fromBase64(base64)]), {
		quick,
		shouldGoOn: (progress) =>
			nextTask().then(() => app.reportProgress(id, progress)),
	});
}

async function serve(app: PageActions): Promise<never> {
	for (;;) {
		const job = await app.takeJob();
		const outcome = await decode(job, app).catch(
			(): DecodeOutcome => ({ status: "failed" }),
		);
		await app.finishJob(job.id, outcome);
	}
}

/** On a phone this runs in a web view, since Hermes has no WebAssembly. Expo needs a default export. */
export default function DecoderPage(
	props: PageActions & { dom?: DOMProps },
): null {
	const app = useRef(props);
	useEffect(() => {
		void serve(app.current);
	}, []);
	return null;
}
