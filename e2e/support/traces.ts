import type { Phone } from "./phone";

/** Every place in the browser's storage that holds the text, searched byte by byte. */
export function tracesOnPhone({ page }: Phone, text: string) {
	return page.evaluate(async (wanted) => {
		const places = {
			cookies: document.cookie,
			...localStorage,
			...sessionStorage,
		};
		const asText = async (source) =>
			new TextDecoder("latin1").decode(await source.arrayBuffer());
		const folders = [["", await navigator.storage.getDirectory()]];
		for (const [path, folder] of folders) {
			for await (const [name, entry] of folder.entries()) {
				if (entry.kind === "directory")
					folders.push([`${path}/${name}`, entry]);
				else places[`${path}/${name}`] = await asText(await entry.getFile());
			}
		}
		const found = Object.keys(places).filter((name) =>
			`${name}\n${places[name]}`.includes(wanted),
		);
		// The app uses neither of these, so any that exists counts as a find.
		return [
			...found,
			...(await caches.keys()),
			...(await indexedDB.databases()).map(({ name }) => name),
		];
	}, text);
}

export async function tracesOnServer({ addresses }: Phone, text: string) {
	return (
		await fetch(
			`${addresses.controlsUrl}/traces?${new URLSearchParams({ text })}`,
		)
	).json();
}
