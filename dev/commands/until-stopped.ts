type OnStop = (cleanUp: () => unknown) => void;

/** Runs `start`, and its clean-ups in reverse order on Ctrl-C or when it fails. */
export function runUntilStopped(
	start: (onStop: OnStop) => Promise<void>,
): void {
	const cleanUps: (() => unknown)[] = [];
	let isStopping = false;

	async function stop(failure?: Error): Promise<void> {
		if (isStopping) return;
		isStopping = true;
		if (failure) console.error(failure.message);
		for (const cleanUp of cleanUps) await cleanUp();
		process.exit(failure ? 1 : 0);
	}

	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stop());
	start((cleanUp) => cleanUps.unshift(cleanUp)).catch(stop);
}
