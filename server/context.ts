import type { Logger } from "pino";
import type { Mailer } from "./auth/mailer";
import type { Providers } from "./auth/providers";
import type { CardReader } from "./cards/card-reader";
import type { Database } from "./database/connect";
import type { ProofChecker } from "./entitlements/proof-checker";
import type { Limits } from "./limits/limits";
import type { ModelClient } from "./model/model-client";
import type { Vault } from "./secrets";
import type { Settings } from "./settings";

/** What the features share. An optional part is absent when the server is not set up for it. */
export type Context = {
	settings: Settings;
	log: Logger;
	db: Database;
	vault: Vault;
	limits: Limits;
	providers: Providers;
	cardReader: CardReader;
	model?: ModelClient;
	mailer?: Mailer;
	proofChecker?: ProofChecker;
};
