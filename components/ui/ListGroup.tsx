import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { Space } from "@/constants/Layout";
import { Card } from "./Card";

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider bold style={styles.divider} /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: Space.lg },
  group: { gap: 0, overflow: "hidden", padding: 0 },
});
