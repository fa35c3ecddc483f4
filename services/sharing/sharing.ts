export interface FileType {
	mimeType: string;
	UTI: string;
}

/** Hands things to other apps. */
export interface SharingService {
	shareFile(uri: string, type: FileType): Promise<void>;
	shareText(text: string): Promise<void>;
	/** Rejects when no app takes the address. */
	openUrl(url: string): Promise<void>;
}
