import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Space } from "@/constants/Layout";
import { FontFamily } from "@/constants/Typography";
import { useColorScheme, useColors } from "@/hooks/useColors";

interface DateCalendarProps extends Pick<CalendarProps, "maxDate" | "minDate"> {
  onChange: (date: string) => void;
  /** A calendar date as YYYY-MM-DD. */
  value: string;
}

export function DateCalendar({ onChange, value, ...limits }: DateCalendarProps): ReactNode {
  const colors = useColors();
  // Calendar reads its theme once, so a change of scheme has to remount it.
  const scheme = useColorScheme();
  return (
    <Card style={styles.card}>
      <Calendar
        disableAllTouchEventsForDisabledDays
        firstDay={1}
        hideExtraDays
        initialDate={value}
        key={scheme}
        markedDates={{ [value]: { selected: true } }}
        onDayPress={(day) => onChange(day.dateString)}
        renderArrow={(direction) => (
          <Icon color={colors.primary} name={`chevron-${direction}`} size={28} />
        )}
        testID="calendar"
        theme={{
          calendarBackground: colors.surface,
          dayTextColor: colors.text,
          monthTextColor: colors.text,
          selectedDayBackgroundColor: colors.primary,
          selectedDayTextColor: colors.onAccent,
          textDayFontFamily: FontFamily.regular,
          textDayFontWeight: "normal",
          textDayHeaderFontFamily: FontFamily.semiBold,
          textDisabledColor: colors.outlineStrong,
          textMonthFontFamily: FontFamily.semiBold,
          textMonthFontWeight: "normal",
          textSectionTitleColor: colors.secondaryText,
          todayTextColor: colors.primary,
        }}
        {...limits}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: Space.sm } });
