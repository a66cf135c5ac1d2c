import { Formik } from "formik";
import type { ReactNode } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { Overlay } from "@/domain/overlays/overlay";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { overlayText } from "@/i18n/overlays";
import { updateOverlay } from "@/store/overlays";
import { overlayNameSchema } from "./overlayNameSchema";

interface RenameOverlaySheetProps {
  onClose: () => void;
  overlay: Overlay;
}

export function RenameOverlaySheet({ onClose, overlay }: RenameOverlaySheetProps): ReactNode {
  const services = useServices();
  return (
    <ModalSheet isVisible onClose={onClose} title={overlayText.detail.rename}>
      <Formik
        initialValues={{ name: overlay.name }}
        onSubmit={({ name }, { setFieldError }) =>
          updateOverlay(services, overlay.id, { name: name.trim() }).then(onClose, () =>
            setFieldError("name", overlayText.saveFailed)
          )
        }
        validationSchema={overlayNameSchema}
      >
        {({ submitForm }) => (
          <>
            <TextField
              autoFocus
              label={overlayText.name}
              name="name"
              onSubmitEditing={submitForm}
            />
            <SubmitButton label={commonText.save} />
          </>
        )}
      </Formik>
    </ModalSheet>
  );
}
