import { object, string } from "yup";
import { formText } from "@/i18n/common";
import { overlayText } from "@/i18n/overlays";

export const MAX_OVERLAY_NAME_LENGTH = 60;

export const overlayNameSchema = object({
  name: string()
    .trim()
    .required(formText.required)
    .max(MAX_OVERLAY_NAME_LENGTH, overlayText.nameTooLong(MAX_OVERLAY_NAME_LENGTH)),
});
