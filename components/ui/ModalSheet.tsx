import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, Radius, Space } from "@/constants/Layout";
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useSheetRegistration } from "@/hooks/useSheetRegistration";
import { commonText } from "@/i18n/common";
import { AppText } from "./AppText";
import { DeferredMount } from "./DeferredMount";
import { IconButton } from "./IconButton";
import { Row } from "./Stacks";

interface ModalSheetProps {
  children: ReactNode;
  isVisible: boolean;
  onClose: () => void;
  title: string;
}

/**
 * A short choice or form that rises over the current screen.
 * It renders in a portal, so a form's context provider belongs inside it.
 */
export function ModalSheet({ children, isVisible, onClose, title }: ModalSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  useSheetRegistration(isVisible);
  if (!isVisible) {
    return null;
  }

  /** Paper's Modal takes Android's back button even while another screen covers this one. */
  function handleDismiss(): void {
    if (navigation?.isFocused() === false) {
      goBack();
    } else {
      onClose();
    }
  }

  return (
    <Portal>
      <Modal
        contentContainerStyle={styles.surface}
        onDismiss={handleDismiss}
        overlayAccessibilityLabel={commonText.dismiss}
        style={styles.modal}
        visible
      >
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <View
            aria-label={title}
            role="dialog"
            style={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.outline,
                marginTop: insets.top + Space.xl,
              },
            ]}
          >
            <Row style={styles.header}>
              <AppText role="heading" style={styles.title} variant="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={commonText.close} onPress={onClose} />
            </Row>
            <ScrollView
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + Space.lg }]}
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
            >
              <DeferredMount>{children}</DeferredMount>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: Space.md, paddingHorizontal: Space.lg, paddingTop: Space.xs },
  header: { padding: Space.sm, paddingLeft: Space.lg },
  // The container fills the screen because KeyboardAvoidingView measures from its parent's top.
  keyboardArea: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  modal: { marginBottom: 0, marginTop: 0 },
  sheet: {
    alignSelf: "center",
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    borderTopWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  surface: { flex: 1, pointerEvents: "box-none" },
  title: { flex: 1 },
});
