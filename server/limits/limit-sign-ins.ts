import type { RequestHandler } from "express";
import { callerNetwork } from "../http/addresses";
import type { Limits } from "./limits";

/** Guards each step of signing in, since anyone can call those. */
export function limitSignIns(limits: Limits): RequestHandler {
	return async (request, _response, next) => {
		await limits.spend("LIMIT_SIGN_INS_PER_IP", callerNetwork(request.ip));
		next();
	};
}
