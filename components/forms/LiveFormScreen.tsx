import { useFormikContext } from "formik";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { commonText } from "@/i18n/common";
import { SubmitButton } from "./SubmitButton";

/** The modal screen of a `LiveForm`. It asks before it closes on values that could not be applied. */
export function LiveFormScreen({
  children,
  title,
}: {
  children: ReactNode;
  title: string;
}): ReactNode {
  const { isValid } = useFormikContext();
  useUnsavedChangesGuard(!isValid);
  return (
    <Screen footer={<SubmitButton label={commonText.done} />} kind="modal" title={title}>
      {children}
    </Screen>
  );
}
