import ipaddr from "ipaddr.js";

/** Takes a URL's host name, which has brackets around an IPv6 address. */
export function isLoopback(hostname: string): boolean {
	const host = withoutBrackets(hostname);
	return (
		host === "localhost" ||
		(ipaddr.isValid(host) && ipaddr.process(host).range() === "loopback")
	);
}

export function withoutBrackets(hostname: string): string {
	return hostname.replace(/^\[|\]$/g, "");
}

export function isAddressRange(text: string): boolean {
	return ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

/** What a rate limit counts as one caller. An IPv6 subscriber holds a whole /64. */
export function callerNetwork(ip = ""): string {
	if (!ipaddr.isValid(ip)) return "unknown";
	return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}
