import { useField } from "formik";
import moment from "moment-timezone";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { DateCalendar } from "@/components/forms/DateCalendar";
import { FieldRow } from "@/components/forms/FieldRow";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Column } from "@/components/ui/Stacks";
import { TouchTarget } from "@/constants/Layout";
import type { FlightTimes } from "@/domain/recording/flight";
import { formatTime } from "@/i18n/formatter";
import { logbookText } from "@/i18n/logbook";

/** The date and the time of the `TimeEntry` at `name` in the enclosing form. */
export function FlightTimeFields({ name }: { name: keyof FlightTimes }): ReactNode {
  const [{ value: date }, , { setValue: setDate }] = useField<string>(`${name}.date`);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const labels = logbookText.edit.fields[name];
  const dateText = formatTime(moment.utc(date).valueOf(), "date", "UTC");

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(selectedDate: string): void {
    setDate(selectedDate);
    setIsCalendarOpen(false);
  }

  return (
    <>
      <FieldRow weights={[3, 2]}>
        <Column gap="xs">
          <AppText aria-hidden color="secondaryText" variant="captionStrong">
            {labels.date}
          </AppText>
          <Button
            accessibilityLabel={`${labels.date}: ${dateText}`}
            icon="calendar-outline"
            label={dateText}
            onPress={openCalendar}
            style={styles.date}
            variant="secondary"
          />
        </Column>
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          label={labels.time}
          name={`${name}.time`}
          selectTextOnFocus
        />
      </FieldRow>
      {isCalendarOpen ? (
        <ModalSheet isVisible onClose={() => setIsCalendarOpen(false)} title={labels.date}>
          <DateCalendar onChange={selectDate} value={date} />
        </ModalSheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the text box beside it, with its border.
  date: { justifyContent: "flex-start", minHeight: TouchTarget.standard + 2 },
});
