import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "@/constants/Layout";
import { AppText } from "./AppText";
import { Column, Row } from "./Stacks";

interface SectionProps {
  children: ReactNode;
  footnote?: string;
  title: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
}

export function Section({ children, footnote, title, trailing }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="xs" isSpread isWrapping>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
      {footnote ? (
        <AppText color="secondaryText" variant="caption">
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: Space.sm } });
