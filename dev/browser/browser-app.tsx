import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { App } from "@/app/app";
import { createHttpBackend } from "@/services/backend/http-backend";
import type { Services } from "@/services/services";
import { createLocalStore } from "../local-store";
import { browserAddressBook } from "./address-book";
import { addresses, switchboard } from "./page-state";
import { browserPhotos } from "./photos";
import { browserPrinter } from "./printer";
import { fillHistory } from "./sample-scans";
import { browserSharing } from "./sharing";
import { browserStorage } from "./storage";

Object.assign(globalThis, { fillHistory });

const useDirection = create(() => ({ dir: "ltr" }));

const services: Services = {
	...browserStorage,
	addressBook: browserAddressBook,
	backend: createHttpBackend(addresses.serverUrl),
	billing: createLocalStore(switchboard, addresses.controlsUrl),
	direction: {
		apply: async (rightToLeft) =>
			useDirection.setState({ dir: rightToLeft ? "rtl" : "ltr" }),
	},
	printer: browserPrinter,
	photos: browserPhotos,
	sharing: browserSharing,
};

export default function BrowserApp(): ReactNode {
	return (
		<View {...useDirection()} style={{ flex: 1 }}>
			<App services={services} />
		</View>
	);
}
