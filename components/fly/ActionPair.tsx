import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";

interface Action {
  label: string;
  onPress: () => void;
}

/** Two buttons of equal width, sized for a gloved hand. */
export function ActionPair({
  primary,
  secondary,
}: {
  primary: Action;
  secondary: Action | null;
}): ReactNode {
  return (
    <Row style={styles.row}>
      {secondary ? (
        <Button isLarge style={styles.button} variant="secondary" {...secondary} />
      ) : null}
      <Button isLarge style={styles.button} {...primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: Space.xs },
  row: { alignItems: "stretch" },
});
