import { type ReactNode, useState } from "react";
import { Portal } from "react-native-paper";
import { SheetCountContext } from "@/hooks/useSheetRegistration";
import { ModalBackground } from "./ModalBackground";

/** Hosts the portals of the `ModalSheet`s in `children`, and hides the screen behind them. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <ModalBackground isCovered={sheetCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SheetCountContext>
  );
}
