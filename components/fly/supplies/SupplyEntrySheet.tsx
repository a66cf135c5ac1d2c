import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { ConsumableEvent } from "@/domain/consumables/consumableEvent";
import { getEntryPresets } from "@/domain/consumables/entryPresets";
import { getSupplies, getSupplyId, type SupplyEntry } from "@/domain/consumables/supplies";
import {
  convertFromSupplyAmount,
  convertToSupplyAmount,
  convertTypedAmount,
} from "@/domain/consumables/supplyUnits";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useSupplyUnit } from "@/hooks/useSupplyUnit";
import { commonText } from "@/i18n/common";
import { formatSupplyAmount, getSupplyName, supplyText } from "@/i18n/supplies";
import { logSupplyEntry, undoSupplyEvent } from "@/store/recording/supplyActions";
import { dismissToast, showToast } from "@/store/useFeedbackStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { FuelUnitControl } from "./FuelUnitControl";
import { OtherAmountForm } from "./OtherAmountForm";

const text = supplyText.entry;
const MODE_OPTIONS = (["used", "remaining"] as const).map((value) => ({
  label: text.modes[value],
  value,
}));

interface SupplyEntrySheetProps {
  events: ConsumableEvent[];
  onClose: () => void;
  onSelect: (supplyId: string) => void;
  profile: BalloonProfile;
  supplyId: string;
}

export function SupplyEntrySheet({
  events,
  onClose,
  onSelect,
  profile,
  supplyId,
}: SupplyEntrySheetProps): ReactNode {
  const services = useServices();
  const now = useNow(MILLIS_PER_MINUTE);
  const getUnit = useSupplyUnit();
  const mode = useSupplyEntryStore((state) => state.mode);
  const supplies = getSupplies(profile, events);
  const findSupply = (id: string) =>
    supplies.find((candidate) => candidate.id === id) ?? supplies[0];
  const supply = findSupply(supplyId);
  const unit = getUnit(supply);
  const name = getSupplyName(supply, supplies);
  const lastEvent = events.at(-1);
  const presets = getEntryPresets(
    mode,
    convertFromSupplyAmount(supply.remaining, unit, supply),
    convertFromSupplyAmount(supply.capacity, unit, supply),
    supply.kind
  ).map((value) => convertToSupplyAmount(value, unit, supply));

  // The previous entry's toast would cover the amounts.
  useEffect(() => dismissToast(), []);

  function describeEvent(event: ConsumableEvent): string {
    const source = findSupply(getSupplyId(event));
    const formatAmount = (amount: number) =>
      formatSupplyAmount(amount, getUnit(source), source).text;
    return text.logged(
      getSupplyName(source, supplies),
      formatAmount(event.amount),
      formatAmount(event.remaining)
    );
  }

  /** Resolves to the reason when the entry is rejected. */
  async function logEntry(entry: SupplyEntry): Promise<string | undefined> {
    const result = await logSupplyEntry(services, supply.id, entry);
    if (result?.status === "rejected") {
      const remaining = formatSupplyAmount(supply.remaining, unit, supply).text;
      return result.reason === "invalid" ? text.invalid : text.aboveRemaining(name, remaining);
    }
    onClose();
    if (result) {
      const onPress = () => undoSupplyEvent(services, result.event);
      showToast(describeEvent(result.event), { label: commonText.undo, onPress });
    }
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={text.titles[supply.kind]}>
      {supplies.length > 1 ? (
        <ChoiceChips
          label={text.supply}
          onChange={onSelect}
          options={supplies.map((option) => ({
            label: getSupplyName(option, supplies),
            value: option.id,
          }))}
          value={supply.id}
        />
      ) : null}
      <SegmentedControl
        label={text.mode}
        onChange={(value) => useSupplyEntryStore.setState({ mode: value })}
        options={MODE_OPTIONS}
        value={mode}
      />
      <AppText color="secondaryText">
        {text.remainder(name, formatSupplyAmount(supply.remaining, unit, supply).text)}
      </AppText>
      <Row gap="sm" isWrapping>
        {presets.map((value) => {
          const amount = formatSupplyAmount(value, unit, supply).text;
          return (
            <Button
              accessibilityLabel={text.presetLabels[mode](amount)}
              isLarge
              key={value}
              label={amount}
              onPress={() => logEntry({ mode, value })}
              style={styles.preset}
              variant="tonal"
            />
          );
        })}
        {supply.kind === "fuel" && supply.remaining > 0 ? (
          <Button
            isLarge
            label={supplyText.empty}
            onPress={() => logEntry({ mode: "remaining", value: 0 })}
            style={styles.preset}
            variant="secondary"
          />
        ) : null}
      </Row>
      <OtherAmountForm
        onSubmit={(value) => logEntry({ mode, value: convertTypedAmount(value, unit, supply) })}
        unit={unit}
      />
      {supply.kind === "fuel" ? (
        <FuelUnitControl
          onChange={(fuelUnit) => useSupplyEntryStore.setState({ fuelUnit })}
          unit={unit}
        />
      ) : null}
      {lastEvent ? (
        <ListGroup>
          <ListRow
            actions={
              <Button
                accessibilityLabel={text.undoLast}
                label={commonText.undo}
                onPress={() => undoSupplyEvent(services, lastEvent)}
                variant="text"
              />
            }
            subtitle={describeEvent(lastEvent)}
            title={text.lastEntry(getAgeMillis(lastEvent.t, now))}
          />
        </ListGroup>
      ) : null}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: "22%", paddingHorizontal: Space.xs },
});
