import { FormikProvider, useFormik } from "formik";
import moment from "moment-timezone";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import {
  createTimeEntries,
  parseTimeEntries,
  type TimeEntries,
} from "@/domain/logbook/correctedTimes";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import { getRecordedTimes, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/domain/recording/flight";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { commonText } from "@/i18n/common";
import { formatFlightDuration, formatLocalTime, logbookText as text } from "@/i18n/logbook";
import type { SavedFlight } from "@/services/flights/savedFlights";
import { editLogbookFlight } from "@/store/logbook";
import type { FlightDetails } from "@/store/recording/flightActions";
import { FlightTimeFields } from "./FlightTimeFields";
import { SavedFlightGate } from "./SavedFlightGate";

function FlightEditor({ saved: { flight, summary } }: { saved: SavedFlight }): ReactNode {
  const services = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const timeZone = getLaunchTimeZone(summary.thumbnail) ?? moment.tz.guess();
  const recordedTimes = getRecordedTimes(flight);
  const context = { now: useNow(MILLIS_PER_MINUTE), recordedTimes, timeZone };
  const form = useFormik<FlightDetails & TimeEntries>({
    initialValues: {
      ...createTimeEntries(flight.correctedTimes ?? recordedTimes, timeZone),
      name: flight.name,
      notes: flight.notes,
    },
    onSubmit: saveFlight,
    validate: (values) => {
      const result = parseTimeEntries(values, context);
      return result.status === "refused"
        ? { [result.field]: { time: text.edit.timeErrors[result.error] } }
        : {};
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);
  const entryResult = parseTimeEntries(form.values, context);
  const times =
    entryResult.status === "accepted" ? (entryResult.correctedTimes ?? recordedTimes) : null;

  async function saveFlight({
    name,
    notes,
    ...entries
  }: FlightDetails & TimeEntries): Promise<void> {
    const result = parseTimeEntries(entries, context);
    if (result.status === "accepted") {
      const { correctedTimes } = result;
      await editLogbookFlight(services, flight.id, { correctedTimes, name, notes }).then(
        () => closeScreen(),
        () => setHasSaveFailed(true)
      );
    }
  }

  function restoreRecordedTimes(): void {
    form.setValues({ ...form.values, ...createTimeEntries(recordedTimes, timeZone) });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {hasSaveFailed ? <Notice body={text.edit.failed} tone="error" /> : null}
            <SubmitButton label={commonText.save} />
          </>
        }
        kind="modal"
        title={text.edit.title}
      >
        <TextField
          label={text.edit.name}
          maxLength={MAX_NAME_LENGTH}
          name="name"
          placeholder={text.edit.nameHint}
        />
        <TextField
          label={text.notes.title}
          maxLength={MAX_NOTES_LENGTH}
          multiline
          name="notes"
          placeholder={text.notes.hint}
        />
        <Section
          footnote={text.edit.timesHint(formatLocalTime(summary.startedAt, "z", timeZone))}
          title={text.edit.times}
          trailing={
            times && (
              <Badge
                icon="timer-outline"
                label={formatFlightDuration(times.landedAt - times.takeoffAt)}
                tone="neutral"
              />
            )
          }
        >
          <FlightTimeFields name="takeoffAt" />
          <FlightTimeFields name="landedAt" />
        </Section>
        {times === recordedTimes ? null : (
          <Button label={text.edit.restoreTimes} onPress={restoreRecordedTimes} variant="text" />
        )}
      </Screen>
    </FormikProvider>
  );
}

export function FlightEditorScreen({ flightId }: { flightId: string }): ReactNode {
  return (
    <SavedFlightGate flightId={flightId}>
      {(saved) => <FlightEditor saved={saved} />}
    </SavedFlightGate>
  );
}
