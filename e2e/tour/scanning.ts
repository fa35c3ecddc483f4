import { SAMPLES } from "@/dev/samples";
import { toPng } from "../support/pictures";
import { like, type Tour } from "./look";

async function pickSamples({ phone, words }: Tour, ...names: string[]) {
	await phone.pickPhotos(
		() => phone.button(words.camera.from_photo).click(),
		...(await Promise.all(names.map((name) => toPng(SAMPLES[name]())))),
	);
}

export async function tourCodes(tour: Tour) {
	const { phone, words, look } = tour;
	const { common, contacts, result, scan } = words;
	await phone.tab(common.tabs.scan).click();
	await look("scan", phone.text(scan.hint));

	await phone.showCamera("code-link-deceptive");
	await look("result-danger", phone.button(result.open_anyway));
	await phone.button(result.open_anyway).click();
	await look("result-question", phone.button(result.confirm_danger));
	await phone.button(common.cancel).click();
	await phone.showCamera("empty-desk");
	await phone.closeSheet(words);

	for (const sample of ["link-not-https", "wifi", "payment", "product"]) {
		await pickSamples(tour, `code-${sample}`);
		await look(`result-${sample}`, phone.button(common.share));
		await phone.closeSheet(words);
	}
	await pickSamples(tour, "empty-desk");
	await look("photo-without-code", phone.button(scan.another_photo));
	await phone.closeSheet(words);
	await pickSamples(tour, "code-several");
	await look("photo-with-several", phone.button(scan.save_all));
	await phone.closeSheet(words);

	await pickSamples(tour, "code-contact");
	await look("result-contact", phone.button(contacts.save_contact));
	await phone.button(contacts.save_contact).click();
	await phone.field(contacts.fields.name).fill("Jonas Brandt");
	await phone.field(contacts.fields.phones).fill("12");
	await phone.button(common.save).click();
	await look("contact-invalid", phone.text(contacts.faults.phone));
	await phone.field(contacts.fields.phones).fill("+1 202 555 0177");
	await phone.button(common.save).click();
}

export async function tourCards({ phone, words, look }: Tour) {
	const { camera, cards, common, contacts, settings } = words;
	await phone.choice(camera.modes.card).click();
	await phone.showCamera("business-card");
	await look("card-camera", phone.text(cards.hint));
	await phone.button(camera.shutter).click();
	await look("consent", phone.button(settings.consent_allow));
	await phone.setOffline(true);
	await phone.button(settings.consent_allow).click();
	await look("card-offline", phone.text(cards.offline));
	await phone.setOffline(false);
	await look("card-review", phone.text(contacts.duplicate_title));
	await phone.setSwitches({ contactsDenied: true });
	await phone.button(contacts.save_to_phone).click();
	await look("contacts-denied", phone.text(contacts.denied_title));
	await phone.button(common.not_now).click();
}

export async function tourDocuments(tour: Tour) {
	const { phone, words, look } = tour;
	const { camera, common, documents } = words;
	await phone.showCamera("empty-desk");
	await phone.choice(camera.modes.document).click();
	await pickSamples(tour, "lease-page-1", "empty-desk");
	await phone.button(documents.add_page).click();
	await phone.showCamera("lease-page-2");
	await look("document-camera", phone.text(documents.hints.next));
	await phone.button(like(documents.done)).click();
	await phone.showCamera(null);
	await phone.field(documents.name).fill("Lease, Harbour Street");
	await look("pages", phone.button(like(documents.page_to_check)));

	await phone.button(like(documents.page)).first().click();
	await look("page-menu", phone.button(documents.move_later));
	await phone.button(documents.adjust_corners).click();
	await phone.page.locator("[role=dialog]").waitFor({ state: "detached" });
	await look("corners", phone.button(documents.corners.top_left));
	await phone.button(common.close).click();

	const save = phone.button(
		like(documents.save_pdf_few ?? documents.save_pdf_other),
	);
	await phone.setSwitches({ diskFull: true });
	await save.click();
	await look("pages-disk-full", phone.text(documents.save_failed));
	await phone.setSwitches({ diskFull: false });
	await save.click();
	await look("document", phone.button(documents.share_pdf));
	await phone.button(common.more).click();
	await phone.button(common.rename).click();
	await look("document-rename", phone.button(common.save));
	await phone.closeSheet(words);
	await phone.button(common.back).click();
}
