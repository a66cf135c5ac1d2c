import { Camera, CameraView } from "expo-camera";
import type { ReactNode } from "react";
import type { Scanner, ScannerViewProps } from "@/services/scanner";

function ScannerView({ onScan, style }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}

export const deviceScanner: Scanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};
