/** Adds to the phone's photo library, and never reads it. */
export interface PhotoLibrary {
	/** True once the user has refused, and the system will not ask again. */
	isBlocked(): Promise<boolean>;
	requestAccess(): Promise<boolean>;
	/** The file's name must end in its type's extension. */
	add(fileUri: string): Promise<void>;
}
