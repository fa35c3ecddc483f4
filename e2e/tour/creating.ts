import { drawLogo } from "../support/pictures";
import { like, type Tour } from "./look";

export async function tourDesigner({ phone, words, look }: Tour) {
	const { common, designer } = words;
	await phone.tab(common.tabs.create).click();
	await look("create", phone.text(designer.choose_type));
	await phone.button(like(designer.purposes.wifi)).click();
	await phone.field(designer.fields.ssid).fill("Harbour Café");
	await phone.button(designer.next).click();
	await look("designer-invalid", phone.text(designer.faults.password));
	await phone.field(designer.fields.password).fill("flat white");
	await phone.button(designer.next).click();

	await phone.field(designer.foreground).fill("#DDDDDD");
	await look("designer-low-contrast", phone.text(like(designer.low_contrast)));
	await phone.field(designer.foreground).fill("#1447E6");
	await phone.button(designer.pick_foreground).click();
	await look("designer-colour", phone.button(common.done));
	await phone.closeSheet(words);
	await phone.choice(designer.shapes.rounded).first().click();
	await phone.choice(designer.shapes.rounded).last().click();
	await phone.pickPhotos(
		() => phone.button(designer.add_logo).click(),
		await drawLogo(),
	);
	await phone.button(designer.change_logo).waitFor();
	await look("designer", phone.text(designer.test_scan.passed));

	await phone.button(common.save).click();
	await look("code", phone.button(designer.save_to_photos));
	await phone.setSwitches({ photosDenied: true });
	await phone.button(designer.save_to_photos).click();
	await look("photos-denied", phone.text(designer.photos_denied));
	await phone.button(common.back).click();
}

export async function tourAssistant({ phone, words, look }: Tour) {
	const { assistant, common } = words;
	await phone.tab(common.tabs.assistant).click();
	await look("assistant-empty", phone.text(assistant.empty_title));
	await phone.button(assistant.examples.trade).click();
	await look("assistant", phone.button(/Amara Okafor/));
	await phone.setOffline(true);
	await look("assistant-offline", phone.text(assistant.offline));
	await phone.setOffline(false);
}
