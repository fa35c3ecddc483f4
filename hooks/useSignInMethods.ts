import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { methodsReplySchema, type SignInMethod } from "@/contract/auth";
import { useServices } from "./useServices";

export function useSignInMethods(): UseQueryResult<SignInMethod[]> {
	const { backend } = useServices();
	return useQuery({
		queryKey: ["sign-in methods"],
		queryFn: () =>
			backend.send({
				method: "GET",
				path: "/auth/methods",
				reply: methodsReplySchema,
			}),
		select: (reply) => reply.methods,
		refetchOnReconnect: true,
	});
}
