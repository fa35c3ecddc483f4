import { prepareZXingModule } from "barcode-detector";
import { ImageManipulator } from "expo-image-manipulator";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { TextInput } from "react-native";
import { installSampleCamera } from "./sample-camera";

declare const CanvasKitInit: (options: {
	locateFile(): string;
}) => Promise<unknown>;

/** By a script tag, because importing Skia's web loader breaks the phone's dev bundle. */
async function loadCanvasKit(): Promise<void> {
	await new Promise((onload, onerror) => {
		document.head.append(
			Object.assign(document.createElement("script"), {
				src: "/generated/canvaskit.js",
				onload,
				onerror,
			}),
		);
	});
	Object.assign(globalThis, {
		CanvasKit: await CanvasKitInit({
			locateFile: () => "/generated/canvaskit.wasm",
		}),
	});
}

async function startFileServer(): Promise<void> {
	const workers = navigator.serviceWorker;
	await workers.register("/file-server.js");
	if (workers.controller) return;
	const claimed = new Promise((resolve) =>
		workers.addEventListener("controllerchange", resolve),
	);
	(await workers.ready).active?.postMessage("claim");
	await claimed;
}

/** Gives the browser what the app's libraries expect, before any of them is imported. */
export async function prepareBrowser(): Promise<void> {
	// In the sign-in popup there is nothing to start: its opener closes it.
	if (maybeCompleteAuthSession().type === "success")
		return new Promise(() => undefined);
	// expo-camera's scanner would fetch its decoder from a CDN.
	prepareZXingModule({
		overrides: { locateFile: () => "/generated/zxing_reader.wasm" },
	});
	// react-native-web has only the older name.
	Object.assign(TextInput.State, {
		currentlyFocusedInput: TextInput.State.currentlyFocusedField,
	});
	// On the web the manipulator keeps a PNG of every image, which `release` does not free.
	Object.assign(Reflect.get(ImageManipulator.Image, "prototype"), {
		release(this: { uri: string }): void {
			URL.revokeObjectURL(this.uri);
		},
	});
	installSampleCamera();
	await Promise.all([loadCanvasKit(), startFileServer()]);
}
