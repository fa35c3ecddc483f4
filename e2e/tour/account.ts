import { LANGUAGE_NAMES } from "@/constants/languages";
import { like, type Tour } from "./look";

export async function tourSignIn({ phone, language, words, look }: Tour) {
	const { sign_in, paywall, problems } = words;
	await phone.page.goto("/");
	await look("language", phone.choice("English"));
	await phone.choice(LANGUAGE_NAMES[language]).click();
	await look("sign-in", phone.button(sign_in.with_email));

	await phone.button(sign_in.with_email).click();
	await phone.button(sign_in.send_code).click();
	await look("email-missing", phone.text(sign_in.email_invalid));
	await phone.field(sign_in.email_label).fill(phone.email);
	await phone.button(sign_in.send_code).click();
	await look("email-code", phone.field(sign_in.code_label));
	await phone.field(sign_in.code_label).fill(await phone.mailedCode());
	await phone.button(sign_in.sign_in).click();

	await look("paywall", phone.button(paywall.start_trial));
	await phone.setSwitches({ purchaseOutcome: "failed" });
	await phone.button(paywall.start_trial).click();
	await phone.text(problems.purchase_failed).waitFor();
	await phone.button(words.deletion.title).scrollIntoViewIfNeeded();
	await look("purchase-failed", phone.text(problems.purchase_failed));
	await phone.setSwitches({ purchaseOutcome: "purchased", cameraDenied: true });
	await phone.button(paywall.start_trial).click();
	await look("camera-denied", phone.text(words.camera.denied_title));
	await phone.setSwitches({ cameraDenied: false });
}

export async function tourProfile({ phone, words, look }: Tour) {
	const { common, profile, settings } = words;
	await phone.tab(common.tabs.profile).click();
	await look("profile", phone.text(profile.achievements));
	await phone.button(settings.title).click();
	await look("settings", phone.text(settings.not_a_backup_title));
	await phone.button(like(settings.language)).click();
	await look("settings-language", phone.choice("English"));
	await phone.button(common.back).click();
}

export async function tourDeletion({
	phone,
	secondPhone,
	language,
	words,
	look,
}: Tour) {
	const { common, deletion, sign_in } = words;
	await secondPhone.install(LANGUAGE_NAMES[language]);
	secondPhone.email = phone.email;
	await secondPhone.signIn(words);

	await phone.button(deletion.title).click();
	await look("deletion", phone.text(common.items.document));
	await phone.button(deletion.title).click();
	await look("deletion-question", phone.button(deletion.confirm));
	await phone.setOffline(true);
	await phone.button(deletion.confirm).click();
	await look("deletion-offline", phone.text(deletion.failed_title));
	await phone.setOffline(false);
	await phone.button(common.retry).click();
	await look("deleted", phone.button(sign_in.with_email));

	secondPhone.expectFailedRequests();
	await secondPhone.leaveAndReturn();
	await look("left-behind", secondPhone.text(common.items.contact));
}
