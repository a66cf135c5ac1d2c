import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { MEASUREMENT_RANGE_M } from "@/domain/wind/observation";
import type { WindSourceChoice } from "@/domain/wind/windRequest";
import type { WindStatus } from "@/domain/wind/windStatus";
import { useFormatter } from "@/hooks/useFormatter";
import type { WindContext } from "@/hooks/useWindContext";
import type { WindInputsResult } from "@/hooks/useWindInputs";
import { commonText } from "@/i18n/common";
import { formatQuantity, formatTime } from "@/i18n/formatter";
import { windsText } from "@/i18n/winds";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import { ObservationList } from "./ObservationList";
import { WindProfile } from "./WindProfile";

interface SourceViewProps {
  context: WindContext;
  winds: WindInputsResult;
}

function StatusNotices({
  source,
  status,
}: {
  source: WindSourceChoice;
  status: WindStatus;
}): ReactNode {
  const planSource = usePlanDraftStore((state) => state.draft.windSource);
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  // A sounding gets no updates, so the lack of a connection changes nothing for it.
  const warning = source === "manual" && status.warning === "offline" ? null : status.warning;
  return (
    <>
      {warning ? <Notice tone="warning" {...windsText.warning[warning]} /> : null}
      {status.source === "sample" ? (
        <Notice body={windsText.sampleNotice} icon="flask-outline" />
      ) : null}
      {planSource === source ? null : (
        <Notice
          action={{
            label: windsText.applyToPlan[source],
            onPress: () => updateDraft({ windSource: source }),
          }}
          body={windsText.notInPlan[source]}
        />
      )}
    </>
  );
}

export function ForecastView({
  context,
  onEnterWinds,
  winds,
}: SourceViewProps & { onEnterWinds: () => void }): ReactNode {
  const { inputs, isFetching, refresh, status } = winds;
  if (!inputs?.forecast) {
    const problem = status.problem ?? "loading";
    return problem === "loading" ? (
      <LoadingState label={windsText.problem.loading.title} />
    ) : (
      <EmptyState
        action={{ label: windsText.enterWinds, onPress: onEnterWinds }}
        icon={problem === "unreachable" ? "cloud-off-outline" : "weather-windy"}
        {...windsText.problem[problem]}
      >
        <Button isBusy={isFetching} label={commonText.retry} onPress={refresh} variant="text" />
      </EmptyState>
    );
  }
  const { issuedAt, isSample, modelName } = inputs.forecast;
  return (
    <>
      <StatusNotices source="forecast" status={status} />
      <WindProfile context={context} inputs={inputs} />
      {isSample ? null : (
        <AppText color="secondaryText" isCentered variant="caption">
          {windsText.model(
            modelName,
            issuedAt === null ? null : formatTime(issuedAt, "dateTime", context.timeZone)
          )}
        </AppText>
      )}
    </>
  );
}

export function SoundingView({ context, winds: { inputs, status } }: SourceViewProps): ReactNode {
  const observations = useWindObservationStore((state) => state.observations);
  const soundings = observations.filter((observation) => observation.kind === "sounding");
  return (
    <>
      {inputs && status.source === "manual" ? (
        <>
          <StatusNotices source="manual" status={status} />
          <WindProfile context={context} inputs={inputs} />
        </>
      ) : (
        <EmptyState
          action={{
            label: windsText.entry.sounding.title,
            onPress: () => router.push("/winds/sounding"),
          }}
          icon="table-edit"
          {...windsText.problem.noSounding}
        >
          <Button
            label={windsText.entry.import.title}
            onPress={() => router.push("/winds/import")}
            variant="text"
          />
        </EmptyState>
      )}
      {soundings.length > 0 ? (
        <Section title={windsText.observations.soundings}>
          <ObservationList context={context} observations={soundings} />
        </Section>
      ) : null}
    </>
  );
}

export function MeasuredView({ context }: { context: WindContext }): ReactNode {
  const format = useFormatter();
  const observations = useWindObservationStore((state) => state.observations);
  const measurements = observations.filter((observation) => observation.kind !== "sounding");
  const pibalAction = {
    label: windsText.entry.pibal.title,
    onPress: () => router.push("/winds/pibal"),
  };
  const readingButton = (
    <Button
      label={windsText.entry.reading.title}
      onPress={() => router.push("/winds/reading")}
      variant="text"
    />
  );
  if (measurements.length === 0) {
    return (
      <EmptyState action={pibalAction} icon="balloon" {...windsText.observations.empty}>
        {readingButton}
      </EmptyState>
    );
  }
  return (
    <>
      <ObservationList context={context} observations={measurements} />
      <AppText color="secondaryText" variant="caption">
        {windsText.observations.rule(
          formatQuantity(MEASUREMENT_RANGE_M, format.units.distance).text
        )}
      </AppText>
      <Button {...pibalAction} />
      {readingButton}
    </>
  );
}
