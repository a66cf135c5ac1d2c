import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, Radius, Space } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { useFooterDivider } from "@/hooks/useFooterDivider";
import { commonText } from "@/i18n/common";
import { getFloatingStyle } from "./floatingStyle";
import { Touchable } from "./Touchable";

interface MapSheetProps {
  /** Scrolls with the header, and is hidden while the sheet is collapsed. */
  children?: ReactNode;
  /** The primary action; always visible. */
  footer?: ReactNode;
  /** The answer; always visible. */
  header: ReactNode;
}

interface SheetHandleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

function SheetHandle({ isExpanded, onChange }: SheetHandleProps): ReactNode {
  const colors = useColors();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-Space.md, Space.md])
    .onEnd(({ translationY }) => onChange(translationY < 0));
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} hitSlop={Space.md}>
        <Touchable
          aria-expanded={isExpanded}
          aria-label={isExpanded ? commonText.collapseSheet : commonText.expandSheet}
          hitSlop={Space.md}
          onPress={() => onChange(!isExpanded)}
          style={styles.handleArea}
        >
          <View style={[styles.handle, { backgroundColor: colors.outlineStrong }]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

/** The panel at the bottom of a map. A tap or a swipe on its handle collapses it. */
export function MapSheet({ children, footer, header }: MapSheetProps): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(true);
  const insets = useSafeAreaInsets();
  const { footerStyle, scrollProps } = useFooterDivider();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.sheet, getFloatingStyle(colors), { paddingBottom }]}>
      {children ? (
        <SheetHandle isExpanded={isExpanded} onChange={setIsExpanded} />
      ) : (
        <View style={styles.topSpace} />
      )}
      <ScrollView
        contentContainerStyle={[styles.content, footer ? styles.aboveFooter : null]}
        tabIndex={0}
        {...scrollProps}
      >
        {header}
        {isExpanded ? children : null}
      </ScrollView>
      {footer ? <View style={[styles.content, styles.footer, footerStyle]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: Space.xs },
  content: { gap: Space.md, paddingBottom: Space.md, paddingHorizontal: Space.lg },
  footer: { paddingTop: Space.sm },
  handle: { borderRadius: Radius.pill, height: 4, opacity: 0.5, width: 36 },
  handleArea: {
    alignItems: "center",
    borderRadius: Radius.sheet,
    height: Space.xl,
    justifyContent: "center",
  },
  sheet: {
    alignSelf: "center",
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  topSpace: { height: Space.lg },
});
