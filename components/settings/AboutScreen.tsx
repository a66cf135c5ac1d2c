import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { aboutText } from "@/i18n/settings";
import { version } from "@/package.json";

export function AboutScreen(): ReactNode {
  return (
    <Screen title={aboutText.title}>
      <Illustration />
      <AppText color="secondaryText" isCentered>
        {aboutText.version(version)}
      </AppText>
      <Notice {...aboutText.responsibility} />
      <Section title={aboutText.creditsTitle}>
        <ListGroup>
          {aboutText.credits.map(({ source, subject }) => (
            <ListRow key={subject} subtitle={source} title={subject} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
