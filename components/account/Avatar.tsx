import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useColors } from "@/hooks/useColors";

const WHITESPACE = /\s+/;

interface AvatarProps {
  /** Marks a group, which is drawn as a rounded square. A person is a circle with initials. */
  icon?: IconName;
  imageUri?: string;
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(WHITESPACE)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

export function Avatar({ icon, imageUri, name, size = 40 }: AvatarProps): ReactNode {
  const colors = useColors();
  const shape = {
    backgroundColor: colors.primaryContainer,
    borderRadius: icon ? size / 4 : size / 2,
    height: size,
    width: size,
  };
  const symbol = icon ? (
    <Icon color={colors.primary} name={icon} size={size / 2} />
  ) : (
    <AppText
      allowFontScaling={false}
      color="primary"
      testID="compact-text"
      variant={size > 48 ? "heading" : "captionStrong"}
    >
      {getInitials(name)}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {imageUri ? <Image source={{ uri: imageUri }} style={shape} /> : symbol}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: "center", justifyContent: "center" } });
