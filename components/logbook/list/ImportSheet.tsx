import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Notice } from "@/components/ui/Notice";
import { Fill, Row } from "@/components/ui/Stacks";
import { Radius, Space } from "@/constants/Layout";
import type { GpxImport } from "@/hooks/logbook/useGpxImport";
import { commonText } from "@/i18n/common";
import { describeGpxFault, describePointCounts, gpxImportText as text } from "@/i18n/gpxImport";
import type { GpxImportReport } from "@/services/flights/importGpx";
import { openFlight } from "../routes";

function ImportReport({
  onClose,
  report,
}: {
  onClose: () => void;
  report: GpxImportReport;
}): ReactNode {
  const { added, duplicates, pointCounts } = report;
  const flights = [...added, ...duplicates];
  const pointCount = added.reduce((sum, summary) => sum + summary.pointCount, 0);
  const remarks = describePointCounts(pointCounts);
  return (
    <>
      {added.length > 0 ? (
        <Notice
          body={text.addedPoints(pointCount)}
          title={text.added(added.length)}
          tone="success"
        />
      ) : null}
      {duplicates.length > 0 ? <Notice title={text.duplicates(duplicates.length)} /> : null}
      {remarks && added.length > 0 ? <Notice body={remarks} tone="warning" /> : null}
      {flights.length === 1 ? (
        <Button
          label={text.openFlight}
          onPress={() => {
            onClose();
            openFlight(flights[0].id);
          }}
        />
      ) : (
        <Button label={commonText.done} onPress={onClose} />
      )}
    </>
  );
}

function ImportStep({ close, importFile, state }: GpxImport): ReactNode {
  switch (state.status) {
    case "running":
      return (
        <>
          <Row>
            <Fill>
              <AppText numberOfLines={2}>{state.fileName}</AppText>
            </Fill>
            <AppText variant="bodyStrong">{`${state.percent}%`}</AppText>
          </Row>
          <View style={styles.progress}>
            <ProgressBar
              aria-label={text.progress}
              progress={state.percent / 100}
              style={styles.progress}
            />
          </View>
          <Button label={commonText.cancel} onPress={close} variant="secondary" />
        </>
      );
    case "finished":
      return (
        <>
          <ImportReport onClose={close} report={state.report} />
          <Button label={text.chooseAnother} onPress={importFile} variant="text" />
        </>
      );
    case "failed":
      return (
        <>
          {state.fault ? (
            <Notice body={describeGpxFault(state.fault)} title={text.failedTitle} tone="error" />
          ) : (
            <Notice {...text.storageFailed} tone="error" />
          )}
          <Button label={text.chooseAnother} onPress={importFile} />
        </>
      );
    default:
      return (
        <>
          <AppText color="secondaryText">{text.intro}</AppText>
          <Button icon="file-outline" label={text.choose} onPress={importFile} />
        </>
      );
  }
}

export function ImportSheet(gpxImport: GpxImport): ReactNode {
  return (
    <ModalSheet
      isVisible={gpxImport.state.status !== "closed"}
      onClose={gpxImport.close}
      title={text.title}
    >
      <ImportStep {...gpxImport} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ progress: { borderRadius: Radius.pill, height: Space.sm } });
