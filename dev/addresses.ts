export const DEFAULT_PORT = 8081;

export interface DevAddresses {
	appUrl: string;
	/** The backend takes this port and the three after it. */
	serverPort: number;
	serverUrl: string;
	controlsUrl: string;
}

export function devAddresses(host: string, appPort: number): DevAddresses {
	const serverPort = appPort + 10;
	return {
		appUrl: `http://${host}:${appPort}`,
		serverPort,
		serverUrl: `http://${host}:${serverPort}`,
		controlsUrl: `http://${host}:${serverPort + 3}`,
	};
}
