import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { useColors } from "@/hooks/useColors";

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const BUBBLE_WIDTH = 150;

export interface ChartPoint {
  x: number;
  y: number;
}

interface StepHandleProps {
  center: ChartPoint;
  isDragged: boolean;
  label: string;
  /** Raises or lowers the step by one increment, for screen readers. */
  onAdjust: (direction: 1 | -1) => void;
  /** Receives the point that the centre is dragged to. */
  onDrag: (center: ChartPoint) => void;
  onDragEnd: () => void;
  onDragStart: () => void;
  value: number;
  valueText: string;
}

export function StepHandle({
  center,
  isDragged,
  label,
  onAdjust,
  onDrag,
  onDragEnd,
  onDragStart,
  value,
  valueText,
}: StepHandleProps): ReactNode {
  const colors = useColors();
  const touchOffset = useRef<ChartPoint>({ x: 0, y: 0 });

  /** Returns true to keep Android's native scroll view from taking the touch. */
  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    touchOffset.current = { x: center.x - nativeEvent.pageX, y: center.y - nativeEvent.pageY };
    onDragStart();
    return true;
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const { x, y } = touchOffset.current;
    onDrag({ x: nativeEvent.pageX + x, y: nativeEvent.pageY + y });
  }

  return (
    <View
      accessibilityActions={ADJUST_ACTIONS}
      accessible
      aria-label={label}
      aria-valuenow={value}
      aria-valuetext={valueText}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === "increment" ? 1 : -1)
      }
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={onDragEnd}
      onResponderTerminate={onDragEnd}
      onResponderTerminationRequest={() => false}
      onStartShouldSetResponder={() => true}
      role="slider"
      style={[
        styles.target,
        { left: center.x - TouchTarget.standard / 2, top: center.y - TouchTarget.standard / 2 },
      ]}
    >
      <View
        style={[
          styles.knob,
          {
            backgroundColor: isDragged ? colors.primary : colors.background,
            borderColor: colors.primary,
          },
        ]}
      />
      {isDragged ? (
        <View style={styles.bubble}>
          <AppText
            color="onAccent"
            style={[styles.bubbleText, { backgroundColor: colors.primary }]}
            variant="captionStrong"
          >
            {valueText}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: "center",
    bottom: TouchTarget.standard,
    position: "absolute",
    width: BUBBLE_WIDTH,
  },
  bubbleText: {
    borderRadius: Space.sm,
    overflow: "hidden",
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
    textAlign: "center",
  },
  knob: { borderRadius: Radius.pill, borderWidth: 3, height: 22, width: 22 },
  target: {
    alignItems: "center",
    height: TouchTarget.standard,
    justifyContent: "center",
    position: "absolute",
    userSelect: "none",
    width: TouchTarget.standard,
  },
});
