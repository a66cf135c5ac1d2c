import { memo, type ReactNode, useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { CHECK_ICONS, CHECK_STATUS_TONES } from "@/components/plan/checks/checkAppearance";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { WindArrow } from "@/components/winds/WindArrow";
import { getToneColors } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { reverseDirection } from "@/domain/geo/angles";
import { listProblems } from "@/domain/solvers/planVariants";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { formatTime } from "@/i18n/formatter";
import { windowText } from "@/i18n/planTools";
import { describeDrift, getVariantStatus } from "../variantStatus";

const SLOT_WIDTH = 76;
const SLOT_PITCH = SLOT_WIDTH + Space.sm;
const MAX_ICON_COUNT = 3;
const ICON_SIZE = 18;

interface LaunchSlotProps extends PlanVariant {
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

function LaunchSlotCard({
  index,
  isSelected,
  landing,
  onSelect,
  plan,
  summary,
}: LaunchSlotProps): ReactNode {
  const colors = useColors();
  const drift = describeDrift({ landing, plan }, useFormatter());
  const status = getVariantStatus(summary);
  const { container, content } = getToneColors(colors, status.tone);
  const problems = summary ? listProblems(summary).slice(0, MAX_ICON_COUNT) : [];
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.large, testID: "compact-text" };
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={windowText.slot(
        formatTime(plan.launchTime, "weekdayTime", plan.timeZone),
        drift.text,
        status.label
      )}
      onPress={() => onSelect(index)}
      role="radio"
      style={[
        styles.slot,
        {
          backgroundColor: status.tone === "neutral" ? colors.surface : container,
          borderColor: isSelected ? colors.primary : colors.background,
        },
      ]}
    >
      <AppText {...textProps} variant="bodyStrong">
        {formatTime(plan.launchTime, "time", plan.timeZone)}
      </AppText>
      <WindArrow directionDeg={reverseDirection(drift.bearingDeg)} />
      <AppText {...textProps} variant="caption">
        {drift.distance}
      </AppText>
      <View style={styles.icons}>
        {problems.length === 0 ? (
          <Icon color={content} name={status.icon} size={ICON_SIZE} />
        ) : null}
        {problems.map((check) => (
          <Icon
            color={getToneColors(colors, CHECK_STATUS_TONES[check.status]).content}
            key={check.kind}
            name={CHECK_ICONS[check.kind]}
            size={ICON_SIZE}
          />
        ))}
      </View>
    </Touchable>
  );
}

/** The list renders all of its cells whenever it mounts further ones. */
const LaunchSlot = memo(LaunchSlotCard);

interface LaunchStripProps {
  onSelect: (index: number) => void;
  selectedIndex: number;
  variants: readonly PlanVariant[];
}

/** One card for each launch time, with its drift and the checks that it fails. */
export function LaunchStrip({ onSelect, selectedIndex, variants }: LaunchStripProps): ReactNode {
  const listRef = useRef<FlatList<PlanVariant>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({
      animated: false,
      offset: Math.max(0, selectedIndex - 1) * SLOT_PITCH,
    });
  }, [selectedIndex]);
  return (
    <View aria-label={windowText.times} role="radiogroup" style={styles.strip}>
      <FlatList
        contentContainerStyle={styles.slots}
        data={variants}
        extraData={selectedIndex}
        getItemLayout={(_, index) => ({ index, length: SLOT_PITCH, offset: index * SLOT_PITCH })}
        horizontal
        initialScrollIndex={Math.max(0, selectedIndex - 1)}
        keyExtractor={({ plan }) => String(plan.launchTime)}
        maxToRenderPerBatch={2}
        ref={listRef}
        renderItem={({ index, item }) => (
          <LaunchSlot
            {...item}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        )}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: "row", gap: 2 },
  slot: {
    alignItems: "center",
    borderRadius: Radius.button,
    borderWidth: 2,
    gap: 2,
    marginRight: SLOT_PITCH - SLOT_WIDTH,
    paddingVertical: Space.sm,
    width: SLOT_WIDTH,
  },
  slots: { paddingHorizontal: Space.lg },
  strip: { marginHorizontal: -Space.lg },
});
