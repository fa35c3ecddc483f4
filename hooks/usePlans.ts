import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { loadPlans } from "@/flows/subscription";
import type { BillingService, Plan } from "@/services/billing/billing";

export function usePlans(billing: BillingService): UseQueryResult<Plan[]> {
	// Not kept between visits: a trial that was on offer last time may have been used since.
	return useQuery({
		queryKey: ["plans"],
		queryFn: () => loadPlans(billing),
		gcTime: 0,
		refetchOnReconnect: true,
	});
}
