import { useState } from "react";
import type { ScrollViewProps, ViewStyle } from "react-native";
import { useColors } from "./useColors";

interface FooterDivider {
  footerStyle: ViewStyle;
  scrollProps: Pick<ScrollViewProps, "onContentSizeChange" | "onLayout">;
}

/** Draws a line above a fixed footer while the scroll view above it holds more than it shows. */
export function useFooterDivider(): FooterDivider {
  const colors = useColors();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Number.POSITIVE_INFINITY);
  const hasOverflow = Math.round(contentHeight) > Math.round(viewportHeight);
  return {
    footerStyle: {
      borderTopColor: hasOverflow ? colors.outline : "transparent",
      borderTopWidth: 1,
    },
    scrollProps: {
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    },
  };
}
