import { expect } from "@playwright/test";
import { drawCard } from "@/dev/samples/cards";
import { PAGE_SAMPLES } from "@/dev/samples/pages";
import type { Phone } from "./phone";
import { drawLogo, toPng } from "./pictures";

/** Makes one record of every kind, each holding `word`, through the screens. */
export async function fillLibrary(phone: Phone, word: string) {
	await phone.scanPhotoOf(word);
	await phone.addToNewCollection(word);
	await phone.closeSheet();

	const page = await toPng(await PAGE_SAMPLES["lease-page-1"]());
	await phone.choice("Document").click();
	await phone.pickPhotos(() => phone.button("From photo").click(), page);
	await phone.field("Name").fill(word);
	await phone.button(/^Save PDF/).click();
	await expect(phone.button("Share PDF")).toBeVisible({ timeout: 60_000 });
	await phone.button("Back").click();
	await phone.pickPhotos(() => phone.button("From photo").click(), page);
	await phone.field("Name").fill(`${word} draft`);
	await phone.button("Back").click();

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

	await phone.tab("Assistant").click();
	await phone.field("Your question").fill(`Who is ${word}?`);
	await phone.button("Send").click();
	await expect(phone.button(`Amara ${word}`)).toBeVisible();
}
