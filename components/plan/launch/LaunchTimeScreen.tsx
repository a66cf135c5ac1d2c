import { FormikProvider, useFormik } from "formik";
import type { ReactNode } from "react";
import { DateCalendar } from "@/components/forms/DateCalendar";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { Screen } from "@/components/ui/Screen";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { getZonedTime, parseClockTime, suggestLaunchTimes } from "@/domain/planning/launchTime";
import { type EpochMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getLocalMoment } from "@/domain/time/timeZone";
import { useNow } from "@/hooks/useNow";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { formatTime } from "@/i18n/formatter";
import { describeTimeZone, planText, launchTimeText as text } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { PlanEditorGate } from "../PlanEditorGate";

function LaunchTimeForm({ plan }: { plan: FlightPlan }): ReactNode {
  const now = useNow(MILLIS_PER_MINUTE);
  const chosenTime = usePlanDraftStore((state) => state.draft.launchTime);
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const { timeZone } = plan;
  const localTime = getLocalMoment(plan.launchTime, timeZone);
  const form = useFormik({
    initialValues: { date: localTime.format("YYYY-MM-DD"), time: localTime.format("HH:mm") },
    validate: ({ date, time }) => {
      const clockTime = parseClockTime(time);
      if (clockTime === null) {
        return { time: text.invalidTime };
      }
      return getZonedTime(date, clockTime, timeZone) === null ? { time: text.skippedTime } : {};
    },
    onSubmit: ({ date, time }) =>
      applyTime(getZonedTime(date, parseClockTime(time) ?? "", timeZone)),
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  function applyTime(launchTime: EpochMillis | null): void {
    updateDraft({ launchTime });
    closeScreen();
  }

  const shortcuts = suggestLaunchTimes(plan, now).map(({ kind, time }) => ({
    label: text[kind](
      getLocalMoment(time, timeZone).format("ddd"),
      formatTime(time, "time", timeZone)
    ),
    value: time,
  }));
  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={text.submit} />} kind="modal" title={text.title}>
        <ChoiceChips<EpochMillis | "now">
          label={text.shortcuts}
          onChange={(value) => applyTime(value === "now" ? null : value)}
          options={[{ label: planText.now, value: "now" }, ...shortcuts]}
          value={form.dirty ? null : (chosenTime ?? "now")}
        />
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          hint={describeTimeZone(plan)}
          keyboardType="numbers-and-punctuation"
          label={text.time}
          name="time"
          selectTextOnFocus
        />
        <DateCalendar
          onChange={(date) => form.setFieldValue("date", date)}
          value={form.values.date}
        />
      </Screen>
    </FormikProvider>
  );
}

export function LaunchTimeScreen(): ReactNode {
  return (
    <PlanEditorGate renderEditor={(plan) => <LaunchTimeForm plan={plan} />} title={text.title} />
  );
}
