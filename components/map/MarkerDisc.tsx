import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Radius } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";

export const DISC_SIZE_POINTS = 36;
const ICON_SIZE_FRACTION = 0.55;

interface MarkerDiscProps {
  color: string;
  content: IconName | number;
  size?: number;
}

/** A filled disc with an icon or a number, for use inside a `MapMarker`. */
export function MarkerDisc({
  color,
  content,
  size = DISC_SIZE_POINTS,
}: MarkerDiscProps): ReactNode {
  const { background, onAccent } = useColors();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: color, borderColor: background, height: size, width: size },
      ]}
    >
      {typeof content === "number" ? (
        <AppText
          allowFontScaling={false}
          color="onAccent"
          variant={content < 100 ? "bodyStrong" : "captionStrong"}
        >
          {content}
        </AppText>
      ) : (
        <Icon color={onAccent} name={content} size={Math.round(size * ICON_SIZE_FRACTION)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    borderRadius: Radius.pill,
    borderWidth: 2,
    justifyContent: "center",
  },
});
