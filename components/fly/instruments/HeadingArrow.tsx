import { type ReactNode, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { getTurnDeg } from "@/domain/geo/angles";
import { useColors } from "@/hooks/useColors";

/** Turns to `headingDeg` the short way round, and at once when the user prefers reduced motion. */
export function HeadingArrow({
  headingDeg,
  size = 22,
}: {
  headingDeg: number;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const rotationDeg = useSharedValue(headingDeg);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));

  useEffect(() => {
    rotationDeg.set(withTiming(rotationDeg.get() + getTurnDeg(rotationDeg.get(), headingDeg)));
  }, [headingDeg, rotationDeg]);

  return (
    <Animated.View style={style}>
      <Icon color={colors.primary} name="navigation" size={size} />
    </Animated.View>
  );
}
