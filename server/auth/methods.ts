import { type SignInMethod, signInMethodSchema } from "@/contract/auth";
import type { Context } from "../context";

export function availableMethods({
	providers,
	mailer,
}: Context): SignInMethod[] {
	return signInMethodSchema.options.filter((method) =>
		method === "email" ? mailer : providers[method],
	);
}
