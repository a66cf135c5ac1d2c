import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { NumberField, TextField } from "@/components/forms/TextField";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { LocationNotice } from "@/components/ui/LocationNotice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { getBounds } from "@/domain/geo/bounds";
import { formatCoordinates, parseCoordinates } from "@/domain/geo/coordinates";
import { createLaunchAt, findSameSite, type LaunchPoint } from "@/domain/planning/launchSite";
import { isPreciseElevation } from "@/domain/terrain/terrain";
import { useFormatter } from "@/hooks/useFormatter";
import { useGroundData } from "@/hooks/useGroundData";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { formatAge } from "@/i18n/formatter";
import { planText, launchText as text } from "@/i18n/plan";
import { useLaunchSiteStore } from "@/store/useLaunchSiteStore";
import { useLocationStore } from "@/store/useLocationStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { createLaunchFormValues, createLaunchSchema, parseLaunchPoint } from "./launchForm";
import { SavedSiteList } from "./SavedSiteList";

const MAX_NAME_LENGTH = 60;
const FIX_AGE_INTERVAL_MILLIS = 5000;

function ElevationField({ coordinates }: { coordinates: string }): ReactNode {
  const format = useFormatter();
  const parsed = parseCoordinates(coordinates);
  const position = parsed.kind === "position" ? parsed.position : null;
  const ground = useGroundData(position && getBounds([position]));
  const sample = position && ground?.getElevation(position.lat, position.lon);
  const hint = sample
    ? text.elevationHints[isPreciseElevation(sample) ? "terrain" : "estimate"](
        format.altitude(sample.elevationM).text
      )
    : text.elevationHints.unknown;
  return (
    <NumberField
      hint={hint}
      isSigned
      label={text.elevation}
      name="elevation"
      unit={format.units.altitude}
    />
  );
}

function PositionRow({ onSelect }: { onSelect: (launch: LaunchPoint) => void }): ReactNode {
  const sites = useLaunchSiteStore((state) => state.sites);
  const fix = useLocationStore((state) => state.fix);
  const isPrecise = useLocationStore((state) => state.permission === "granted");
  const now = useNow(FIX_AGE_INTERVAL_MILLIS);
  return fix && isPrecise ? (
    <ListRow
      icon="crosshairs-gps"
      onPress={() => onSelect(createLaunchAt(fix, sites))}
      subtitle={text.fix(formatCoordinates(fix), formatAge(Math.max(0, now - fix.t)))}
      title={text.currentPosition}
    />
  ) : (
    <ListRow
      icon="crosshairs-question"
      subtitle={isPrecise ? text.waitingForFix : text.needsPermission}
      title={text.currentPosition}
      tone="neutral"
    />
  );
}

export function LaunchPointScreen(): ReactNode {
  const { createId, map } = useServices();
  const unit = useFormatter().units.altitude;
  const launch = usePlanDraftStore((state) => state.draft.launch);
  const setLaunch = usePlanDraftStore((state) => state.setLaunch);
  const [initialValues] = useState(() => createLaunchFormValues(launch, unit));
  const form = useFormik({
    initialValues,
    validationSchema: createLaunchSchema(unit),
    onSubmit: (values) => {
      const point = parseLaunchPoint(values, unit);
      if (point?.name) {
        const { saveSite, sites } = useLaunchSiteStore.getState();
        saveSite({ ...point, id: findSameSite(sites, point)?.id ?? createId(), name: point.name });
      }
      if (point) {
        applyLaunch(point);
      }
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  function applyLaunch(point: LaunchPoint): void {
    setLaunch(point);
    closeScreen();
  }

  /** The stored elevation and name belong to the stored coordinates, so they are dropped with them. */
  function changeCoordinates(coordinates: string): void {
    const { elevation, name } = form.values;
    form.setValues({
      coordinates,
      elevation: elevation === initialValues.elevation ? "" : elevation,
      name: name === initialValues.name ? "" : name,
    });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={<SubmitButton label={text.submit} />}
        kind="modal"
        title={planText.launchPoint}
      >
        <ListGroup>
          <PositionRow onSelect={applyLaunch} />
          {map ? (
            <ListRow
              icon="gesture-tap-hold"
              onPress={() => router.dismissTo("/")}
              subtitle={planText.map.hint}
              title={text.pickOnMap}
            />
          ) : null}
        </ListGroup>
        <LocationNotice />
        <SavedSiteList onSelect={applyLaunch} />
        <Section title={launch ? text.details : text.typeCoordinates}>
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            hint={text.coordinatesHint}
            label={text.coordinates}
            name="coordinates"
            onChangeText={changeCoordinates}
            selectTextOnFocus
          />
          <ElevationField coordinates={form.values.coordinates} />
          <TextField
            hint={text.nameHint}
            label={text.name}
            maxLength={MAX_NAME_LENGTH}
            name="name"
          />
        </Section>
      </Screen>
    </FormikProvider>
  );
}
