import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export interface ScannerViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Scanner {
  hasPermission: () => Promise<boolean>;
  /** Asks the user where the system still allows that, and returns whether the camera is allowed. */
  requestPermission: () => Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
}
