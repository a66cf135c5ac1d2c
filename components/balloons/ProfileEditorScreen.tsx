import { FormikProvider, useFormik } from "formik";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getTankUnit } from "@/domain/balloon/tankUnit";
import { goBack } from "@/hooks/navigation";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { balloonText } from "@/i18n/balloons";
import { commonText } from "@/i18n/common";
import { useBalloonStore } from "@/store/useBalloonStore";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { ProfileFields } from "./ProfileFields";
import { createProfileFormValues } from "./profileFormValues";
import { createProfileSchema, parseProfile } from "./profileSchema";

/** `profile` is null for a new balloon. */
export function ProfileEditorScreen({ profile }: { profile: BalloonProfile | null }): ReactNode {
  const { createId } = useServices();
  const { units } = useFormatter();
  const { isPremium } = usePremium();
  const isGasPilot = usePreferencesStore((state) => state.mode === "gas");
  const saveProfile = useBalloonStore((state) => state.saveProfile);
  const deleteProfile = useBalloonStore((state) => state.deleteProfile);
  const selectProfile = usePlanDraftStore((state) => state.selectProfile);
  const fuelUnit = useSupplyEntryStore((state) => state.fuelUnit);
  const [initialValues] = useState(() => {
    const type = isGasPilot && isPremium ? "gas" : "hotAir";
    const tankUnit = getTankUnit(fuelUnit, units);
    return createProfileFormValues(profile, { tankId: createId(), tankUnit, type }, units);
  });
  const form = useFormik({
    initialValues,
    validationSchema: createProfileSchema(units),
    onSubmit: (values) => {
      const id = profile?.id ?? createId();
      saveProfile(parseProfile(id, values, units));
      if (!profile) {
        selectProfile(id);
      }
      // The load sheet and the gauges follow the tanks' unit, unless the pilot reads them in percent.
      if (values.tankUnit !== initialValues.tankUnit && fuelUnit !== "%") {
        useSupplyEntryStore.setState({ fuelUnit: values.tankUnit });
      }
      closeScreen();
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  async function confirmDeletion({ id, name }: BalloonProfile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      body: balloonText.delete.body,
      confirmLabel: commonText.delete,
      isDestructive: true,
      title: balloonText.delete.title(name),
    });
    if (isConfirmed) {
      deleteProfile(id);
      closeScreen();
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={<SubmitButton label={balloonText.form.save} />}
        kind="modal"
        title={profile ? balloonText.form.editTitle : balloonText.form.newTitle}
      >
        <ProfileFields />
        {profile ? (
          <Button
            label={balloonText.delete.action}
            onPress={() => confirmDeletion(profile)}
            variant="danger"
          />
        ) : null}
      </Screen>
    </FormikProvider>
  );
}

export function ExistingProfileScreen({ id }: { id: string }): ReactNode {
  // Read once, so that the form stays on screen while it closes after a deletion.
  const [profile] = useState(() =>
    useBalloonStore.getState().profiles.find((candidate) => candidate.id === id)
  );
  return profile ? (
    <ProfileEditorScreen profile={profile} />
  ) : (
    <Screen kind="modal" title={balloonText.form.editTitle}>
      <EmptyState {...balloonText.missing} action={{ label: commonText.back, onPress: goBack }} />
    </Screen>
  );
}
