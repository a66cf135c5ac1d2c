import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import { paywallText } from "@/i18n/paywall";
import type { BillingPlan } from "@/services/billing";

interface PlanChoiceProps {
  onSelect: (planId: string) => void;
  plans: BillingPlan[];
  selectedPlanId: string;
}

function getSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === "month");
  return plan.period === "year" && monthlyPlan
    ? Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price)))
    : 0;
}

export function PlanChoice({ onSelect, plans, selectedPlanId }: PlanChoiceProps): ReactNode {
  return (
    <View aria-label={paywallText.title} role="radiogroup">
      <ListGroup>
        {plans.map((plan) => {
          const price = new Intl.NumberFormat(undefined, {
            currency: plan.currencyCode,
            style: "currency",
          }).format(plan.price);
          const savingPercent = getSavingPercent(plan, plans);
          return (
            <ChoiceRow
              badge={
                savingPercent > 0 ? (
                  <Badge label={paywallText.saving(savingPercent)} tone="success" />
                ) : null
              }
              isSelected={plan.id === selectedPlanId}
              key={plan.id}
              onPress={() => onSelect(plan.id)}
              subtitle={paywallText.price(price, plan.period)}
              title={paywallText.periods[plan.period]}
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
