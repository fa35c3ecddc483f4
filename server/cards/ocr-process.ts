import { type ChildProcess, fork } from "node:child_process";
import { on } from "node:events";
import path from "node:path";
import type { Logger } from "pino";
import type { CardFields } from "@/contract/card";
import type { Language } from "@/contract/languages";
import { Refusal } from "../http/refusal";
import type { LoggedError } from "../log";
import type { Bitmap } from "./ocr/bitmap";

export type OcrJob = { picture: Bitmap; locale?: Language };
export type OcrReply = { fields: CardFields } | { failure: LoggedError };

export type OcrProcess = {
	/** One job at a time. */
	read(job: OcrJob): Promise<CardFields>;
	stop(): void;
};

const STUCK_AFTER_MS = 60_000;

/** Runs the engines in a child process, which starts at first use and again after a failure. */
export function createOcrProcess(log: Logger): OcrProcess {
	let child: ChildProcess | undefined;

	function start(): ChildProcess {
		return fork(path.join(__dirname, "ocr-process-main.ts"), {
			cwd: path.join(__dirname, ".."),
			execArgv: ["--import", "tsx"],
			serialization: "advanced",
			// It needs none of the server's secrets, and the engines' chatter stays out of the log.
			env: {} as NodeJS.ProcessEnv,
			stdio: ["ignore", "ignore", "ignore", "ipc"],
		}).on("error", (err) =>
			log.error({ err }, "the card reader cannot be reached"),
		);
	}

	function stop(): void {
		child?.kill("SIGKILL");
		child = undefined;
	}

	async function read(job: OcrJob): Promise<CardFields> {
		if (!child?.connected) child = start();
		child.send(job);
		try {
			const replies = on(child, "message", {
				close: ["exit"],
				signal: AbortSignal.timeout(STUCK_AFTER_MS),
			});
			for await (const [reply] of replies as AsyncIterable<OcrReply[]>) {
				if ("fields" in reply) return reply.fields;
				log.error(reply, "the card reader failed");
				break;
			}
			throw new Error("The card reader gave no fields.");
		} catch (cause) {
			stop();
			throw new Refusal("ai_failed", { cause });
		}
	}

	return { read, stop };
}
