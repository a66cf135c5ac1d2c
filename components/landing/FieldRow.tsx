import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Fill, Row } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import type { RankedField } from "@/domain/assessment/rankFields";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeField, summarizeField } from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { RankTile } from "./RankTile";

interface FieldRowProps {
  isInFlight: boolean;
  isIntended: boolean;
  onPress: () => void;
  ranked: RankedField;
}

/** Unlike a `ListRow`, the summary runs under the chevron, so that it fits one line at 320 points. */
export function FieldRow({ isInFlight, isIntended, onPress, ranked }: FieldRowProps): ReactNode {
  const format = useFormatter();
  const { success } = useColors();
  const { field, level, rank } = ranked;
  const name = describeField(field, format);
  const status = isIntended ? landingText.intended.marker : landingText.field.levels[level];
  const summary = summarizeField(ranked, isInFlight, format);
  return (
    <Touchable
      aria-label={landingText.fields.row(rank, name, status, summary)}
      onPress={onPress}
      style={styles.row}
    >
      <RankTile level={level} rank={rank} />
      <Fill>
        <Row gap="xs">
          <Fill>
            <AppText variant="bodyStrong">{name}</AppText>
          </Fill>
          {isIntended ? <Icon color={success} name="flag" size={20} /> : null}
          <Icon name="chevron-right" size={20} />
        </Row>
        <AppText color="secondaryText" variant="caption">
          {summary}
        </AppText>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderRadius: Radius.icon,
    flexDirection: "row",
    gap: Space.md,
    minHeight: TouchTarget.inFlight,
    paddingVertical: Space.sm,
  },
});
