import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { NumberField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import { type EpochMillis, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { convertFromBaseUnit } from "@/domain/units/units";
import { getDeclinationDeg } from "@/domain/wind/conventions";
import { DEFAULT_ASCENT_RATE_MS, getPibalLayers } from "@/domain/wind/pibal";
import { useFormatter } from "@/hooks/useFormatter";
import { useSaveObservation } from "@/hooks/useSaveObservation";
import { useServices } from "@/hooks/useServices";
import type { WindContext } from "@/hooks/useWindContext";
import { formatInputNumber } from "@/i18n/formatter";
import { windEntryText } from "@/i18n/windEntry";
import { describeWindPlace } from "@/i18n/winds";
import { WindContextGate } from "../WindContextGate";
import { ConventionControls } from "./ConventionControls";
import { PibalReadings } from "./PibalReadings";
import { PibalTimer } from "./PibalTimer";
import {
  convertPibalValues,
  EMPTY_READING,
  isTaken,
  MAX_READING_COUNT,
  type PibalValues,
  pibalSchema,
} from "./pibalValues";

const text = windEntryText.pibal;
const INTERVAL_OPTIONS = [15, 30, 60].map((value) => ({ label: text.seconds(value), value }));

function PibalForm({ context }: { context: WindContext }): ReactNode {
  const { site } = context;
  const { clock } = useServices();
  const format = useFormatter();
  const ascentRateUnit = format.units.verticalSpeed;
  const [declinationDeg] = useState(() => getDeclinationDeg(site, clock.getTime()));
  const [timer, setTimer] = useState<{ isRunning: boolean; releasedAt: EpochMillis } | null>(null);
  const form = useFormik<PibalValues>({
    initialValues: {
      ascentRate: formatInputNumber(convertFromBaseUnit(DEFAULT_ASCENT_RATE_MS, ascentRateUnit), 2),
      ascentRateUnit,
      intervalSeconds: 60,
      // A hand compass reads magnetic.
      north: "magnetic",
      readings: [EMPTY_READING],
    },
    onSubmit: submitPibal,
    validationSchema: pibalSchema,
  });
  const { setFieldValue } = form;
  const { intervalSeconds, north, readings } = form.values;
  const hasReadings = readings.some(isTaken);
  const saveAndClose = useSaveObservation(hasReadings || Boolean(timer?.isRunning));

  function submitPibal(values: PibalValues): void {
    const ascent = convertPibalValues(values, declinationDeg);
    if (!ascent) {
      return;
    }
    const durationMillis =
      Math.max(...ascent.readings.map((reading) => reading.elapsedSeconds)) * MILLIS_PER_SECOND;
    // Without the timer, the last reading counts as taken now.
    const releasedAt = Math.min(
      timer?.releasedAt ?? Number.POSITIVE_INFINITY,
      clock.getTime() - durationMillis
    );
    const layers = getPibalLayers({ ...ascent, groundM: site.groundM, releasedAt });
    saveAndClose({
      groundM: site.groundM,
      kind: "pibal",
      layers,
      observedAt: releasedAt + durationMillis,
      position: site,
    });
  }

  function stopTimer(): void {
    setTimer(timer && { ...timer, isRunning: false });
  }

  function addDueReadings(dueCount: number): void {
    const length = Math.min(MAX_READING_COUNT, Math.max(dueCount, readings.length));
    setFieldValue(
      "readings",
      Array.from({ length }, (_, index) => readings[index] ?? EMPTY_READING)
    );
    if (dueCount >= MAX_READING_COUNT) {
      stopTimer();
    }
  }

  const footer = (
    <>
      {timer?.isRunning ? (
        <PibalTimer
          intervalSeconds={intervalSeconds}
          onReadingDue={addDueReadings}
          onStop={stopTimer}
          releasedAt={timer.releasedAt}
        />
      ) : null}
      {hasReadings && !timer?.isRunning ? <SubmitButton label={text.save} /> : null}
      {hasReadings || timer?.isRunning ? null : (
        <Button
          icon="timer-outline"
          isLarge
          label={text.release}
          onPress={() => setTimer({ isRunning: true, releasedAt: clock.getTime() })}
        />
      )}
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen footer={footer} kind="modal" title={text.title}>
        {timer?.isRunning ? null : (
          <>
            <NumberField
              hint={text.ascentRateHint}
              label={text.ascentRate}
              name="ascentRate"
              unit={ascentRateUnit}
            />
            <Column gap="xs">
              <AppText aria-hidden color="secondaryText" variant="captionStrong">
                {text.interval}
              </AppText>
              <SegmentedControl
                label={text.interval}
                onChange={(value) => setFieldValue("intervalSeconds", value)}
                options={INTERVAL_OPTIONS}
                value={intervalSeconds}
              />
            </Column>
            <ConventionControls
              declinationDeg={declinationDeg}
              keys={["north"]}
              onChange={(changes) => setFieldValue("north", changes.north)}
              values={{ north }}
            />
          </>
        )}
        <Section
          footnote={`${text.hint} ${describeWindPlace(context, format)}.`}
          title={text.readings}
        >
          <PibalReadings declinationDeg={declinationDeg} />
        </Section>
      </Screen>
    </FormikProvider>
  );
}

export function PibalScreen(): ReactNode {
  return (
    <WindContextGate isMeasurement kind="modal" title={text.title}>
      {(context) => <PibalForm context={context} />}
    </WindContextGate>
  );
}
