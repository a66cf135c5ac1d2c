import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Space, TouchTarget } from "@/constants/Layout";
import { Typography } from "@/constants/Typography";

/** Above this system text size, a value no longer fits beside its unit in a shared row. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

interface FieldRowProps {
  children: ReactNode;
  /** Adds a button that removes the row from a list. Null keeps the button's space empty. */
  removal?: { label: string; onPress: () => void } | null;
  /** The relative width of each field. Equal when omitted. */
  weights?: readonly number[];
}

/** Labelled fields side by side, or stacked when the text is large. */
export function FieldRow({ children, removal, weights }: FieldRowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={styles.row}>
      <View style={[styles.fields, !isStacked && styles.row]}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((field, index) => (
            <View key={field.key} style={isStacked ? null : { flex: weights?.[index] ?? 1 }}>
              {field}
            </View>
          ))}
      </View>
      {removal === undefined ? null : (
        <View style={styles.removal}>
          {removal ? <IconButton color="secondaryText" icon="close" {...removal} /> : null}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1, gap: Space.md },
  removal: {
    marginLeft: -Space.sm,
    marginTop: Typography.captionStrong.lineHeight + Space.xs,
    width: TouchTarget.standard,
  },
  row: { alignItems: "flex-start", flexDirection: "row", gap: Space.md },
});
