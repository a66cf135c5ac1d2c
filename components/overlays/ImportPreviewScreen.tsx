import { Redirect } from "expo-router";
import { Formik, useFormikContext } from "formik";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import type { Overlay, ZoneClass } from "@/domain/overlays/overlay";
import { setAssumedClass } from "@/domain/overlays/overlaySummary";
import type { ParsedOverlay, SkippedItem } from "@/domain/overlays/parseOverlayFile";
import { findSupersededOverlay } from "@/domain/overlays/supersededOverlay";
import { goBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/useServices";
import { useOverlays } from "@/hooks/useZones";
import { overlayText } from "@/i18n/overlays";
import { importOverlay } from "@/store/overlays";
import { showToast } from "@/store/useFeedbackStore";
import { useOverlayImportStore } from "@/store/useOverlayImportStore";
import { FeatureCounts } from "./FeatureCounts";
import { OverlayMap } from "./OverlayMap";
import { MAX_OVERLAY_NAME_LENGTH, overlayNameSchema } from "./overlayNameSchema";
import { ZoneClassPicker } from "./ZoneClassPicker";

const MAX_LISTED_SKIP_COUNT = 20;
const FILE_EXTENSION = /\.km[lz]$/i;
const text = overlayText.preview;

interface ImportValues {
  assumedClass: ZoneClass;
  name: string;
  replacedId: string | null;
}

function SkippedNotice({ skipped }: { skipped: SkippedItem[] }): ReactNode {
  const lines = skipped
    .slice(0, MAX_LISTED_SKIP_COUNT)
    .map(
      ({ name, reason }) => `${name || overlayText.unnamed}: ${overlayText.skipReasons[reason]}`
    );
  if (skipped.length > lines.length) {
    lines.push(text.moreSkipped(skipped.length - lines.length));
  }
  return <Notice body={lines.join("\n")} title={text.skipped(skipped.length)} tone="warning" />;
}

function DestinationPicker(): ReactNode {
  const { setFieldValue, values } = useFormikContext<ImportValues>();
  const overlays = useOverlays();
  if (overlays.length === 0) {
    return null;
  }
  return (
    <Section title={text.destination}>
      <View aria-label={text.destination} role="radiogroup">
        <ListGroup>
          <ChoiceRow
            {...text.add}
            icon="plus"
            isSelected={values.replacedId === null}
            onPress={() => setFieldValue("replacedId", null)}
          />
          {overlays.map(({ id, name, ringCenter }) => (
            <ChoiceRow
              icon="swap-horizontal"
              isSelected={values.replacedId === id}
              key={id}
              onPress={() => setFieldValue("replacedId", id)}
              subtitle={ringCenter ? text.replaceDetailWithRings : text.replaceDetail}
              title={text.replace(name)}
              tone="neutral"
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}

function ImportForm({ parsed }: { parsed: ParsedOverlay }): ReactNode {
  const { setFieldValue, status, values } = useFormikContext<ImportValues>();
  const replaced = useOverlays().find(({ id }) => id === values.replacedId);
  const assumedCount = parsed.features.filter(({ properties }) => properties.isClassAssumed).length;
  const overlay = useMemo(
    (): Overlay => ({
      features: setAssumedClass(parsed.features, values.assumedClass),
      id: "preview",
      name: parsed.name,
      ringCenter: null,
      ringRadiiM: [],
      source: "kml",
    }),
    [parsed, values.assumedClass]
  );
  return (
    <Screen
      footer={
        <>
          {status ? <Notice body={status} tone="error" /> : null}
          <SubmitButton label={replaced ? text.replace(replaced.name) : text.confirmAdd} />
        </>
      }
      title={text.title}
    >
      <OverlayMap overlay={overlay} />
      <FeatureCounts features={overlay.features} />
      {overlay.features.some(({ geometry }) => geometry.type !== "Polygon") ? (
        <AppText color="secondaryText" variant="caption">
          {text.drawnOnly}
        </AppText>
      ) : null}
      {parsed.skipped.length > 0 ? <SkippedNotice skipped={parsed.skipped} /> : null}
      <DestinationPicker />
      {assumedCount > 0 ? (
        <Section footnote={text.assumedFootnote} title={text.assumedTitle(assumedCount)}>
          <ZoneClassPicker
            onChange={(zoneClass) => setFieldValue("assumedClass", zoneClass)}
            value={values.assumedClass}
          />
        </Section>
      ) : null}
      <TextField label={overlayText.name} name="name" />
    </Screen>
  );
}

/** Shows what a parsed file contains and what was left out, before it changes any overlay. */
export function ImportPreviewScreen(): ReactNode {
  const services = useServices();
  const overlays = useOverlays();
  const [current] = useState(() => useOverlayImportStore.getState().current);
  if (current?.status !== "parsed") {
    return <Redirect href="/overlays" />;
  }
  const { fileName, overlay } = current;
  const defaultName = (overlay.name || fileName)
    .replace(FILE_EXTENSION, "")
    .slice(0, MAX_OVERLAY_NAME_LENGTH);
  const initialValues: ImportValues = {
    assumedClass: "noOverflight",
    name: defaultName,
    replacedId: findSupersededOverlay(overlays, { ...overlay, name: defaultName })?.id ?? null,
  };

  async function saveOverlay({ assumedClass, name, replacedId }: ImportValues): Promise<void> {
    await importOverlay(
      services,
      { features: setAssumedClass(overlay.features, assumedClass), name: name.trim() },
      replacedId
    );
    showToast(text.imported(name.trim()));
    goBack();
  }

  return (
    <Formik
      initialValues={initialValues}
      onSubmit={(values, { setStatus }) =>
        saveOverlay(values).catch(() => setStatus(overlayText.saveFailed))
      }
      validationSchema={overlayNameSchema}
    >
      <ImportForm parsed={overlay} />
    </Formik>
  );
}
