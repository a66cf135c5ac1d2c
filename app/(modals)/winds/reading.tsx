import type { ReactNode } from "react";
import { SoundingScreen } from "@/components/winds/entry/SoundingScreen";

export default function ReadingRoute(): ReactNode {
  return <SoundingScreen kind="reading" />;
}
