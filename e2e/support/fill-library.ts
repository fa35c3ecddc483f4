import { expect } from "@playwright/test";
import { drawCard } from "@/dev/samples/cards";
import type { Phone } from "./phone";
import { drawLogo, toPng } from "./pictures";

/** Makes one record of every kind, each holding `word`, through the screens. */
export async function fillLibrary(phone: Phone, word: string) {
	await phone.scanPhotoOf(word);
	await phone.addToNewCollection(word);
	await phone.closeSheet();

	await phone.choice("Card").click();
	await phone.pickPhotos(
		() => phone.button("From photo").click(),
		await toPng(drawCard(`Amara ${word}`)),
	);
	await phone.button("Allow").click();
	await expect(phone.field("Name")).toHaveValue(`Amara ${word}`);
	await phone.button("Save to app").click();

	await phone.tab("Create").click();
	await phone.button(/^Text/).click();
	await phone.field("Text").fill(word);
	await phone.button("Next").click();
	await phone.pickPhotos(
		() => phone.button("Add logo").click(),
		await drawLogo(),
	);
	await expect(phone.button("Change logo")).toBeVisible();
	await phone.button("Save").click();
	await phone.receiveShare(() => phone.button("Share").click());
	await phone.button("Back").click();
	await phone.tab("Scan").click();
}
