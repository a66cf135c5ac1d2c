import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { getToneColors, type Tone } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | "gas-balloon";

interface IconProps {
  /** The secondary text colour when omitted. */
  color?: string;
  name: IconName;
  size?: number;
}

/** The icon font has only a party balloon. */
function GasBalloonIcon({ color, size }: { color: string; size: number }): ReactNode {
  return (
    <Svg aria-hidden fill="none" height={size} stroke={color} viewBox="0 0 24 24" width={size}>
      <Circle cx={12} cy={8.5} r={6.5} strokeWidth={2} />
      <Path d="M5.5 8.5h13M6.5 12l4 7.5M17.5 12l-4 7.5" strokeWidth={1.3} />
      <Path d="M10 19.5h4V22h-4Z" fill={color} strokeLinejoin="round" />
    </Svg>
  );
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({ color, name, size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  if (name === "gas-balloon") {
    return <GasBalloonIcon color={color ?? colors.secondaryText} size={size} />;
  }
  return (
    <MaterialCommunityIcons
      allowFontScaling={false}
      aria-hidden
      color={color ?? colors.secondaryText}
      name={name}
      size={size}
    />
  );
}

export function IconTile({ name, tone = "primary" }: { name: IconName; tone?: Tone }): ReactNode {
  const { container, content } = getToneColors(useColors(), tone);
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Icon color={content} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: Radius.icon,
    height: 38,
    justifyContent: "center",
    width: 38,
  },
});
