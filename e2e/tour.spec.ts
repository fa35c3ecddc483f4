import { LANGUAGES, languageSchema } from "@/contract/languages";
import { test } from "./support/test";
import { tourDeletion, tourProfile, tourSignIn } from "./tour/account";
import { tourAssistant, tourDesigner } from "./tour/creating";
import { tourEmptyLibrary, tourLibrary } from "./tour/library";
import { createLook } from "./tour/look";
import { tourCards, tourCodes, tourDocuments } from "./tour/scanning";

// TOUR_LANGUAGES=en,ar TOUR_SIZE=390x844 TOUR_PICTURES=folder npx playwright test tour
const {
	TOUR_LANGUAGES = "de",
	TOUR_SIZE = "320x640",
	TOUR_PICTURES,
} = process.env;
const languages =
	TOUR_LANGUAGES === "all"
		? LANGUAGES
		: languageSchema.array().parse(TOUR_LANGUAGES.split(","));
const [width, height] = TOUR_SIZE.split("x").map(Number);

test.use({
	viewport: { width, height },
	contextOptions: { reducedMotion: "reduce" },
});

for (const language of languages) {
	test(`every screen is accessible and fits ${TOUR_SIZE} in ${language}`, async ({
		phone,
		secondPhone,
	}) => {
		test.slow();
		// Playwright compiles what is required, but not what `import()` loads.
		const words = require(`../i18n/${language}`).strings;
		const look = createLook(
			words,
			TOUR_PICTURES && `${TOUR_PICTURES}/${language}-${width}`,
		);
		for (const leg of [
			tourSignIn,
			tourEmptyLibrary,
			tourCodes,
			tourCards,
			tourDocuments,
			tourDesigner,
			tourLibrary,
			tourAssistant,
			tourProfile,
			tourDeletion,
		])
			await test.step(leg.name, () =>
				leg({ phone, secondPhone, language, words, look }),
			);
	});
}
