import type { SharingService } from "@/services/sharing/sharing";
import { browserFiles } from "./files";

function download(name: string, content: Blob): void {
	const href = URL.createObjectURL(content);
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const browserSharing: SharingService = {
	async shareFile(uri, { mimeType }) {
		const name = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
		download(
			name,
			new Blob([await browserFiles.read(uri)], { type: mimeType }),
		);
	},
	shareText: async (text) =>
		download("shared.txt", new Blob([text], { type: "text/plain" })),
	openUrl: async (url) => void window.open(url, "_blank", "noopener"),
};
