import { type ReactNode, useState } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { formatCoordinates } from "@/domain/geo/coordinates";
import {
  createFootprint,
  getFootprintBounds,
  listFootprintPoints,
  listRoutePoints,
} from "@/domain/planning/planFootprint";
import { getRecordedLanding, type PlanRecord } from "@/domain/planning/planRecord";
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanRerun } from "@/hooks/usePlanRerun";
import { usePremium } from "@/hooks/usePremium";
import { useSavedPlan, useSavedPlanWriter } from "@/hooks/useSavedPlans";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { describeDisplacement, planText } from "@/i18n/plan";
import { savedPlanText as text } from "@/i18n/savedPlans";
import { describeRecordedWinds, describeWindStatus, windsText } from "@/i18n/winds";
import { type SavedPlan, writeSavedPlan } from "@/services/plans/savedPlans";
import { CHECK_STATUS_ICONS, CHECK_STATUS_TONES } from "../checks/checkAppearance";
import type { EllipseKind } from "../EllipseLayer";
import { FlightStats } from "../FlightStats";
import { PredictionLayer } from "../PredictionLayer";
import { SpreadRow } from "../SpreadRow";
import { TrackLine } from "../TrackLine";
import { BalloonMarker } from "../TrackMarkers";
import { SavedPlanMenu } from "./SavedPlanMenu";

function RerunComparison({ fresh, saved }: { fresh: PlanRecord; saved: PlanRecord }): ReactNode {
  const shift = describeDisplacement(
    getRecordedLanding(saved),
    getRecordedLanding(fresh),
    useFormatter()
  );
  const winds = describeWindStatus(fresh.windStatus, fresh.recordedAt);
  const { launchTime, timeZone } = fresh.plan;
  const newLaunch =
    launchTime === saved.plan.launchTime ? null : formatTime(launchTime, "weekdayTime", timeZone);
  return (
    <Notice
      body={text.rerun.comparison(winds, newLaunch)}
      icon="swap-horizontal"
      title={text.rerun.moved(shift)}
    />
  );
}

function CheckWarnings({ record }: { record: PlanRecord }): ReactNode {
  return record.checkNotes
    .filter(({ status }) => status !== "pass")
    .map(({ detail, status, title }) => (
      <Notice
        body={detail}
        icon={CHECK_STATUS_ICONS[status]}
        key={title}
        title={title}
        tone={CHECK_STATUS_TONES[status]}
      />
    ));
}

function SavedPlanMap({ record: saved, summary }: SavedPlan): ReactNode {
  const colors = useColors();
  const { requirePremium } = usePremium();
  const writePlans = useSavedPlanWriter();
  const rerun = usePlanRerun();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [framedEllipse, setFramedEllipse] = useState<EllipseKind>("nominal");
  const fresh = rerun.data?.kind === "record" ? rerun.data.record : null;
  const shown = fresh ?? saved;
  const { durationMin, launch, launchTime, timeZone } = shown.plan;

  async function keepResult(record: PlanRecord): Promise<void> {
    if (await writePlans((files) => writeSavedPlan(files, summary.id, summary.name, record))) {
      rerun.reset();
    }
  }

  const header = (
    <Column gap="sm">
      <Row gap="xs">
        <Fill>
          <AppText numberOfLines={2} role="heading" variant="heading">
            {summary.name}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {formatTime(launchTime, "dateTime", timeZone)}
          </AppText>
        </Fill>
        <IconButton
          icon="dots-vertical"
          label={text.options(summary.name)}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {fresh ? <RerunComparison fresh={fresh} saved={saved} /> : null}
      {rerun.data?.kind === "noWind" ? (
        <Notice {...windsText.problem[rerun.data.problem]} tone="warning" />
      ) : null}
      {rerun.isError ? <Notice body={text.rerun.failed} tone="error" /> : null}
      <FlightStats
        flight={{ distanceM: shown.distanceM, durationMin, landingWind: shown.landingWind }}
      />
    </Column>
  );
  const footer = fresh ? (
    <Button label={text.rerun.keep} onPress={() => keepResult(fresh)} />
  ) : (
    <Button
      icon="refresh"
      isBusy={rerun.isPending}
      label={text.rerun.action}
      onPress={() => requirePremium("savedPlans", () => rerun.mutate(saved))}
    />
  );
  const sheet = (
    <MapSheet footer={footer} header={header}>
      <SpreadRow
        calibratedEllipse={shown.calibrated.ellipse}
        framedEllipse={framedEllipse}
        onChange={setFramedEllipse}
      />
      <AppText color="secondaryText" variant="caption">
        {text.landing(
          formatCoordinates(getRecordedLanding(shown)),
          describeRecordedWinds(shown.windStatus, timeZone)
        )}
      </AppText>
      <CheckWarnings record={shown} />
    </MapSheet>
  );
  const listFramedPoints = framedEllipse === "nominal" ? listRoutePoints : listFootprintPoints;
  const framedPoints = [...saved.track, ...listFramedPoints(createFootprint(shown))];
  return (
    <>
      <MapScaffold
        backLabel={text.title}
        focusBounds={getFootprintBounds(framedPoints)}
        sheet={sheet}
      >
        {fresh ? (
          <TrackLine
            color={colors.secondaryText}
            isDashed
            points={saved.track}
            testID="saved-track"
            width={3}
          />
        ) : null}
        <PredictionLayer framedEllipse={framedEllipse} prediction={shown} track={shown.track} />
        <BalloonMarker label={planText.launchPoint} position={launch} />
      </MapScaffold>
      {isMenuOpen ? (
        <SavedPlanMenu
          onClose={() => setIsMenuOpen(false)}
          onDelete={goBack}
          rerunRecord={fresh}
          summary={summary}
        />
      ) : null}
    </>
  );
}

export function SavedPlanScreen({ id }: { id: string }): ReactNode {
  const { data, isPending } = useSavedPlan(id);
  if (data) {
    return <SavedPlanMap {...data} />;
  }
  return (
    <Screen title={text.plan}>
      {isPending ? (
        <LoadingState />
      ) : (
        <EmptyState
          {...text.missing}
          action={{ label: commonText.back, onPress: goBack }}
          icon="bookmark-off-outline"
        />
      )}
    </Screen>
  );
}
