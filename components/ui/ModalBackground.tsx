import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/**
 * Hides `children` from screen readers while `isCovered`. Paper's Modal sets only
 * `accessibilityViewIsModal`, which Android ignores and iOS applies only to sibling views.
 */
export function ModalBackground({
  children,
  isCovered,
}: {
  children: ReactNode;
  isCovered: boolean;
}): ReactNode {
  return (
    // Without `collapsable`, each change of `isCovered` would reparent the native children.
    <View
      accessibilityElementsHidden={isCovered}
      collapsable={false}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
