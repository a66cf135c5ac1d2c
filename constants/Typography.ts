import type { TextStyle } from "react-native";

export const FontFamily = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  extraBold: "Inter_800ExtraBold",
} as const;

const numerals: TextStyle = { fontFamily: FontFamily.extraBold, fontVariant: ["tabular-nums"] };
const capitals: TextStyle = { fontFamily: FontFamily.semiBold, textTransform: "uppercase" };

export const Typography = {
  tabletInstrument: { ...numerals, fontSize: 120, lineHeight: 128, letterSpacing: -4 },
  instrument: { ...numerals, fontSize: 60, lineHeight: 66, letterSpacing: -2 },
  figureLarge: { ...numerals, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  figure: { ...numerals, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title: { fontFamily: FontFamily.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FontFamily.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: FontFamily.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FontFamily.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FontFamily.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: FontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  labelLarge: { ...capitals, fontSize: 14, lineHeight: 20, letterSpacing: 0.9 },
  label: { ...capitals, fontSize: 11, lineHeight: 16, letterSpacing: 0.7 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof Typography;

/** Text of this size and above is already large, so the system text size enlarges it less. */
export const LARGE_FONT_SIZE = 24;
export const MAX_FONT_SCALE = { body: 2, large: 1.3 } as const;
