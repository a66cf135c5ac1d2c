import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, Space, TouchTarget } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useFooterDivider } from "@/hooks/useFooterDivider";
import { commonText } from "@/i18n/common";
import { AppText } from "./AppText";
import { DeferredMount } from "./DeferredMount";
import { IconButton } from "./IconButton";

interface ScreenProps {
  /** Icon buttons or a badge at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard and the home bar, for the primary action. */
  footer?: ReactNode;
  /** Lifts the column's width limit, for instruments in landscape. */
  isFullWidth?: boolean;
  /** A `tab` has no back button. A `modal` has a close button. */
  kind?: "tab" | "page" | "modal";
  /** `none` leaves scrolling and padding to the child, such as a FlashList. */
  scroll?: "auto" | "none";
  /** Set to false while a chart is being dragged. */
  scrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
  title: string;
}

/** The frame of every screen that is not a map: title, centred scrolling column and footer. */
export function Screen({
  actions,
  children,
  footer,
  isFullWidth = false,
  kind = "page",
  scroll = "auto",
  scrollEnabled = true,
  scrollRef,
  title,
}: ScreenProps): ReactNode {
  const colors = useColors();
  // SafeAreaView finds no provider inside a native modal on iOS, so the insets come from context.
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingBottom: kind === "tab" ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };
  const { footerStyle, scrollProps } = useFooterDivider();
  const column = isFullWidth ? null : styles.column;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={[styles.header, column, kind === "tab" && styles.tabHeader]}>
          {kind === "page" ? (
            <IconButton icon="arrow-left" label={commonText.back} onPress={goBack} />
          ) : null}
          {kind === "modal" ? (
            <IconButton icon="close" label={commonText.close} onPress={goBack} />
          ) : null}
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            numberOfLines={2}
            role="heading"
            style={styles.title}
            testID="compact-text"
            variant={kind === "tab" ? "title" : "heading"}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {scroll === "auto" ? (
          <ScrollView
            contentContainerStyle={[styles.content, column]}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            ref={scrollRef}
            scrollEnabled={scrollEnabled}
            tabIndex={0}
            {...scrollProps}
          >
            <DeferredMount>{children}</DeferredMount>
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>
            <DeferredMount>{children}</DeferredMount>
          </View>
        )}
        {footer ? (
          <View style={footerStyle}>
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", maxWidth: MAX_CONTENT_WIDTH, width: "100%" },
  content: { flexGrow: 1, gap: Space.md, padding: Space.lg, paddingTop: Space.xs },
  fill: { flex: 1 },
  footer: { gap: Space.sm, paddingHorizontal: Space.lg, paddingVertical: Space.md },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: Space.xs,
    minHeight: TouchTarget.inFlight + Space.xs,
    paddingHorizontal: Space.sm,
  },
  tabHeader: { paddingLeft: Space.lg },
  title: { flex: 1, minWidth: 0 },
});
