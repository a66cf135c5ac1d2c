import { type ReactNode, startTransition } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { FontFamily, MAX_FONT_SCALE } from "@/constants/Typography";
import { useColorScheme, useColors } from "@/hooks/useColors";
import { formText } from "@/i18n/common";

interface DateCalendarProps extends Pick<CalendarProps, "maxDate" | "minDate"> {
  onChange: (date: string) => void;
  /** A calendar date as YYYY-MM-DD. */
  value: string;
}

interface CalendarHeaderProps {
  addMonth: (monthCount: number) => void;
  month: { toString: (format: string) => string };
}

/** Replaces the library's header, whose arrows a screen reader cannot name. */
function CalendarHeader({ addMonth, month }: CalendarHeaderProps): ReactNode {
  const { nextMonth, previousMonth, weekdays } = formText.calendar;
  return (
    <>
      <Row isSpread>
        <IconButton
          color="primary"
          icon="chevron-left"
          label={previousMonth}
          onPress={() => startTransition(() => addMonth(-1))}
        />
        <AppText role="heading" variant="subheading">
          {month.toString("MMMM yyyy")}
        </AppText>
        <IconButton
          color="primary"
          icon="chevron-right"
          label={nextMonth}
          onPress={() => startTransition(() => addMonth(1))}
        />
      </Row>
      <Row aria-hidden gap="xs" testID="compact-text">
        {weekdays.map((weekday) => (
          <AppText
            color="secondaryText"
            isCentered
            key={weekday}
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            style={styles.weekday}
            variant="label"
          >
            {weekday}
          </AppText>
        ))}
      </Row>
    </>
  );
}

export function DateCalendar({ onChange, value, ...limits }: DateCalendarProps): ReactNode {
  const colors = useColors();
  // Calendar reads `theme` and `current` once, so a change of scheme or month has to remount it.
  const scheme = useColorScheme();
  const month = value.slice(0, "YYYY-MM".length);
  return (
    <Card style={styles.card}>
      <DeferredUpdate>
        <Calendar
          current={value}
          customHeader={CalendarHeader}
          disableAllTouchEventsForDisabledDays
          firstDay={1}
          hideExtraDays
          key={`${scheme}/${month}`}
          markedDates={{ [value]: { selected: true } }}
          onDayPress={(day) => onChange(day.dateString)}
          testID="calendar"
          theme={{
            calendarBackground: colors.surface,
            dayTextColor: colors.text,
            selectedDayBackgroundColor: colors.primary,
            selectedDayTextColor: colors.onAccent,
            textDayFontFamily: FontFamily.regular,
            textDayFontWeight: "normal",
            textDisabledColor: colors.outlineStrong,
            todayTextColor: colors.primary,
          }}
          {...limits}
        />
      </DeferredUpdate>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: Space.sm }, weekday: { flex: 1 } });
