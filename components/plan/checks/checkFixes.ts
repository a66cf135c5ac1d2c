import type { Href } from "expo-router";
import { getNewOfflineAreaHref } from "@/components/offline/offlineAreaHref";
import { expandBounds } from "@/domain/geo/bounds";
import type { Bounds } from "@/domain/geo/position";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import { planText } from "@/i18n/plan";

/** The download covers a flight that drifts off its plan by this much. */
const DOWNLOAD_MARGIN_M = 3000;

export interface CheckFix {
  href: Href;
  label: string;
}

const text = planText.checks;
const ALTITUDE_FIX: CheckFix = { href: "/plan/steps", label: text.changeAltitudes };
const LOAD_FIX: CheckFix = { href: "/plan/load", label: text.openLoadSheet };
const TIME_FIX: CheckFix = { href: "/plan/time", label: text.changeTime };
const PIBAL_FIX: CheckFix = { href: "/winds/pibal", label: text.measureWind };

/** The ways to fix a check that opens as a sheet of figures. */
export const CHECK_FIXES: Partial<Record<PlanCheck["kind"], CheckFix[]>> = {
  ballast: [ALTITUDE_FIX, LOAD_FIX],
  daylight: [TIME_FIX, ALTITUDE_FIX],
  fuel: [ALTITUDE_FIX, LOAD_FIX],
  surfaceWind: [TIME_FIX, PIBAL_FIX],
  terrain: [ALTITUDE_FIX],
  thermals: [TIME_FIX],
  windReversal: [PIBAL_FIX, ALTITUDE_FIX],
  zones: [ALTITUDE_FIX, { href: "/overlays", label: text.openOverlays }],
};

/** Returns the screen that shows and fixes `check`, or null for a check that opens as a sheet. */
export function getCheckHref(
  check: PlanCheck,
  planBounds: Bounds | null,
  siteName: string | null
): Href | null {
  switch (check.kind) {
    case "pastLaunch":
      return TIME_FIX.href;
    case "profile":
      return "/balloons/new";
    case "load":
      return LOAD_FIX.href;
    case "landingArea":
      return "/landing";
    case "windAge":
      return "/winds";
    case "offlineMap":
      return planBounds && (check.coverage === "missing" || check.coverage === "partial")
        ? getNewOfflineAreaHref(expandBounds(planBounds, DOWNLOAD_MARGIN_M), siteName ?? undefined)
        : "/offline-areas";
    default:
      return null;
  }
}
