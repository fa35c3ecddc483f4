import { QueryClient } from "@tanstack/react-query";

// Most data is on the phone, and a server call should fail with its reason, not wait for a network.
export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			networkMode: "always",
			retry: false,
			refetchOnWindowFocus: false,
		},
		mutations: { networkMode: "always" },
	},
});
