import { getLocalMoment } from "@/domain/time/timeZone";
import { briefingText } from "@/i18n/briefing";
import type { Sharing } from "@/services/exchange";
import { showToast } from "@/store/useFeedbackStore";
import { getFormatter } from "@/store/usePreferencesStore";
import { type Briefing, createBriefingHtml } from "./briefingHtml";

export async function shareBriefing(sharing: Sharing, briefing: Briefing): Promise<void> {
  const { launchTime, timeZone } = briefing.record.plan;
  const name = briefingText.fileName(
    getLocalMoment(launchTime, timeZone).format("YYYY-MM-DD HHmm")
  );
  try {
    await sharing.sharePdf({ html: createBriefingHtml(briefing, getFormatter()), name });
  } catch {
    showToast(briefingText.shareFailed);
  }
}
