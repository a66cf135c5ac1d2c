import { type ReactNode, startTransition, useState } from "react";
import { Button } from "@/components/ui/Button";
import { PremiumLock } from "@/components/ui/PremiumLock";
import { Section } from "@/components/ui/Section";
import type { EpochMillis } from "@/domain/time/epoch";
import { createWindField } from "@/domain/wind/field/windField";
import type { WindInputs } from "@/domain/wind/forecast";
import { getForecastUpdateTime } from "@/domain/wind/selectWinds";
import {
  getHeightWinds,
  getTableHeightsM,
  getTableHours,
  type HeightWind,
} from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import type { WindContext } from "@/hooks/useWindContext";
import { formatTime } from "@/i18n/formatter";
import { windsText } from "@/i18n/winds";
import { useRecordingStore } from "@/store/useRecordingStore";
import { HourTable } from "./HourTable";
import { LayerList, type ListedLayer } from "./LayerList";
import { PlannedWindCard } from "./PlannedWindCard";
import { SenseControl } from "./SenseControl";
import { SteeringCard } from "./SteeringCard";

function createListedLayer(
  wind: HeightWind,
  groundM: number,
  { forecast }: WindInputs
): ListedLayer {
  const layer = { ...wind, altitudeM: groundM + wind.heightAglM };
  return forecast && wind.source === "forecast"
    ? {
        ...layer,
        source: forecast.isSample ? "sample" : "forecast",
        validAt: getForecastUpdateTime(forecast),
      }
    : layer;
}

/** The blended winds above one place: at every height for premium, and at the planned one otherwise. */
export function WindProfile({
  context,
  inputs,
}: {
  context: WindContext;
  inputs: WindInputs;
}): ReactNode {
  const { heightAglM, maxHeightAglM, site, startAt, timeZone } = context;
  const format = useFormatter();
  // A lapse does not take the winds from a flight in progress.
  const isPremiumFlight = useRecordingStore(
    ({ flight }) => flight?.state === "recording" && flight.isPremium
  );
  const isPremium = usePremium().isPremium || isPremiumFlight;
  const [selectedHour, setSelectedHour] = useState<EpochMillis | null>(null);
  const [includesHighLevels, setIncludesHighLevels] = useState(
    maxHeightAglM > Math.max(...getTableHeightsM(format.units.altitude, false))
  );
  const field = createWindField(inputs);
  if (!field) {
    return null;
  }
  const time = selectedHour ?? startAt;
  const heightsAglM = isPremium
    ? getTableHeightsM(format.units.altitude, includesHighLevels)
    : [heightAglM];
  const winds = getHeightWinds(field, site, heightsAglM, time);
  const layers = winds.map((wind) => createListedLayer(wind, site.groundM, inputs));
  const timeText = formatTime(time, "weekdayTime", timeZone);
  const table = inputs.forecast ? (
    <HourTable
      context={context}
      field={field}
      heightsAglM={heightsAglM}
      hours={getTableHours(inputs.forecast.times, timeZone)}
      onSelect={(hour) =>
        startTransition(() => setSelectedHour(hour === selectedHour ? null : hour))
      }
      selectedTime={time}
    />
  ) : null;

  if (!isPremium) {
    return (
      <>
        <PlannedWindCard
          layer={layers[0]}
          title={windsText.planned.title(format.altitude(heightAglM).text, timeText)}
        />
        {table}
        <PremiumLock feature="winds" />
      </>
    );
  }
  return (
    <>
      <SteeringCard timeText={timeText} winds={winds} />
      {table}
      <Section title={windsText.layers.title(timeText)} trailing={<SenseControl />}>
        <LayerList groundM={site.groundM} layers={layers} />
        <Button
          label={includesHighLevels ? windsText.table.hideHigher : windsText.table.showHigher}
          onPress={() => startTransition(() => setIncludesHighLevels(!includesHighLevels))}
          variant="text"
        />
      </Section>
    </>
  );
}
