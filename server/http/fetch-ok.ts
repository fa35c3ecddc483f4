/** Like `fetch`, but a refusal throws, with its status as the code that the log keeps. */
export async function fetchOk(
	url: string,
	init: RequestInit,
): Promise<Response> {
	const reply = await fetch(url, init);
	if (reply.ok) return reply;
	await reply.body?.cancel();
	throw Object.assign(new Error(`The other server answered ${reply.status}.`), {
		code: `HTTP_${reply.status}`,
	});
}
