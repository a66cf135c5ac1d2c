import { Formik, type FormikHelpers } from "formik";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { EmailField } from "@/components/account/EmailField";
import { SyncNotices } from "@/components/account/SyncNotices";
import { emailSchema } from "@/components/account/schemas";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Row } from "@/components/ui/Stacks";
import { Radius, Space } from "@/constants/Layout";
import { formatInviteCode } from "@/domain/groups/inviteCode";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useGroups } from "@/hooks/account/useGroups";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import type { ApiSchemas } from "@/services/api/client";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import type { GroupScreenProps } from "./GroupGate";

const text = groupsText.invite;
const QR_CODE_SIZE = 220;

function InviteCard({
  groupName,
  invite,
}: {
  groupName: string;
  invite: ApiSchemas["Invite"];
}): ReactNode {
  const { clipboard, sharing } = useServices();
  return (
    <Card>
      <AppText isCentered variant="subheading">
        {groupName}
      </AppText>
      <View accessible aria-label={text.qrLabel(groupName)} role="img" style={styles.qrCode}>
        <QRCode
          onError={() => showToast(commonText.unexpectedError)}
          quietZone={Space.xl}
          size={QR_CODE_SIZE}
          value={invite.url}
        />
      </View>
      <AppText isCentered selectable variant="figure">
        {formatInviteCode(invite.code)}
      </AppText>
      <AppText color="secondaryText" isCentered variant="caption">
        {text.hint}
      </AppText>
      <Row isWrapping>
        <Button
          icon="content-copy"
          label={text.copy}
          onPress={() => clipboard.setText(invite.url).then(() => showToast(text.copied))}
          style={styles.action}
          variant="tonal"
        />
        <Button
          icon="share-variant-outline"
          label={text.share}
          onPress={() => sharing.shareText(text.message(groupName, invite.url))}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

export function InviteScreen({ group }: GroupScreenProps): ReactNode {
  const groups = useGroups();
  const enqueueWrite = useEnqueueWrite();

  function inviteByEmail(values: { email: string }, form: FormikHelpers<{ email: string }>): void {
    const { email } = emailSchema.cast(values);
    showToast(text.queued(email));
    enqueueWrite({ email, groupId: group.id, kind: "inviteByEmail" });
    form.resetForm();
  }

  async function regenerateCode(): Promise<void> {
    if (
      await requestConfirmation({
        body: text.regenerateBody,
        confirmLabel: text.regenerate,
        isDestructive: true,
        title: text.regenerateTitle,
      })
    ) {
      await enqueueWrite({ groupId: group.id, kind: "regenerateCode" });
    }
  }

  return (
    <Screen title={text.title}>
      <SyncNotices source={groups} />
      {group.invite ? (
        <InviteCard groupName={group.name} invite={group.invite} />
      ) : (
        <Notice body={text.waiting} icon="clock-outline" />
      )}
      <Formik initialValues={{ email: "" }} onSubmit={inviteByEmail} validationSchema={emailSchema}>
        {({ submitForm }) => (
          <Section title={text.byEmail}>
            <EmailField hint={text.byEmailHint} onSubmit={submitForm} />
            <Button label={text.send} onPress={submitForm} variant="secondary" />
          </Section>
        )}
      </Formik>
      {group.invite ? (
        <Button icon="refresh" label={text.regenerate} onPress={regenerateCode} variant="text" />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  qrCode: { alignSelf: "center", borderRadius: Radius.card, overflow: "hidden" },
});
