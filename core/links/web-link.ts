import { hiddenCharactersIn, isSpellingMark } from "./hidden-characters";
import {
	borrowedDomain,
	isLookalike,
	nearlySpelledName,
	readableHost,
} from "./imitation";
import { fullyDecoded, percentDecoded } from "./percent";
import { type Warning, warningsFrom } from "./reasons";
import { parseUrl, type Site, siteOf } from "./tables";
import { SHORTENERS } from "./well-known";

export interface LinkFields {
	/** The host that a browser would contact, in ASCII. Null for a malformed link. */
	host: string | null;
	/** The end of `host` that one owner holds. */
	site: string | null;
	/** The link as written, cut around its host. */
	written: WrittenLink;
}

export interface WrittenLink {
	before: string;
	host: string;
	after: string;
}

export interface CheckedLink {
	fields: LinkFields;
	openUrl?: string;
	warnings: Warning[];
}

/** DNS allows 253 characters. The margin is for percent escapes. */
const LONGEST_WRITTEN_HOST = 2500;
const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;
const INSTALLER =
	/\.(?:apk|apks|apkm|xapk|aab|ipa|mobileconfig|exe|msi|msix|appx|dmg|pkg|deb|bat|scr|vbs)(?:;[^/]{0,200}|[. ]{0,9})$/i;
const CARRIED_LINK =
	/(?:https?:[/\\]+|[=?#]\s?[/\\]{2,})(?:[^\s/\\?#&]*@)?([^\s/\\?#&"<>,;|]+)/gi;

/** Finds the host in the text of a link, by the URL standard's authority state. */
export function splitAtHost(link: string): WrittenLink {
	const [, scheme = "", authority = ""] =
		/^([^:]*:[/\\\t\n\r]*)([^/\\?#]*)/.exec(link) ?? [];
	const afterUser = authority.lastIndexOf("@") + 1;
	const host =
		/^(?:\[[^\]]*\]?|[^:]*)/.exec(authority.slice(afterUser))?.[0] ?? "";
	const start = scheme.length + afterUser;
	return {
		before: link.slice(0, start),
		host,
		after: link.slice(start + host.length),
	};
}

function isRewritten(writtenHost: string, host: string): boolean {
	const written = writtenHost
		.toLowerCase()
		.normalize("NFC")
		.replace(/\.$/, "")
		.split(".");
	const labels = host.replace(/\.$/, "").split(".");
	return (
		written.length !== labels.length ||
		labels.some(
			(label, at) =>
				written[at] !== label && written[at] !== readableHost(label),
		)
	);
}

function hidesCharacters(written: WrittenLink, host: string): boolean {
	return (
		hiddenCharactersIn(written.before).length > 0 ||
		hiddenCharactersIn(written.host).some(
			(mark) => !readableHost(host).includes(mark),
		) ||
		!hiddenCharactersIn(written.after).every(isSpellingMark)
	);
}

/** Browsers end the host at a backslash and other programs do not. */
function hasBackslashAtHost({ before, after }: WrittenLink): boolean {
	return before.includes("\\") || /^[^/?#]*\\/.test(after);
}

/** What stands before the @, as far as it poses as a host. */
function decoyName({ before }: WrittenLink): string | boolean {
	if (!before.endsWith("@")) return false;
	const user = percentDecoded(before.replace(/^[^:]*:[/\\]*/, ""));
	const name = user.split(/[:/@?#\s]/)[0];
	return name.includes(".") ? name : true;
}

function carriedSite(queryAndFragment: string, own: Site): string | undefined {
	for (const [, authority] of fullyDecoded(queryAndFragment).matchAll(
		CARRIED_LINK,
	)) {
		if (authority.length > LONGEST_WRITTEN_HOST) continue;
		const host = parseUrl(`https://${authority}`)?.hostname;
		if (!host || !/[.:]/.test(host)) continue;
		const { domain } = siteOf(host);
		if (domain !== own.domain) return domain;
	}
	return undefined;
}

/** Checks a link that starts with http:// or https://, without contacting anything. */
export function checkWebLink(link: string): CheckedLink {
	const written = splitAtHost(link);
	const url =
		written.host.length <= LONGEST_WRITTEN_HOST ? parseUrl(link) : null;
	if (!url) {
		return {
			fields: { host: null, site: null, written },
			warnings: warningsFrom({ malformed: true }),
		};
	}

	const host = url.hostname;
	const isAddress = IPV4.test(host) || host.startsWith("[");
	const site = isAddress ? { domain: host, name: "" } : siteOf(host);
	const rewritten = isRewritten(written.host, host);
	const hidden = hidesCharacters(written, host);
	const disguised = rewritten && IPV4.test(host);
	const lookalike = isLookalike(host, site);

	return {
		fields: { host, site: site.domain, written },
		openUrl: url.href,
		warnings: warningsFrom({
			lookalike,
			userinfo: decoyName(written),
			"known-name-as-subdomain": borrowedDomain(host, site),
			"ip-disguised": disguised,
			"hidden-chars": hidden,
			backslash: hasBackslashAtHost(written),
			"app-download": INSTALLER.test(fullyDecoded(url.pathname)),
			"near-name": !lookalike && nearlySpelledName(site),
			"not-https": url.protocol !== "https:",
			international: /(?:^|\.)xn--/.test(host) && readableHost(host),
			"ip-host": isAddress,
			port: url.port,
			// Addresses such as maps.app.goo.gl lead to one service only.
			shortener: SHORTENERS.has(site.domain) && !host.endsWith(".app.goo.gl"),
			"carries-link": carriedSite(url.search + url.hash, site),
			"host-rewritten": rewritten && !hidden && !disguised,
		}),
	};
}
