import jsQR from "jsqr";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSimulatorStore } from "@/dev/simulator";
import type { Scanner, ScannerViewProps } from "@/services/scanner";

const scanListeners = new Set<(text: string) => void>();

/** Holds the image at `imageUrl` in front of the simulated camera. Returns whether it has a QR code. */
export async function showImageToCamera(imageUrl: string): Promise<boolean> {
  const bitmap = await createImageBitmap(await (await fetch(imageUrl)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
  context?.drawImage(bitmap, 0, 0);
  const pixels = context?.getImageData(0, 0, bitmap.width, bitmap.height);
  const code = pixels && jsQR(pixels.data, pixels.width, pixels.height);
  if (!code) {
    return false;
  }
  for (const listener of scanListeners) {
    listener(code.data);
  }
  return true;
}

function ScannerView({ onScan, style }: ScannerViewProps): ReactNode {
  useEffect(() => {
    scanListeners.add(onScan);
    return () => {
      scanListeners.delete(onScan);
    };
  }, [onScan]);
  return <View style={[{ backgroundColor: "#27313b" }, style]} testID="camera" />;
}

export const simulatedScanner: Scanner = {
  hasPermission: () => Promise.resolve(useSimulatorStore.getState().isCameraAllowed),
  requestPermission: () => Promise.resolve(useSimulatorStore.getState().isCameraAllowed),
  ScannerView,
};
