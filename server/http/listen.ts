import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export type Listener = {
	port: number;
	/** Lets running requests finish for up to `graceMs`, then cuts them off. */
	close(graceMs?: number): Promise<void>;
};

export async function listen(
	handler: RequestListener,
	host: string,
	port: number,
): Promise<Listener> {
	// Idle connections outlast a proxy's usual 60 s, so that it never reuses one as it closes.
	const server = createServer(
		{ requestTimeout: 60_000, keepAliveTimeout: 65_000 },
		handler,
	);
	await once(server.listen(port, host), "listening");
	return {
		port: (server.address() as AddressInfo).port,
		async close(graceMs = 0) {
			const closeFinished = setInterval(
				() => server.closeIdleConnections(),
				50,
			);
			const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
			await new Promise((resolve) => server.close(resolve));
			clearInterval(closeFinished);
			clearTimeout(cutOff);
		},
	};
}
