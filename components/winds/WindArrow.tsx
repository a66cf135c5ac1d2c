import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { reverseDirection } from "@/domain/geo/angles";
import { useColors } from "@/hooks/useColors";

interface WindArrowProps {
  color?: string;
  /** The direction that the wind blows from. */
  directionDeg: number;
  /** Draws a ring in place of the arrow. */
  isCalm?: boolean;
  size?: number;
}

/** Points where the balloon drifts, with north up. The text beside it carries the label. */
export function WindArrow({
  color,
  directionDeg,
  isCalm = false,
  size = 18,
}: WindArrowProps): ReactNode {
  const colors = useColors();
  const paint = color ?? colors.primary;
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="-12 -12 24 24" width={size}>
        {isCalm ? (
          <Circle fill="none" r={6} stroke={paint} strokeWidth={2.5} />
        ) : (
          <Path
            d="M0 -11 L7 9 L0 5 L-7 9 Z"
            fill={paint}
            testID="wind-arrow"
            transform={`rotate(${reverseDirection(directionDeg)})`}
          />
        )}
      </Svg>
    </View>
  );
}
