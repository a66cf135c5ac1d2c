import { Formik, type FormikConfig, type FormikValues } from "formik";
import { type ReactNode, useState } from "react";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/hooks/navigation";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useServices } from "@/hooks/useServices";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { getErrorMessage } from "@/services/api/errors";
import { requestSignInCode, signIn, updateAccount } from "@/store/account/session";
import { useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { showToast } from "@/store/useFeedbackStore";
import { EmailField } from "./EmailField";
import { codeSchema, emailSchema, nameSchema } from "./schemas";

interface StepProps<Values>
  extends Pick<FormikConfig<Values>, "initialValues" | "validationSchema"> {
  body: string;
  children: (submitForm: () => void) => ReactNode;
  icon: IconName;
  /** A rejection is shown above the button, and the typed text stays. */
  onSubmit: (values: Values) => Promise<void> | void;
  submitLabel: string;
  title: string;
}

function Step<Values extends FormikValues>({
  body,
  children,
  icon,
  onSubmit,
  submitLabel,
  title,
  ...formProps
}: StepProps<Values>): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The illustration would push the field behind the keyboard.
  const isShortWindow = useIsShortWindow();

  async function submitValues(values: Values): Promise<void> {
    setErrorMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const footer = (
    <>
      {errorMessage ? <Notice body={errorMessage} tone="error" /> : null}
      <SubmitButton label={submitLabel} />
    </>
  );
  return (
    <Formik onSubmit={submitValues} {...formProps}>
      {({ submitForm }) => (
        <Screen footer={footer} kind="modal" title={accountText.signIn}>
          {isShortWindow ? null : <Illustration icon={icon} width={192} />}
          <AppText isCentered role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {body}
          </AppText>
          {children(submitForm)}
        </Screen>
      )}
    </Formik>
  );
}

export function SignInScreen(): ReactNode {
  const services = useServices();
  const expiredEmail = useSessionStore((state) =>
    state.isExpired ? state.account?.email : undefined
  );
  const changeCount = useWriteQueueStore((state) => state.queuedWrites.length);
  const [step, setStep] = useState<"email" | "code" | "name">("email");
  const [email, setEmail] = useState(expiredEmail ?? "");

  async function submitEmail(values: { email: string }): Promise<void> {
    const address = emailSchema.cast(values).email;
    await requestSignInCode(services, address);
    setEmail(address);
    setStep("code");
  }

  async function submitCode(values: { code: string }): Promise<void> {
    const isNewAccount = await signIn(services, email, codeSchema.cast(values).code);
    if (isNewAccount) {
      setStep("name");
    } else {
      goBack();
    }
  }

  function resendCode(): void {
    requestSignInCode(services, email).then(
      () => showToast(accountText.code.resent),
      (error: unknown) => showToast(getErrorMessage(error))
    );
  }

  function submitName(values: { displayName: string }): void {
    updateAccount(services, nameSchema.cast(values));
    goBack();
  }

  if (step === "name") {
    return (
      <Step
        body={accountText.name.body}
        icon="account-outline"
        initialValues={{ displayName: "" }}
        key={step}
        onSubmit={submitName}
        submitLabel={commonText.done}
        title={accountText.name.title}
        validationSchema={nameSchema}
      >
        {(submitForm) => (
          <TextField
            autoComplete="name"
            autoFocus
            label={accountText.name.label}
            name="displayName"
            onSubmitEditing={submitForm}
          />
        )}
      </Step>
    );
  }
  if (step === "code") {
    return (
      <Step
        body={accountText.code.body(email)}
        icon="email-open-outline"
        initialValues={{ code: "" }}
        key={step}
        onSubmit={submitCode}
        submitLabel={accountText.signIn}
        title={accountText.code.title}
        validationSchema={codeSchema}
      >
        {(submitForm) => (
          <>
            <TextField
              autoComplete="one-time-code"
              autoFocus
              keyboardType="number-pad"
              label={accountText.code.label}
              name="code"
              onSubmitEditing={submitForm}
            />
            <Button label={accountText.code.resend} onPress={resendCode} variant="text" />
            <Button
              label={accountText.code.changeEmail}
              onPress={() => setStep("email")}
              variant="text"
            />
          </>
        )}
      </Step>
    );
  }
  return (
    <Step
      body={
        expiredEmail ? accountText.expired.body(expiredEmail, changeCount) : accountText.email.body
      }
      icon="email-outline"
      initialValues={{ email }}
      key={step}
      onSubmit={submitEmail}
      submitLabel={accountText.email.submit}
      title={expiredEmail ? accountText.expired.title : accountText.email.title}
      validationSchema={emailSchema}
    >
      {(submitForm) => <EmailField onSubmit={submitForm} />}
    </Step>
  );
}
