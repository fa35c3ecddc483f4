// mailto:a,b?cc=…&subject=…&body=… (RFC 6068), and the older MATMSG:TO:…;SUB:…;BODY:…;;
import { hiddenCharactersIn } from "@/core/links/hidden-characters";
import { percentDecoded, percentEncoded } from "@/core/links/percent";
import { warningsFrom } from "@/core/links/reasons";
import { readKeyedFields } from "../keyed-fields";
import type { EmailFields, Recognised } from "../types";
import { readUri } from "../uri";

function addressesIn(lists: string[]): string[] {
	return lists
		.flatMap((list) => list.split(/[,;]/))
		.map((address) => address.trim())
		.filter(Boolean);
}

function encodedList(addresses: string[]): string {
	return addresses
		.map((address) => percentEncoded(address).replace(/%40/g, "@"))
		.join(",");
}

/** The address is rebuilt from the fields shown, so that no unseen header (attach=) goes along. */
function opening({
	to,
	cc,
	bcc,
	subject,
	body,
}: EmailFields): Pick<Recognised, "openUrl" | "warnings"> {
	const query = Object.entries({
		cc: encodedList(cc),
		bcc: encodedList(bcc),
		subject: percentEncoded(subject),
		body: percentEncoded(body),
	})
		.filter(([, value]) => value)
		.map((pair) => pair.join("="))
		.join("&");
	const copies = [...cc, ...bcc];
	return {
		openUrl: `mailto:${encodedList(to)}${query && `?${query}`}`,
		warnings: warningsFrom({
			"extra-recipients": copies.join(", "),
			"hidden-chars": hiddenCharactersIn([...to, ...copies].join()).length > 0,
		}),
	};
}

export function recogniseMailto(text: string): Recognised | null {
	if (!/^mailto:/i.test(text)) return null;
	const { path, all, first } = readUri(text);
	const fields = {
		to: addressesIn([percentDecoded(path), ...all("to")]),
		cc: addressesIn(all("cc")),
		bcc: addressesIn(all("bcc")),
		subject: first("subject"),
		body: first("body"),
	};
	return { kind: "email", fields, ...opening(fields) };
}

export function recogniseMatmsg(text: string): Recognised | null {
	if (!/^MATMSG:/i.test(text)) return null;
	const { all, first } = readKeyedFields(text);
	const fields = {
		to: addressesIn(all("TO")),
		cc: [],
		bcc: [],
		subject: first("SUB"),
		body: first("BODY"),
	};
	return {
		kind: "text",
		fields: { subtype: "matmsg", ...fields },
		...opening(fields),
	};
}
