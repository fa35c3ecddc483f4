import { createHash, createHmac, hkdfSync, randomBytes } from "node:crypto";
import { CompactEncrypt, compactDecrypt } from "jose";

export function randomToken(): string {
	return randomBytes(32).toString("base64url");
}

/** For values too random to guess. It is also PKCE's S256. */
export function sha256(text: string): string {
	return createHash("sha256").update(text).digest("base64url");
}

export type Vault = {
	/** A keyed hash, for guessable values such as codes and addresses. */
	fingerprint(text: string): string;
	encrypt(text: string): Promise<string>;
	decrypt(encrypted: string): Promise<string>;
};

export function createVault(secretKey: string): Vault {
	const keyFor = (purpose: string): Uint8Array =>
		new Uint8Array(hkdfSync("sha256", secretKey, "", purpose, 32));
	const fingerprintKey = keyFor("fingerprint");
	const encryptionKey = keyFor("encryption");
	return {
		fingerprint: (text) =>
			createHmac("sha256", fingerprintKey).update(text).digest("base64url"),
		encrypt: (text) =>
			new CompactEncrypt(new TextEncoder().encode(text))
				.setProtectedHeader({ alg: "dir", enc: "A256GCM" })
				.encrypt(encryptionKey),
		async decrypt(encrypted) {
			const { plaintext } = await compactDecrypt(encrypted, encryptionKey);
			return new TextDecoder().decode(plaintext);
		},
	};
}
