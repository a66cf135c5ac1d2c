import type { ReactNode } from "react";
import { ProfileEditorScreen } from "@/components/balloons/ProfileEditorScreen";

export default function NewBalloonRoute(): ReactNode {
  return <ProfileEditorScreen profile={null} />;
}
