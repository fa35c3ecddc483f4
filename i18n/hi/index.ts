import { assistant } from "./assistant";
import { camera } from "./camera";
import { cards } from "./cards";
import { collections } from "./collections";
import { common } from "./common";
import { contacts } from "./contacts";
import { deletion } from "./deletion";
import { designer } from "./designer";
import { documents } from "./documents";
import { library } from "./library";
import { paywall } from "./paywall";
import { problems } from "./problems";
import { profile } from "./profile";
import { result } from "./result";
import { scan } from "./scan";
import { settings } from "./settings";
import { signIn } from "./sign-in";

export const strings = {
	assistant,
	camera,
	contacts,
	cards,
	collections,
	common,
	deletion,
	designer,
	documents,
	library,
	paywall,
	problems,
	profile,
	result,
	scan,
	settings,
	sign_in: signIn,
};
