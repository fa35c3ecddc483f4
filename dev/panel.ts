import { browserFiles, FILES_ROOT } from "./browser/files";
import { addresses, switchboard } from "./browser/page-state";
import type { Switches } from "./switches";

// The controls beside the phone in public/phone.html.

declare const SAMPLE_PICTURES: Record<string, string>;

const MAIL_POLL_MS = 1000;

const byId = (id: string): HTMLElement =>
	document.getElementById(id) as HTMLElement;
const controls = [
	...document.querySelectorAll<HTMLInputElement>("[data-switch]"),
];
const cameraChoice = document.querySelector(
	"[data-switch=cameraPicture]",
) as HTMLSelectElement;

function fillList(id: string, texts: string[]): void {
	// Redrawing an unchanged list would drop the selection of someone copying a code.
	if (byId(id).textContent === texts.join("")) return;
	byId(id).replaceChildren(
		...texts.map((textContent) =>
			Object.assign(document.createElement("li"), { textContent }),
		),
	);
}

function showSwitches(): void {
	const switches = switchboard.read();
	for (const control of controls) {
		const value = switches[control.dataset.switch as keyof Switches];
		Object.assign(
			control,
			control.type === "checkbox" ? { checked: value } : { value },
		);
	}
	const { subscription } = switches;
	byId("subscription").textContent = subscription
		? `${subscription.trial ? "Trial" : "Paid"}, ${subscription.planId}, until ${new Date(subscription.expiresAt).toLocaleString()}`
		: "No subscription.";
	fillList(
		"contacts",
		switches.savedContacts.map((contact) => JSON.stringify(contact)),
	);
	byId("photos").replaceChildren(
		...switches.savedPhotos.map((src) =>
			Object.assign(new Image(), { src, alt: "Saved code" }),
		),
	);
}

function change(changes: Partial<Switches>): void {
	switchboard.set(changes);
	showSwitches();
}

function relaunch(): void {
	document.querySelector("iframe")?.contentWindow?.location.reload();
}

async function showMail(): Promise<void> {
	const mails: { to: string; text: string }[] = await (
		await fetch(`${addresses.controlsUrl}/mail`)
	).json();
	fillList(
		"mail",
		mails.map(({ to, text }) => `To ${to}\n${text.replace(/\n+/g, "\n")}`),
	);
}

cameraChoice.append(
	new Option("An empty desk", ""),
	...Object.entries(SAMPLE_PICTURES).map(
		([name, address]) => new Option(name, address),
	),
	new Option("The webcam", "webcam"),
);
for (const control of controls) {
	control.onchange = () => {
		change({
			[String(control.dataset.switch)]:
				control.type === "checkbox" ? control.checked : control.value,
		});
		// A phone also restarts an app whose camera access changes.
		if (control.dataset.switch === "cameraDenied") relaunch();
	};
}
byId("camera-file").onchange = async ({ target }) => {
	const [file] = (target as HTMLInputElement).files ?? [];
	if (!file) return;
	const cameraPicture = `${FILES_ROOT}/camera/${Date.now()}`;
	await browserFiles.remove(`${FILES_ROOT}/camera`);
	await browserFiles.write(
		cameraPicture,
		new Uint8Array(await file.arrayBuffer()),
	);
	change({ cameraPicture });
};
byId("lapse").onclick = () => {
	const { subscription } = switchboard.read();
	change({
		subscription: subscription && {
			...subscription,
			expiresAt: new Date().toISOString(),
		},
	});
	relaunch();
};
byId("new-buyer").onclick = () => {
	change({ subscription: null });
	relaunch();
};
byId("relaunch").onclick = relaunch;

addEventListener("storage", showSwitches);
showSwitches();
setInterval(() => showMail().catch(() => undefined), MAIL_POLL_MS);
