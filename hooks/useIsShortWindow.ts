import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 620;

/** Returns whether few lines of text fit: on a small phone, in landscape, or with large text. */
export function useIsShortWindow(): boolean {
  const { fontScale, height } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
