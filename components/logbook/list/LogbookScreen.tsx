import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { useFileExport } from "@/hooks/logbook/useFileExport";
import { useGpxImport } from "@/hooks/logbook/useGpxImport";
import { useFlightSummaries } from "@/hooks/logbook/useLogbook";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { gpxImportText } from "@/i18n/gpxImport";
import { logbookText as text } from "@/i18n/logbook";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { shareLogbookCsv } from "../exportFiles";
import { FlightList } from "./FlightList";
import { ImportSheet } from "./ImportSheet";

function NoFlights({ onImport }: { onImport: () => void }): ReactNode {
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const { driverBody, pilotBody, record, title } = text.empty;
  const importAction = { label: gpxImportText.action, onPress: onImport };
  if (isDriver) {
    return (
      <EmptyState action={importAction} body={driverBody} icon="book-open-outline" title={title} />
    );
  }
  return (
    <EmptyState
      action={{ label: record, onPress: () => router.navigate("/fly") }}
      body={pilotBody}
      icon="book-open-outline"
      title={title}
    >
      <Button {...importAction} variant="text" />
    </EmptyState>
  );
}

function CsvButton({ summaries }: { summaries: FlightSummary[] }): ReactNode {
  const services = useServices();
  const { units } = useFormatter();
  const { isExporting, startExport } = useFileExport(() =>
    shareLogbookCsv(services, summaries, units)
  );
  return (
    <IconButton
      icon="table-arrow-right"
      isDisabled={isExporting}
      label={text.csv.action}
      onPress={startExport}
    />
  );
}

export function LogbookScreen(): ReactNode {
  const { data: summaries, isError, refetch } = useFlightSummaries();
  const gpxImport = useGpxImport();
  const hasFlights = summaries !== undefined && summaries.length > 0;

  function renderContent(): ReactNode {
    if (summaries) {
      return hasFlights ? (
        <FlightList summaries={summaries} />
      ) : (
        <NoFlights onImport={gpxImport.open} />
      );
    }
    return isError ? (
      <EmptyState
        {...text.listFailed}
        action={{ label: commonText.retry, onPress: refetch }}
        icon="alert-outline"
      />
    ) : (
      <LoadingState />
    );
  }

  return (
    <>
      <Screen
        actions={
          hasFlights ? (
            <>
              <CsvButton summaries={summaries} />
              <IconButton icon="plus" label={gpxImportText.action} onPress={gpxImport.open} />
            </>
          ) : null
        }
        kind="tab"
        scroll={hasFlights ? "none" : "auto"}
        title={text.title}
      >
        {renderContent()}
      </Screen>
      <ImportSheet {...gpxImport} />
    </>
  );
}
