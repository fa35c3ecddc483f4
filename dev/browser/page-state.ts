import { devAddresses } from "../addresses";
import { createSwitchboard } from "../switches";

// The app's frame and the panel share an origin, and so these.
export const switchboard = createSwitchboard(localStorage);
export const addresses = devAddresses(location.hostname, Number(location.port));
