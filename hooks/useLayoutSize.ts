import { startTransition, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/domain/maps/viewport";

interface LayoutSize extends Size {
  handleLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Returns the size of the view whose `onLayout` is `handleLayout`, which is 0 × 0 until it is
 * measured. A hidden view keeps its last size. What depends on the size is rendered in slices.
 */
export function useLayoutSize(): LayoutSize {
  const [height, setHeight] = useState(0);
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) {
      startTransition(() => {
        setHeight(layout.height);
        setWidth(layout.width);
      });
    }
  }

  return { handleLayout, height, width };
}
