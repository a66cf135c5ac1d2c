import { router } from "expo-router";
import { Formik } from "formik";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { object, string } from "yup";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Colors } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import { parseInviteCode } from "@/domain/groups/inviteCode";
import { useServices } from "@/hooks/useServices";
import { groupsText } from "@/i18n/groups";

const text = groupsText.scan;

const inviteSchema = object({
  invite: string().test(
    "code",
    text.typedInvalid,
    (invite = "") => parseInviteCode(invite) !== null
  ),
});

export function ScanScreen(): ReactNode {
  const { alerts, lifecycle, links, scanner } = useServices();
  const [isCameraAllowed, setIsCameraAllowed] = useState<boolean | null>(null);
  const [hasWrongCode, setHasWrongCode] = useState(false);
  const hasAcceptedCode = useRef(false);

  useEffect(() => {
    scanner.requestPermission().then(setIsCameraAllowed);
    return lifecycle.subscribe(
      (isForeground) => isForeground && scanner.hasPermission().then(setIsCameraAllowed)
    );
  }, [lifecycle, scanner]);

  function openInvite(inviteText: string): void {
    const code = parseInviteCode(inviteText);
    setHasWrongCode(code === null);
    // The camera reports the same code many times.
    if (code && !hasAcceptedCode.current) {
      hasAcceptedCode.current = true;
      alerts.playHaptic("success");
      router.replace(`/join/${code}`);
    }
  }

  return (
    <Formik
      initialValues={{ invite: "" }}
      onSubmit={({ invite }) => openInvite(invite)}
      validationSchema={inviteSchema}
    >
      {({ submitForm }) => (
        <Screen footer={<SubmitButton label={text.submit} />} kind="modal" title={text.title}>
          {isCameraAllowed === false ? (
            <Notice
              action={{ label: text.openSettings, onPress: links.openAppSettings }}
              body={text.deniedBody}
              icon="camera-off-outline"
              title={text.deniedTitle}
              tone="warning"
            />
          ) : (
            <>
              <View style={styles.viewfinder}>
                {isCameraAllowed ? (
                  <scanner.ScannerView onScan={openInvite} style={StyleSheet.absoluteFill} />
                ) : null}
                <View style={styles.target} />
              </View>
              <AppText color="secondaryText" isCentered>
                {text.hint}
              </AppText>
            </>
          )}
          {hasWrongCode ? <Notice body={text.wrongCode} tone="error" /> : null}
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            label={text.typed}
            name="invite"
            onSubmitEditing={submitForm}
          />
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  target: {
    aspectRatio: 1,
    borderColor: Colors.dark.text,
    borderRadius: Radius.sheet,
    borderWidth: 3,
    height: "66%",
  },
  viewfinder: {
    alignItems: "center",
    alignSelf: "center",
    aspectRatio: 1,
    backgroundColor: Colors.dark.surface,
    borderRadius: Radius.sheet,
    justifyContent: "center",
    maxWidth: 400,
    overflow: "hidden",
    width: "100%",
  },
});
