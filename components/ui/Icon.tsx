import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  /** The secondary text colour when omitted. */
  color?: string;
  name: IconName;
  size?: number;
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({ color, name, size = 22 }: IconProps): ReactNode {
  const colors = useColors();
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
