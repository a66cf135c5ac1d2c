import { type ReactNode, useMemo, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import type { EpochMillis } from "@/domain/time/epoch";
import { getDeclinationDeg } from "@/domain/wind/conventions";
import { getStations, type SoundingOptions } from "@/domain/wind/parseSounding";
import type { SoundingError } from "@/domain/wind/sounding/soundingError";
import type { SoundingTable } from "@/domain/wind/sounding/soundingTable";
import { STALE_WIND_AGE_MILLIS } from "@/domain/wind/windStatus";
import { useFormatter } from "@/hooks/useFormatter";
import { useSaveObservation } from "@/hooks/useSaveObservation";
import { useServices } from "@/hooks/useServices";
import { useSoundingImport } from "@/hooks/useSoundingImport";
import type { WindContext } from "@/hooks/useWindContext";
import { formatTime } from "@/i18n/formatter";
import { describeSoundingError, windEntryText } from "@/i18n/windEntry";
import { describeWindPlace, windsText } from "@/i18n/winds";
import { LayerList } from "../LayerList";
import { WindContextGate } from "../WindContextGate";
import { ALL_CONVENTIONS, ConventionControls } from "./ConventionControls";
import { ImportSource } from "./ImportSource";
import { StationPicker } from "./StationPicker";

const text = windEntryText.import;

/** Units and the height reference have no default: a wrong guess would give plausible but wrong winds. */
const DEFAULT_CHOICES: SoundingOptions = {
  directionSense: "from",
  north: "true",
};
const QUESTIONS = new Set(["missingAltitudeUnit", "missingSpeedUnit", "missingStation"]);

function ProblemNotice({ error }: { error: SoundingError }): ReactNode {
  return (
    <Notice
      body={describeSoundingError(error)}
      tone={QUESTIONS.has(error.problem) ? "primary" : "error"}
    />
  );
}

interface ValidTimeNoticeProps {
  now: EpochMillis;
  table: SoundingTable;
  timeZone: string;
}

function ValidTimeNotice({
  now,
  table: { format, validAt },
  timeZone,
}: ValidTimeNoticeProps): ReactNode {
  if (validAt === null) {
    return null;
  }
  const isStale = now - validAt > STALE_WIND_AGE_MILLIS;
  return (
    <Notice
      body={isStale ? windsText.warning.stale.title : undefined}
      icon="clock-outline"
      title={text.validAt(text.format[format], formatTime(validAt, "dateTime", timeZone))}
      tone={isStale ? "warning" : "primary"}
    />
  );
}

function ImportForm({ context }: { context: WindContext }): ReactNode {
  const { site, timeZone } = context;
  const { groundM } = site;
  const { clock } = useServices();
  const format = useFormatter();
  const [now] = useState(clock.getTime);
  const [declinationDeg] = useState(() => getDeclinationDeg(site, now));
  const [content, setContent] = useState("");
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const options = useMemo(
    () => ({ ...choices, declinationDeg, groundM, now }),
    [choices, declinationDeg, groundM, now]
  );
  const { error, isPending, table, ...parsed } = useSoundingImport(content, options);
  const saveAndClose = useSaveObservation(content.trim() !== "");
  const stations = table ? getStations(table) : [];
  const unstatedKeys = ALL_CONVENTIONS.filter((key) => table?.rows.some((row) => !row.stated[key]));
  const needsReference = unstatedKeys.includes("altitudeReference") && !choices.altitudeReference;
  const layers = needsReference ? null : parsed.layers;
  const isAgl = table?.rows.every(
    ({ stated }) => (stated.altitudeReference ?? choices.altitudeReference) === "agl"
  );
  const validAt = table?.validAt ?? now;

  function changeContent(newContent: string, isReplaced: boolean): void {
    setContent(newContent);
    if (isReplaced) {
      setChoices(DEFAULT_CHOICES);
    }
  }

  return (
    <Screen
      footer={
        <Button
          isDisabled={!layers || isPending}
          label={windEntryText.sounding.save}
          onPress={() =>
            layers &&
            saveAndClose({
              groundM: isAgl ? groundM : undefined,
              kind: "sounding",
              layers,
              observedAt: Math.min(validAt, now),
              position: site,
            })
          }
        />
      }
      kind="modal"
      title={text.title}
    >
      <ImportSource onChange={changeContent} value={content} />
      {error ? <ProblemNotice error={error} /> : null}
      {needsReference && !error ? <Notice body={text.missingReference} /> : null}
      {stations.length > 1 ? (
        <StationPicker
          onChange={(station) => setChoices({ ...choices, station })}
          stations={stations}
          value={choices.station ?? null}
        />
      ) : null}
      {unstatedKeys.length > 0 ? (
        <ConventionControls
          declinationDeg={declinationDeg}
          keys={unstatedKeys}
          onChange={(changes) => setChoices({ ...choices, ...changes })}
          values={choices}
        />
      ) : null}
      {table && layers ? (
        <Section
          footnote={`${describeWindPlace(context, format)}.`}
          title={text.preview(layers.length)}
        >
          <ValidTimeNotice now={now} table={table} timeZone={timeZone} />
          <LayerList groundM={groundM} layers={layers} />
        </Section>
      ) : null}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  return (
    <WindContextGate kind="modal" title={text.title}>
      {(context) => <ImportForm context={context} />}
    </WindContextGate>
  );
}
