// geo:latitude,longitude[,altitude][?q=place] (RFC 5870, with Android's query).
import { percentDecoded, percentEncoded } from "@/core/links/percent";
import type { Recognised } from "../types";
import { readUri } from "../uri";

const POINT = /^ ?([+-]?\d+(?:\.\d+)?) ?, ?([+-]?\d+(?:\.\d+)?)(?:$|[,;])/;

export function recogniseGeo(text: string): Recognised | null {
	if (!/^geo:/i.test(text)) return null;
	const { path, first } = readUri(text, { plusIsSpace: true });
	const [, latitude, longitude] = Array.from(
		POINT.exec(percentDecoded(path)) ?? [],
		Number,
	);
	if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) return null;
	const query = first("q");
	return {
		kind: "text",
		fields: { subtype: "geo", latitude, longitude, query },
		openUrl: `geo:${latitude},${longitude}${query && `?q=${percentEncoded(query)}`}`,
	};
}
