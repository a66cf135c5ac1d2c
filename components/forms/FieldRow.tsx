import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Fill } from "@/components/ui/Stacks";
import { Space, TouchTarget } from "@/constants/Layout";
import { Typography } from "@/constants/Typography";

interface FieldRowProps {
  children: ReactNode;
  /** Adds a button that removes the row from a list. Null keeps the button's space empty. */
  removal?: { label: string; onPress: () => void } | null;
}

/** Labelled fields side by side, in equal widths. */
export function FieldRow({ children, removal }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <Fill key={field.key}>{field}</Fill>
        ))}
      {removal === undefined ? null : (
        <View style={styles.removal}>
          {removal ? <IconButton color="secondaryText" icon="close" {...removal} /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removal: {
    marginLeft: -Space.sm,
    marginTop: Typography.captionStrong.lineHeight + Space.xs,
    width: TouchTarget.standard,
  },
  row: { alignItems: "flex-start", flexDirection: "row", gap: Space.md },
});
