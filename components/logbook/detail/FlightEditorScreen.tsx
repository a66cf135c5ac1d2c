import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { Flight } from "@/domain/recording/flight";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/domain/recording/flight";
import { goBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { commonText } from "@/i18n/common";
import { logbookText as text } from "@/i18n/logbook";
import { editLogbookFlight } from "@/store/logbook";
import type { FlightDetails } from "@/store/recording/flightActions";
import { SavedFlightGate } from "./SavedFlightGate";

function FlightEditor({ flight: { id, name, notes } }: { flight: Flight }): ReactNode {
  const services = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useFormik<FlightDetails>({
    initialValues: { name, notes },
    onSubmit: (details): Promise<void> =>
      editLogbookFlight(services, id, details).then(
        () => {
          markSaved();
          goBack();
        },
        () => setHasSaveFailed(true)
      ),
  });
  const markSaved = useUnsavedChangesGuard(form.dirty);
  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {hasSaveFailed ? <Notice body={text.edit.failed} tone="error" /> : null}
            <SubmitButton label={commonText.save} />
          </>
        }
        kind="modal"
        title={text.edit.title}
      >
        <TextField
          label={text.edit.name}
          maxLength={MAX_NAME_LENGTH}
          name="name"
          placeholder={text.edit.nameHint}
        />
        <TextField
          label={text.notes.title}
          maxLength={MAX_NOTES_LENGTH}
          multiline
          name="notes"
          placeholder={text.notes.hint}
          style={styles.notes}
        />
      </Screen>
    </FormikProvider>
  );
}

export function FlightEditorScreen({ flightId }: { flightId: string }): ReactNode {
  return (
    <SavedFlightGate flightId={flightId}>
      {({ flight }) => <FlightEditor flight={flight} />}
    </SavedFlightGate>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 200 } });
