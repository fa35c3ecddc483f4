import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "@/app/app";
import { requireHttpsUrl } from "@/config/server-url";
import { createHttpBackend } from "@/services/backend/http-backend";
import { phoneServices } from "@/services/phone-services";
import type { Services } from "@/services/services";

const services: Services = {
	...phoneServices,
	backend: createHttpBackend(
		requireHttpsUrl(Constants.expoConfig?.extra?.serverUrl),
	),
	billing: null,
};

registerRootComponent(() => createElement(App, { services }));
