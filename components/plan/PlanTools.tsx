import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { usePremium } from "@/hooks/usePremium";
import { planText } from "@/i18n/plan";

const text = planText.tools;
const PREMIUM_TOOLS: { href: Href; icon: IconName; subtitle: string; title: string }[] = [
  { ...text.window, href: "/plan/window", icon: "calendar-clock" },
  { ...text.reach, href: "/plan/reach", icon: "vector-polygon" },
  { ...text.target, href: "/plan/target", icon: "bullseye-arrow" },
];

export function PlanTools(): ReactNode {
  const { isPremium, requirePremium } = usePremium();
  return (
    <Section title={text.title}>
      <ListGroup>
        <ListRow {...text.winds} icon="weather-windy" onPress={() => router.push("/winds")} />
        {PREMIUM_TOOLS.map(({ href, ...row }) => (
          <ListRow
            {...row}
            key={row.title}
            onPress={() => requirePremium("planningTools", () => router.push(href))}
            trailing={isPremium ? null : <Icon name="lock-outline" size={18} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
