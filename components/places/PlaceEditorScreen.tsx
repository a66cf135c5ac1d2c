import { FormikProvider, useFormik, useFormikContext } from "formik";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { MapCanvas } from "@/components/map/MapCanvas";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ChoiceChips } from "@/components/ui/ChoiceChips";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column } from "@/components/ui/Stacks";
import { Radius } from "@/constants/Layout";
import type { PilotPlace } from "@/domain/assessment/pilotPlace";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LatLon } from "@/domain/geo/position";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { commonText } from "@/i18n/common";
import { placesText } from "@/i18n/places";
import { launchText } from "@/i18n/plan";
import { showToast } from "@/store/useFeedbackStore";
import { useLocationStore } from "@/store/useLocationStore";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";
import { PlaceCircle } from "./PlaceLayer";
import { PLACE_RADII_M, type PlaceFormValues, parsePlace, placeSchema } from "./placeForm";

const text = placesText.form;
const KIND_OPTIONS = (["welcome", "avoid"] as const).map((value) => ({
  label: placesText.kinds[value],
  value,
}));

function PositionFields(): ReactNode {
  const { initialValues, setFieldValue, values } = useFormikContext<PlaceFormValues>();
  const format = useFormatter();
  const fix = useLocationStore((state) => state.fix);
  const place = parsePlace(values);
  const radiiM = [...new Set([...PLACE_RADII_M[format.units.length], initialValues.radiusM])];
  const movePlace = (position: LatLon) =>
    setFieldValue("coordinates", formatCoordinates(position, "decimal"));
  return (
    <>
      {place ? (
        <View style={styles.map}>
          <MapCanvas
            focusBounds={expandBounds(getBounds([place]), 2 * place.radiusM)}
            onPress={movePlace}
          >
            <PlaceCircle place={place} />
          </MapCanvas>
        </View>
      ) : null}
      <Column gap="xs">
        <AppText color="secondaryText" variant="captionStrong">
          {text.radius}
        </AppText>
        <ChoiceChips
          label={text.radius}
          onChange={(radiusM) => setFieldValue("radiusM", radiusM)}
          options={radiiM.map((value) => ({ label: format.length(value).text, value }))}
          value={values.radiusM}
        />
      </Column>
      <TextField
        autoCorrect={false}
        hint={place ? text.moveHint : launchText.coordinatesHint}
        label={launchText.coordinates}
        name="coordinates"
      />
      {fix ? (
        <Button
          icon="crosshairs-gps"
          label={text.currentPosition}
          onPress={() => movePlace(fix)}
          variant="secondary"
        />
      ) : null}
    </>
  );
}

interface PlaceEditorScreenProps {
  coordinates?: string;
  /** Omitted for a new place. */
  place?: PilotPlace;
}

export function PlaceEditorScreen({ coordinates = "", place }: PlaceEditorScreenProps): ReactNode {
  const { createId } = useServices();
  const { units } = useFormatter();
  const savePlace = usePilotPlaceStore((state) => state.savePlace);
  const deletePlace = usePilotPlaceStore((state) => state.deletePlace);
  const form = useFormik<PlaceFormValues>({
    initialValues: place
      ? { ...place, coordinates: formatCoordinates(place, "decimal") }
      : {
          coordinates,
          kind: "welcome",
          name: "",
          notes: "",
          radiusM: PLACE_RADII_M[units.length][1],
        },
    validationSchema: placeSchema,
    onSubmit: (values) => {
      const parsedPlace = parsePlace(values);
      if (parsedPlace) {
        savePlace({ ...parsedPlace, id: place?.id ?? createId() });
        closeScreen();
      }
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  function deleteWithUndo(deletedPlace: PilotPlace): void {
    deletePlace(deletedPlace.id);
    closeScreen();
    showToast(placesText.deleted(deletedPlace.name), {
      label: commonText.undo,
      onPress: () => savePlace(deletedPlace),
    });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={<SubmitButton label={text.save} />}
        kind="modal"
        title={place ? text.editTitle : text.newTitle}
      >
        <Column gap="xs">
          <SegmentedControl
            label={text.kind}
            onChange={(kind) => form.setFieldValue("kind", kind)}
            options={KIND_OPTIONS}
            value={form.values.kind}
          />
          <AppText color="secondaryText" variant="caption">
            {placesText.kindHints[form.values.kind]}
          </AppText>
        </Column>
        <TextField label={text.name} name="name" />
        <TextField
          hint={text.notesHint}
          label={text.notes}
          multiline
          name="notes"
          style={styles.notes}
        />
        <PositionFields />
        {place ? (
          <Button
            label={placesText.delete}
            onPress={() => deleteWithUndo(place)}
            variant="danger"
          />
        ) : null}
      </Screen>
    </FormikProvider>
  );
}

export function ExistingPlaceScreen({ id }: { id: string }): ReactNode {
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [place] = useState(() =>
    usePilotPlaceStore.getState().places.find((candidate) => candidate.id === id)
  );
  return place ? (
    <PlaceEditorScreen place={place} />
  ) : (
    <Screen kind="modal" title={text.editTitle}>
      <EmptyState {...placesText.missing} action={{ label: commonText.back, onPress: goBack }} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: Radius.card, height: 200, overflow: "hidden" },
  notes: { minHeight: 80 },
});
