import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Fill, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { logbookText } from "@/i18n/logbook";

export interface TimedRow {
  key: string | number;
  leading: ReactNode;
  subtitle?: string;
  time: string;
  title: string;
}

interface TimedListProps {
  /** The part of `rows` that shows until the user asks for all. */
  previewRows: readonly TimedRow[];
  rows: readonly TimedRow[];
}

/** A card of things that were logged or measured, each with its time. */
export function TimedList({ previewRows, rows }: TimedListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : previewRows;
  return (
    <ListGroup>
      {shownRows.map(({ key, leading, subtitle, time, title }) => (
        <Row accessible key={key} style={styles.row}>
          {leading}
          <Fill>
            <AppText variant="bodyStrong">{title}</AppText>
            {subtitle ? (
              <AppText color="secondaryText" variant="caption">
                {subtitle}
              </AppText>
            ) : null}
          </Fill>
          <AppText color="secondaryText" variant="caption">
            {time}
          </AppText>
        </Row>
      ))}
      {shownRows.length < rows.length ? (
        <Button
          label={logbookText.showAll(rows.length)}
          onPress={() => setIsExpanded(true)}
          variant="text"
        />
      ) : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Space.lg, paddingVertical: Space.sm },
});
