import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { LoadingState } from "@/components/ui/EmptyState";
import { Illustration } from "@/components/ui/Illustration";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { clearLockedAction, closePaywallAndResume, usePremium } from "@/hooks/usePremium";
import { usePurchase } from "@/hooks/usePurchase";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { paywallText } from "@/i18n/paywall";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { getPremiumUntil, useEntitlementStore } from "@/store/useEntitlementStore";
import { FEATURE_ICONS, FEATURES, FeatureList } from "./FeatureList";
import { PlanChoice } from "./PlanChoice";

function SubscribedScreen({ endDate }: { endDate: string }): ReactNode {
  return (
    <Screen
      footer={<Button label={commonText.done} onPress={closePaywallAndResume} />}
      kind="modal"
      title={paywallText.title}
    >
      <Illustration icon="check" />
      <Notice title={paywallText.active(endDate)} tone="success" />
      <FeatureList />
    </Screen>
  );
}

function OfferScreen({
  endDate,
  requestedFeature,
}: {
  endDate: string | null;
  requestedFeature?: string;
}): ReactNode {
  const {
    errorMessage,
    hasPlanError,
    isPurchasing,
    isRestoring,
    plans,
    purchasePlan,
    reloadPlans,
    restorePurchase,
  } = usePurchase();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const isSignedIn = useSessionStore((state) => getSignedInAccount(state) !== null);
  const isShortWindow = useIsShortWindow();
  const planId = chosenPlanId ?? plans?.[0]?.id;
  const feature = FEATURES.find((candidate) => candidate === requestedFeature);

  const footer = planId ? (
    <>
      {errorMessage ? <Notice body={errorMessage} tone="error" /> : null}
      <Button
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        label={paywallText.subscribe}
        onPress={() => purchasePlan(planId)}
      />
    </>
  ) : null;

  return (
    <Screen footer={footer} kind="modal" title={paywallText.title}>
      {isShortWindow ? null : <Illustration icon={feature && FEATURE_ICONS[feature]} />}
      <Column gap="xs">
        <AppText isCentered role="heading" variant="title">
          {feature ? paywallText.features[feature].title : paywallText.headline}
        </AppText>
        {feature ? (
          <AppText color="secondaryText" isCentered>
            {paywallText.features[feature].body}
          </AppText>
        ) : null}
      </Column>
      {endDate ? <Notice body={paywallText.lapsed(endDate)} /> : null}
      {hasPlanError ? (
        <Notice
          action={{ label: commonText.retry, onPress: reloadPlans }}
          tone="warning"
          {...paywallText.plansFailed}
        />
      ) : null}
      {plans || hasPlanError ? null : <LoadingState label={paywallText.loadingPlans} />}
      {plans?.length === 0 ? (
        <Notice
          action={
            isSignedIn
              ? undefined
              : { label: paywallText.signIn, onPress: () => router.push("/sign-in") }
          }
          body={isSignedIn ? paywallText.noPlans.signedInBody : paywallText.noPlans.body}
          title={paywallText.noPlans.title}
        />
      ) : null}
      {plans && planId ? (
        <>
          <PlanChoice onSelect={setChosenPlanId} plans={plans} selectedPlanId={planId} />
          <AppText color="secondaryText" isCentered variant="caption">
            {paywallText.renewal}
          </AppText>
          <Button
            isBusy={isRestoring}
            isDisabled={isPurchasing}
            label={paywallText.restore}
            onPress={restorePurchase}
            variant="text"
          />
        </>
      ) : null}
      <FeatureList />
    </Screen>
  );
}

export function PaywallScreen({ requestedFeature }: { requestedFeature?: string }): ReactNode {
  const { isPremium } = usePremium();
  const premiumUntil = useEntitlementStore(getPremiumUntil);
  const endDate = premiumUntil ? formatTime(premiumUntil, "date") : null;
  useEffect(() => clearLockedAction, []);
  return isPremium && endDate ? (
    <SubscribedScreen endDate={endDate} />
  ) : (
    <OfferScreen endDate={endDate} requestedFeature={requestedFeature} />
  );
}
