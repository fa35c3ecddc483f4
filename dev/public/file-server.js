// Serves the file stand-in's files at plain addresses, as file:// does on a phone.
const PREFIX = "/phone-files/";
const TYPES = { jpg: "image/jpeg", png: "image/png", pdf: "application/pdf" };

async function serve(pathname) {
	const names = pathname.slice(1).split("/").map(decodeURIComponent);
	const fileName = names.pop();
	let folder = await navigator.storage.getDirectory();
	for (const name of names) folder = await folder.getDirectoryHandle(name);
	const file = await (await folder.getFileHandle(fileName)).getFile();
	const type = TYPES[fileName.split(".").pop()] ?? "application/octet-stream";
	return new Response(await file.arrayBuffer(), {
		headers: { "Content-Type": type, "Cache-Control": "no-store" },
	});
}

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) =>
	event.waitUntil(self.clients.claim()),
);
self.addEventListener("fetch", (event) => {
	const { pathname } = new URL(event.request.url);
	if (!pathname.startsWith(PREFIX)) return;
	event.respondWith(
		serve(pathname).catch(() => new Response(null, { status: 404 })),
	);
});
