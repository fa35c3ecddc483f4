import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckMark } from "@/components/ui/CheckMark";
import { Loading } from "@/components/ui/Loading";
import { OptionCard } from "@/components/ui/OptionCard";
import { ProblemNotice } from "@/components/ui/ProblemNotice";
import { Text } from "@/components/ui/Text";
import { UserText } from "@/components/ui/UserText";
import { tw } from "@/constants/theme";
import { problemCode } from "@/core/problem";
import { purchasePlan, restorePurchase } from "@/flows/subscription";
import { useAction } from "@/hooks/useAction";
import { usePlans } from "@/hooks/usePlans";
import { useServices } from "@/hooks/useServices";
import type { BillingService, PlanId } from "@/services/billing/billing";
import { isolate } from "@/utils/bidi";

export function PlanPicker({
	billing,
}: {
	billing: BillingService;
}): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const plans = usePlans(billing);
	const [chosenId, setChosenId] = useState<PlanId>();
	const purchase = useAction(
		(planId: PlanId) => purchasePlan(services, planId),
		{ inlineError: true },
	);
	const resendProof = useAction(() => restorePurchase(services));

	if (!plans.data) return <Loading query={plans} />;
	const chosen =
		plans.data.find((plan) => plan.id === chosenId) ?? plans.data[0];
	const price = isolate(chosen.price);
	// Any other failure came after the store took the payment, so Retry must not buy again.
	const isPaidButUnconfirmed =
		problemCode(purchase.error) !== "purchase_failed";

	return (
		<View style={tw`gap-3`}>
			<View role="radiogroup" aria-label={t("paywall.plans")} style={tw`gap-3`}>
				{plans.data.map((plan) => (
					<OptionCard
						key={plan.id}
						title={t(`paywall.${plan.id}.name`)}
						description={t(
							`paywall.${plan.id}.${plan.trialDays ? "billed_after_trial" : "billed"}`,
						)}
						selected={plan === chosen}
						onPress={() => setChosenId(plan.id)}
						badge={
							plan.trialDays ? (
								<Text
									variant="small"
									color="good"
									style={tw`overflow-hidden rounded-lg bg-good/15 px-2`}
								>
									{t("paywall.days_free", { count: plan.trialDays })}
								</Text>
							) : null
						}
						start={<CheckMark checked={plan === chosen} />}
						end={<UserText variant="heading">{plan.price}</UserText>}
					/>
				))}
			</View>
			<ProblemNotice
				error={purchase.error}
				onRetry={isPaidButUnconfirmed ? resendProof.run : undefined}
			/>
			<Button
				label={t(
					chosen.trialDays ? "paywall.start_trial" : "paywall.subscribe",
				)}
				busy={purchase.isRunning || resendProof.isRunning}
				onPress={() => purchase.run(chosen.id)}
			/>
			<Text variant="small" color="muted" style={tw`text-center`}>
				{t(`paywall.${chosen.id}.renewal`, { price })}
			</Text>
		</View>
	);
}
