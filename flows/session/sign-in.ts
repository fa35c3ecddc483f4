import {
	type EmailRequest,
	type SessionRequest,
	sessionReplySchema,
} from "@/contract/auth";
import type { Services } from "@/services/services";
import {
	DEFAULT_PREFERENCES,
	readAccountSettings,
	writeAccountSettings,
} from "@/stores/account-settings";
import { markDeletion, useDevice } from "@/stores/device";
import { enterAccount } from "./enter";

export async function signIn(
	services: Services,
	body: SessionRequest,
): Promise<void> {
	const { token, user } = await services.backend.send({
		method: "POST",
		path: "/auth/session",
		body,
		reply: sessionReplySchema,
	});
	const settings = {
		user,
		preferences:
			readAccountSettings(user.id)?.preferences ?? DEFAULT_PREFERENCES,
	};
	writeAccountSettings(settings);
	markDeletion(user.id, undefined);
	await services.keychain.write(token);
	useDevice.setState({ signedInAccountId: user.id });
	await enterAccount(services, settings, token);
}

export function requestEmailCode(
	services: Services,
	body: EmailRequest,
): Promise<void> {
	return services.backend.send({ method: "POST", path: "/auth/email", body });
}
