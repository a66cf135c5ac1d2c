import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import { useServices } from "@/hooks/useServices";
import { useOverlays } from "@/hooks/useZones";
import { commonText } from "@/i18n/common";
import { overlayText } from "@/i18n/overlays";
import { loadZones, recoverOverlays, restoreFiestaOverlay } from "@/store/overlays";
import { requestConfirmation } from "@/store/useFeedbackStore";
import {
  cancelOverlayImport,
  pickOverlayFile,
  useOverlayImportStore,
} from "@/store/useOverlayImportStore";
import { useOverlayStore } from "@/store/useOverlayStore";
import { OverlayRow } from "./OverlayRow";
import { showSaveFailure } from "./showSaveFailure";

function ImportStatus(): ReactNode {
  const current = useOverlayImportStore((state) => state.current);
  if (current?.status === "reading") {
    return (
      <Notice
        action={{ label: commonText.cancel, onPress: cancelOverlayImport }}
        icon="file-search-outline"
        title={overlayText.reading(current.fileName, current.percent)}
      />
    );
  }
  if (current?.status === "failed") {
    return (
      <Notice
        action={{ label: commonText.dismiss, onPress: cancelOverlayImport }}
        body={`${overlayText.importErrors[current.errorCode]} ${overlayText.unchanged}`}
        title={overlayText.importFailed(current.fileName)}
        tone="error"
      />
    );
  }
  return null;
}

function OverlayList(): ReactNode {
  const services = useServices();
  const overlays = useOverlays();
  const fiesta = overlays.find(({ id }) => id === FIESTA_OVERLAY.id);
  const isFiestaOriginal = fiesta?.featuresFileId === null && fiesta.name === FIESTA_OVERLAY.name;

  async function restoreFiesta(): Promise<void> {
    if (!fiesta || (await requestConfirmation(overlayText.restore.confirmation))) {
      await restoreFiestaOverlay(services).catch(showSaveFailure);
    }
  }

  if (overlays.length === 0) {
    return (
      <EmptyState {...overlayText.empty} icon="vector-polygon">
        <Button label={overlayText.restore.title} onPress={restoreFiesta} variant="text" />
      </EmptyState>
    );
  }
  return (
    <>
      <ListGroup>
        {overlays.map((overlay) => (
          <OverlayRow key={overlay.id} overlay={overlay} />
        ))}
      </ListGroup>
      <AppText color="secondaryText" variant="caption">
        {overlayText.listFootnote}
      </AppText>
      {fiesta?.isVisible ? (
        <Notice {...overlayText.fiestaPrompt} icon="airballoon-outline" />
      ) : null}
      {isFiestaOriginal ? null : (
        <ListGroup>
          <ListRow
            icon="restore"
            onPress={restoreFiesta}
            subtitle={overlayText.restore.subtitle}
            title={overlayText.restore.title}
          />
        </ListGroup>
      )}
    </>
  );
}

export function OverlaysScreen(): ReactNode {
  const services = useServices();
  const status = useOverlayStore((state) => state.status);
  const importStatus = useOverlayImportStore((state) => state.current?.status);

  useEffect(() => cancelOverlayImport, []);

  async function importFile(): Promise<void> {
    if (await pickOverlayFile(services.pickers)) {
      router.push("/overlays/import");
    }
  }

  return (
    <Screen
      footer={
        status === "ready" && (
          <>
            <ImportStatus />
            <Button
              icon="file-import-outline"
              isBusy={importStatus === "reading"}
              label={overlayText.importFile}
              onPress={importFile}
            />
          </>
        )
      }
      title={overlayText.title}
    >
      {status === "loading" ? <LoadingState /> : null}
      {status === "failed" ? (
        <EmptyState
          {...overlayText.loadFailed}
          action={{ label: commonText.retry, onPress: () => loadZones(services) }}
          icon="alert-outline"
        >
          <Button
            label={overlayText.recover}
            onPress={() => recoverOverlays(services).catch(showSaveFailure)}
            variant="text"
          />
        </EmptyState>
      ) : null}
      {status === "ready" ? <OverlayList /> : null}
    </Screen>
  );
}
