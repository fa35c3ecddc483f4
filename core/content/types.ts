import type { Level, Reason, Warning } from "@/core/links/reasons";
import type { LinkFields } from "@/core/links/web-link";
import type { Symbology } from "./symbology";

export interface WifiFields {
	ssid: string;
	password: string;
	/** `nopass`, or the type in capitals: WPA, SAE, WEP. */
	security: string;
	hidden: boolean;
	/** The user name on an enterprise network. */
	identity?: string;
}

export interface CardFields {
	name: string;
	company: string;
	title: string;
	phones: string[];
	emails: string[];
	address: string;
	faxes: string[];
	websites: string[];
	note: string;
}

export interface EmailFields {
	to: string[];
	cc: string[];
	bcc: string[];
	subject: string;
	body: string;
}

export interface PhoneFields {
	number: string;
	extension?: string;
	/** Tones sent once the call connects, such as a conference PIN. */
	tones?: string;
}

/** Values by GS1 application identifier. */
export type Gs1Fields = Record<string, string>;

export interface ProductFields {
	code: string;
	upcA?: string;
	gs1?: Gs1Fields;
}

export interface PaymentFields {
	subtype: "epc" | "upi" | "pix";
	payee: string;
	iban?: string;
	payeeAddress?: string;
	amount: string;
	currency: string;
	note: string;
}

export interface EventFields {
	subtype: "event";
	summary: string;
	/** ISO 8601: a day, a time on the event's own clock, or a time ending in Z. */
	start: string;
	end: string;
	timeZone: string;
	location: string;
	description: string;
}

export type TextFields =
	| { subtype?: undefined; text: string }
	| { subtype: "app"; text: string; scheme: string; host: string | null }
	| ({ subtype: "mecard" } & CardFields)
	| ({ subtype: "matmsg" } & EmailFields)
	| { subtype: "sms"; number: string; body: string }
	| { subtype: "geo"; latitude: number; longitude: number; query: string }
	| { subtype: "otpauth"; issuer: string; account: string; secret: string }
	| { subtype: "gs1"; gs1: Gs1Fields }
	| EventFields
	| PaymentFields;

export type Content =
	| { kind: "url"; fields: LinkFields }
	| { kind: "wifi"; fields: WifiFields }
	| { kind: "vcard"; fields: CardFields & { otherCards: CardFields[] } }
	| { kind: "email"; fields: EmailFields }
	| { kind: "phone"; fields: PhoneFields }
	| { kind: "product"; fields: ProductFields }
	| { kind: "text"; fields: TextFields };

export type Recognised = Content & { openUrl?: string; warnings?: Warning[] };

/** Gives null when the text is not of its form. The text comes trimmed. */
export type Recogniser = (
	text: string,
	symbology: Symbology,
) => Recognised | null;

export type Preview = Content & {
	fields: {
		canOpen: boolean;
		/** The checked address, and the only one that may be opened. */
		openUrl: string | null;
		/** The code holds a password or a sign-in secret. */
		sensitive: boolean;
	};
	level: Level;
	/** In alphabetical order. */
	reasons: Reason[];
	/** The reasons with their subjects, gravest first. */
	warnings: Warning[];
};
