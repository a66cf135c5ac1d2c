import { useIsFocused } from "expo-router";
import { type ReactNode, useDeferredValue, useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog, Snackbar, type SnackbarProps } from "react-native-paper";
import { MAX_CONTENT_WIDTH, Radius, Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { useColors } from "@/hooks/useColors";
import { commonText } from "@/i18n/common";
import { bindUnitsToNumbers } from "@/i18n/unitSpacing";
import { flushPersistedStores, useStorageStatusStore } from "@/store/persistence";
import { answerConfirmation, dismissToast, useFeedbackStore } from "@/store/useFeedbackStore";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ModalBackground } from "./ModalBackground";
import { SheetHost } from "./SheetHost";

/** Keeps toasts clear of the tab bar and of a screen's primary action. */
const TOAST_BOTTOM_OFFSET = 136;

function ConfirmationDialog(): ReactNode {
  const colors = useColors();
  const confirmation = useFeedbackStore((state) => state.confirmation);
  // The dialog is centred in the whole screen, so an open keyboard would cover its buttons.
  useEffect(() => {
    if (confirmation) {
      Keyboard.dismiss();
    }
  }, [confirmation]);
  if (!confirmation) {
    return null;
  }
  return (
    <Dialog
      onDismiss={() => answerConfirmation(false)}
      style={[styles.dialog, { backgroundColor: colors.background, borderColor: colors.outline }]}
      visible
    >
      <View aria-label={confirmation.title} role="alertdialog" style={styles.dialogBody}>
        <ScrollView contentContainerStyle={styles.dialogContent} tabIndex={0}>
          <AppText role="heading" variant="heading">
            {confirmation.title}
          </AppText>
          <AppText color="secondaryText">{confirmation.body}</AppText>
        </ScrollView>
        <View style={styles.dialogButtons}>
          <Button
            label={confirmation.confirmLabel}
            onPress={() => answerConfirmation(true)}
            variant={confirmation.isDestructive ? "danger" : "primary"}
          />
          <Button
            label={confirmation.cancelLabel ?? commonText.cancel}
            onPress={() => answerConfirmation(false)}
            variant="secondary"
          />
        </View>
      </View>
    </Dialog>
  );
}

function Toast(
  props: Pick<SnackbarProps, "action" | "children" | "duration" | "onDismiss">
): ReactNode {
  const { fontScale } = useWindowDimensions();
  const bottom = TOAST_BOTTOM_OFFSET * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE.large);
  return (
    <Snackbar
      maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      style={styles.toast}
      testID="compact-text"
      visible
      wrapperStyle={[styles.toastArea, { bottom }]}
      {...props}
    />
  );
}

function ToastMessage(): ReactNode {
  // The action that a toast reports is rendered first.
  const toast = useDeferredValue(useFeedbackStore((state) => state.toast));
  if (!toast) {
    return null;
  }
  return (
    <Toast
      action={toast.action}
      duration={toast.action ? 8000 : 4000}
      key={toast.id}
      onDismiss={dismissToast}
    >
      {bindUnitsToNumbers(toast.message)}
    </Toast>
  );
}

function StorageWarning(): ReactNode {
  const { hasFailedWrite, hasUnreadableData } = useStorageStatusStore();
  if (!(hasFailedWrite || hasUnreadableData)) {
    return null;
  }
  return (
    <Toast
      action={{ label: hasFailedWrite ? commonText.retry : commonText.dismiss }}
      duration={Number.POSITIVE_INFINITY}
      onDismiss={
        hasFailedWrite
          ? flushPersistedStores
          : () => useStorageStatusStore.setState({ hasUnreadableData: false })
      }
    >
      {hasFailedWrite ? commonText.storage.writeFailed : commonText.storage.unreadable}
    </Toast>
  );
}

/** Each screen has its own host, because a host at the root would lie under a native modal screen. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isDialogOpen = useFeedbackStore((state) => isFocused && state.confirmation !== null);
  return (
    <View style={styles.fill}>
      <ModalBackground isCovered={isDialogOpen}>
        <SheetHost>{children}</SheetHost>
      </ModalBackground>
      {isFocused ? (
        <>
          <StorageWarning />
          <ToastMessage />
          <ConfirmationDialog />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    borderRadius: Radius.sheet,
    borderWidth: 1,
    maxHeight: "90%",
    maxWidth: 400,
    width: "88%",
  },
  dialogBody: { flexShrink: 1 },
  dialogButtons: { gap: Space.sm, padding: Space.xl, paddingTop: Space.lg },
  dialogContent: { gap: Space.sm, paddingHorizontal: Space.xl },
  fill: { flex: 1 },
  toast: { borderRadius: Radius.button },
  toastArea: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH },
});
