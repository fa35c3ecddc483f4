/** A release build talks to its server over https only. */
export function requireHttpsUrl(configured: unknown): string {
	const url = String(configured ?? "").trim();
	if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i.test(url)) {
		throw new Error("Set QUADREL_SERVER_URL to the server's https:// address.");
	}
	return url.replace(/\/$/, "");
}
