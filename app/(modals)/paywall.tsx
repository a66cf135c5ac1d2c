import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen requestedFeature={feature} />;
}
