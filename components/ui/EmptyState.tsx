import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Space } from "@/constants/Layout";
import { commonText } from "@/i18n/common";
import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Illustration } from "./Illustration";
import { Spinner } from "./Spinner";
import { Column } from "./Stacks";

interface EmptyStateProps {
  action?: { label: string; onPress: () => void };
  body: string;
  /** Secondary actions under the main one. */
  children?: ReactNode;
  icon?: IconName;
  title: string;
}

/** Fills a screen that has nothing to show, whether it is empty or has failed, and offers the next step. */
export function EmptyState({ action, body, children, icon, title }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="sm">
        <AppText isCentered role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {body}
        </AppText>
      </Column>
      <Column gap="sm">
        {action ? <Button label={action.label} onPress={action.onPress} /> : null}
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ label = commonText.loading }: { label?: string }): ReactNode {
  return (
    <Column style={styles.container}>
      <Spinner aria-label={label} size="large" />
      <AppText color="secondaryText" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: 360,
    paddingVertical: Space.xl,
    width: "100%",
  },
});
