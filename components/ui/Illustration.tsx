import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { Radius } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { usePreferencesStore } from "@/store/usePreferencesStore";
import { Icon, type IconName } from "./Icon";

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 150;
const SHORT_WINDOW_WIDTH = 168;

interface IllustrationProps {
  /** Stands at the landing point and names the subject of the screen. */
  icon?: IconName;
  width?: number;
}

function HotAirBalloon(): ReactNode {
  const colors = useColors();
  return (
    <G>
      <Path
        d="M64 14C47 14 37 26 37 40c0 15 14 26 20 36h14c6-10 20-21 20-36 0-14-10-26-27-26Z"
        fill={colors.balloon}
      />
      <Path
        d="M64 14c-10 2-15 13-15 26 0 14 8 26 11 36h8c3-10 11-22 11-36 0-13-5-24-15-26Z"
        fill={colors.balloonContainer}
        opacity={0.85}
      />
      <Path
        d="M64 14c-4 4-5.5 14-5.5 26 0 14 3 26 4 36h3c1-10 4-22 4-36C69.5 28 68 18 64 14Z"
        fill={colors.balloon}
      />
      <Path d="M58 76l2 8M70 76l-2 8" stroke={colors.text} strokeWidth={1.2} />
    </G>
  );
}

function GasBalloon(): ReactNode {
  const colors = useColors();
  return (
    <G>
      <Circle cx={64} cy={39} fill={colors.balloon} r={26} />
      <G fill="none" opacity={0.8} stroke={colors.balloonContainer} strokeWidth={1.2}>
        <Ellipse cx={64} cy={39} rx={8} ry={26} />
        <Ellipse cx={64} cy={39} rx={19} ry={26} />
        <Path d="M38 39q26 9 52 0" strokeWidth={3} />
      </G>
      <Path d="M42 53l17 30M55 63l7 20M73 63l-7 20M86 53 69 83" stroke={colors.text} />
    </G>
  );
}

function ChaseVan(): ReactNode {
  const colors = useColors();
  return (
    <G>
      <Path d="M62 135v-16q0-3 3-3h25l8 9 6 2v8Z" fill={colors.primary} />
      <Path d="M85 119h4l5 6h-9ZM73 119h9v6h-9Z" fill={colors.primaryContainer} />
      <Rect fill={colors.balloon} height={11} rx={2} width={22} x={34} y={123} />
      <Path d="M54 133h9" stroke={colors.text} strokeWidth={1.5} />
      <G fill={colors.text}>
        <Circle cx={45} cy={136} r={3.5} />
        <Circle cx={71} cy={136} r={4} />
        <Circle cx={95} cy={136} r={4} />
      </G>
    </G>
  );
}

/** The user's kind of balloon, drifting toward its landing area. A driver also sees the van. */
export function Illustration({
  icon,
  width: fullWidth = VIEW_WIDTH,
}: IllustrationProps): ReactNode {
  const colors = useColors();
  const mode = usePreferencesStore((state) => state.mode);
  const width = useIsShortWindow() ? SHORT_WINDOW_WIDTH : fullWidth;
  const scale = width / VIEW_WIDTH;
  const iconSize = 40 * scale;
  return (
    <View aria-hidden style={styles.container}>
      <Svg height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} width={width}>
        <Rect fill={colors.primaryContainer} height={VIEW_HEIGHT} rx={22} width={VIEW_WIDTH} />
        <Circle cx={200} cy={36} fill={colors.sun} opacity={0.3} r={18} />
        <Circle cx={200} cy={36} fill={colors.sun} r={12} />
        <Path
          d="M122 30h26M132 40h30M14 68h16"
          opacity={0.35}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeWidth={2.5}
        />
        <G fill={colors.success}>
          <Path
            d="M0 108C36 88 70 96 108 104S196 82 240 96V128a22 22 0 0 1-22 22H22A22 22 0 0 1 0 128Z"
            opacity={0.2}
          />
          <Path
            d="M0 126C50 112 96 122 138 116S210 108 240 116V128a22 22 0 0 1-22 22H22A22 22 0 0 1 0 128Z"
            opacity={0.22}
          />
        </G>
        <G fill={colors.primary} stroke={colors.primary} strokeWidth={1.5}>
          <Ellipse cx={176} cy={127} fillOpacity={0.08} rx={44} ry={14} strokeDasharray="5 4" />
          <Ellipse cx={176} cy={127} fillOpacity={0.2} rx={23} ry={7} />
          <Path
            d="M78 88C120 80 158 88 176 126"
            fill="none"
            strokeDasharray="0.1 7"
            strokeLinecap="round"
            strokeWidth={3}
          />
        </G>
        {mode === "gas" ? <GasBalloon /> : <HotAirBalloon />}
        <Rect fill={colors.text} height={9} rx={2} width={12} x={58} y={83} />
        {mode === "driver" ? <ChaseVan /> : null}
      </Svg>
      {icon ? (
        <View
          style={[
            styles.icon,
            {
              backgroundColor: colors.primary,
              height: iconSize,
              left: 156 * scale,
              top: 84 * scale,
              width: iconSize,
            },
          ]}
        >
          <Icon color={colors.onAccent} name={icon} size={iconSize * 0.56} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center" },
  icon: {
    alignItems: "center",
    borderRadius: Radius.pill,
    justifyContent: "center",
    position: "absolute",
  },
});
