import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/hooks/useColors";

const LEVEL_FLIGHT_MS = 0.2;
const FAST_DESCENT_MS = -3;

interface TrendArrowProps {
  size?: number;
  verticalSpeedMs: number | null;
}

export function TrendArrow({ size = 24, verticalSpeedMs }: TrendArrowProps): ReactNode {
  const colors = useColors();
  if (verticalSpeedMs === null || Math.abs(verticalSpeedMs) < LEVEL_FLIGHT_MS) {
    return <View style={{ height: size }} />;
  }
  const color = verticalSpeedMs < FAST_DESCENT_MS ? colors.warning : colors.primary;
  return (
    <Icon
      color={color}
      name={verticalSpeedMs > 0 ? "arrow-up-bold" : "arrow-down-bold"}
      size={size}
    />
  );
}
