import { expect, type Locator } from "@playwright/test";
import axe from "axe-core";
import type { Language } from "@/contract/languages";
import type { Strings, Translated } from "@/i18n/translated";
import type { Phone } from "../support/phone";

export interface Tour {
	phone: Phone;
	secondPhone: Phone;
	language: Language;
	words: Translated<Strings>;
	/** Waits for `sign`, then checks the screen that shows it. */
	look(name: string, sign: Locator): Promise<void>;
}

/** Matches a string of the translation, whatever fills its placeholders. */
export function like(template: string) {
	return new RegExp(
		template
			.split(/{{.+?}}/)
			.map((part) =>
				part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&").replace(/\s/g, "\\s"),
			)
			.join(".+"),
	);
}

function allStrings(words) {
	return typeof words === "string"
		? [words]
		: Object.values(words).flatMap(allStrings);
}

async function comeToRest(element) {
	const place = () => JSON.stringify(element.getBoundingClientRect());
	let before: string;
	do {
		before = place();
		for (let frame = 0; frame < 3; frame++)
			await new Promise(requestAnimationFrame);
	} while (place() !== before);
}

async function findBarriers() {
	const { violations } = await window.axe.run({
		resultTypes: ["violations"],
		preload: false,
		selectors: false,
	});
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ help, nodes }) => nodes.map((node) => `${help}: ${node.html}`));
}

/** Users' text may end in an ellipsis or break anywhere. The app's own may not. */
function findMisfits(ownStrings) {
	const misfits = [];
	const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
	const range = document.createRange();
	const scrollsSideways = (element) =>
		element &&
		(getComputedStyle(element).overflowX === "auto" ||
			scrollsSideways(element.parentElement));
	while (texts.nextNode()) {
		const node = texts.currentNode;
		const { data: text, parentElement: element } = node;
		if (!element.checkVisibility() || element.closest("[aria-hidden=true]"))
			continue;
		const isCut =
			getComputedStyle(element).overflowX !== "visible" &&
			(element.scrollWidth > element.clientWidth ||
				element.scrollHeight > element.clientHeight * 1.25);
		range.selectNodeContents(node);
		const { left, right } = (isCut ? element : range).getBoundingClientRect();
		if ((left < 0 || right > innerWidth) && !scrollsSideways(element))
			misfits.push(`off the screen: ${text}`);

		if (!ownStrings.includes(text)) continue;
		if (isCut) misfits.push(`cut short: ${text}`);
		for (const { 0: word, index } of text.matchAll(/\p{Script=Latin}+/gu)) {
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			if (range.getClientRects().length > 1)
				misfits.push(`broken word: ${word}`);
		}
	}
	return misfits;
}

export function createLook(
	words: Tour["words"],
	picturesFolder?: string,
): Tour["look"] {
	let count = 0;
	return async (name, sign) => {
		const page = sign.page();
		await expect(sign.first(), name).toBeVisible();
		await sign.first().evaluate(comeToRest);
		if (picturesFolder)
			await page.screenshot({
				path: `${picturesFolder}/${String(++count).padStart(2, "0")}-${name}.png`,
			});
		if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
		expect
			.soft(
				[
					...(await page.evaluate(findMisfits, allStrings(words))),
					...(await page.evaluate(findBarriers)),
				],
				name,
			)
			.toEqual([]);
	};
}
