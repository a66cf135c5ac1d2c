import { createContext, type Dispatch, type SetStateAction, use, useEffect } from "react";

export const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the caller as an open sheet of the enclosing `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setSheetCount = use(SheetCountContext);
  useEffect(() => {
    if (!(isOpen && setSheetCount)) {
      return;
    }
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [isOpen, setSheetCount]);
}
