import { useMutation } from "@tanstack/react-query";
import { Formik } from "formik";
import type { ReactNode } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Fill, Row } from "@/components/ui/Stacks";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { getErrorMessage } from "@/services/api/errors";
import { deleteAccount, signOut, updateAccount } from "@/store/account/session";
import { type Account, getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { Avatar } from "./Avatar";
import { SignInPrompt } from "./SignInPrompt";
import { nameSchema } from "./schemas";

function NameFields({ isEdited }: { isEdited: boolean }): ReactNode {
  useUnsavedChangesGuard(isEdited);
  return (
    <>
      <TextField
        autoComplete="name"
        hint={accountText.name.body}
        label={accountText.name.label}
        name="displayName"
      />
      {isEdited ? <SubmitButton label={commonText.save} /> : null}
    </>
  );
}

function AccountDetails({ account }: { account: Account }): ReactNode {
  const services = useServices();
  const changeCount = useWriteQueueStore((state) => state.queuedWrites.length);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast(accountText.remove.done),
  });

  function saveName(values: { displayName: string }): Promise<void> {
    updateAccount(services, nameSchema.cast(values));
    return Promise.resolve(showToast(accountText.name.saved));
  }

  async function confirmSignOut(): Promise<void> {
    const { action, body, title } = accountText.signOut;
    if (
      await requestConfirmation({
        body: body(changeCount),
        confirmLabel: action,
        isDestructive: changeCount > 0,
        title,
      })
    ) {
      await signOut(services);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const { action, body, title } = accountText.remove;
    if (await requestConfirmation({ body, confirmLabel: action, isDestructive: true, title })) {
      deletion.mutate();
    }
  }

  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={account.displayName} size={56} />
          <Fill>
            <AppText variant="subheading">{account.displayName}</AppText>
            <AppText color="secondaryText">{account.email}</AppText>
          </Fill>
        </Row>
      </Card>
      <Formik
        enableReinitialize
        initialValues={{ displayName: account.displayName }}
        onSubmit={saveName}
        validationSchema={nameSchema}
      >
        {({ values }) => (
          <NameFields isEdited={values.displayName.trim() !== account.displayName} />
        )}
      </Formik>
      <Fill />
      {deletion.error ? <Notice body={getErrorMessage(deletion.error)} tone="error" /> : null}
      <Button
        icon="logout"
        label={accountText.signOut.action}
        onPress={confirmSignOut}
        variant="secondary"
      />
      <Button
        isBusy={deletion.isPending}
        label={accountText.remove.action}
        onPress={confirmDeletion}
        variant="danger"
      />
    </>
  );
}

export function AccountScreen(): ReactNode {
  const account = useSessionStore(getSignedInAccount);
  return (
    <Screen title={accountText.title}>
      {account ? <AccountDetails account={account} /> : <SignInPrompt />}
    </Screen>
  );
}
