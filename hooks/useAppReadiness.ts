import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import interRegular from "@/assets/fonts/Inter_400Regular.ttf";
import interSemiBold from "@/assets/fonts/Inter_600SemiBold.ttf";
import interExtraBold from "@/assets/fonts/Inter_800ExtraBold.ttf";
import { FontFamily } from "@/constants/Typography";
import { loadPersistedStores } from "@/store/persistence";
import { useServices } from "./useServices";

const FONTS = {
  [FontFamily.regular]: interRegular,
  [FontFamily.semiBold]: interSemiBold,
  [FontFamily.extraBold]: interExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Returns whether the fonts and the stored data are loaded. Throws when the storage cannot be read. */
export function useAppReadiness(): boolean {
  const { storage } = useServices();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [storageResult, setStorageResult] = useState<{ error?: Error } | null>(null);
  const isReady = storageResult !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    loadPersistedStores(storage).then(
      () => setStorageResult({}),
      (error: Error) => setStorageResult({ error })
    );
  }, [storage]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (storageResult?.error) {
    throw storageResult.error;
  }
  return isReady;
}
