/** The URI of a plain `a/b c.pdf` path below a folder's URI. */
export function childUri(folderUri: string, path: string): string {
	return [
		folderUri.replace(/\/$/, ""),
		...path.split("/").map(encodeURIComponent),
	].join("/");
}
