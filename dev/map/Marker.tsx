import { divIcon } from "leaflet";
import { type ReactNode, useState } from "react";
import { createPortal } from "react-dom";
import { Marker as LeafletMarker, useMap } from "react-leaflet";
import type { MapMarkerProps, MarkerPressEvent } from "react-native-maps";
import { convertPath } from "./coordinates";

export function Marker({
  accessibilityLabel,
  anchor = { x: 0.5, y: 1 },
  children,
  coordinate,
  onPress,
  testID,
  zIndex = 0,
}: MapMarkerProps): ReactNode {
  const [container] = useState(() => document.createElement("div"));
  const [icon] = useState(() => divIcon({ className: "", html: container, iconSize: [0, 0] }));
  const [position] = convertPath([coordinate], useMap().getCenter().lng);
  const contentProps = {
    "aria-label": accessibilityLabel,
    "data-lat": coordinate.latitude,
    "data-lon": coordinate.longitude,
    "data-testid": testID,
    role: onPress ? "button" : "img",
    style: {
      position: "absolute",
      transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
      width: "max-content",
    },
    tabIndex: onPress ? 0 : undefined,
  } as const;
  return (
    <>
      <LeafletMarker
        eventHandlers={{
          click: () => onPress?.({ nativeEvent: { coordinate } } as MarkerPressEvent),
        }}
        icon={icon}
        interactive={Boolean(onPress)}
        keyboard={false}
        position={position}
        zIndexOffset={zIndex * 1000}
      />
      {createPortal(<div {...contentProps}>{children}</div>, container)}
    </>
  );
}
