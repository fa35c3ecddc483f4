import Constants from "expo-constants";
import type { ReactNode } from "react";
import { App } from "@/app/app";
import { openKeyValueFile } from "@/config/key-value";
import { createHttpBackend } from "@/services/backend/http-backend";
import { phoneServices } from "@/services/phone-services";
import type { Services } from "@/services/services";
import { devAddresses } from "./addresses";
import { createLocalStore } from "./local-store";
import { createSwitchboard } from "./switches";

const [host, port] = String(Constants.expoConfig?.hostUri).split(":");
const { serverUrl, controlsUrl } = devAddresses(host, Number(port));

const services: Services = {
	...phoneServices,
	backend: createHttpBackend(serverUrl),
	billing: createLocalStore(
		createSwitchboard(openKeyValueFile("dev")),
		controlsUrl,
	),
};

export default function PhoneApp(): ReactNode {
	return <App services={services} />;
}
