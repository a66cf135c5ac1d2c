import { Colors } from "@/constants/Colors";
import { formatCoordinates } from "@/domain/geo/coordinates";
import { checkBallast, checkFuel } from "@/domain/planning/checks/consumableChecks";
import { checkDaylight } from "@/domain/planning/checks/daylightCheck";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { getLoadSheet } from "@/domain/planning/loadSheet";
import { getRecordedLanding, type PlanRecord } from "@/domain/planning/planRecord";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { briefingText as text } from "@/i18n/briefing";
import { type Formatter, formatDuration, formatTime } from "@/i18n/formatter";
import {
  describeDisplacement,
  describeElevation,
  describePointTime,
  describeTimeZone,
  loadText,
} from "@/i18n/plan";
import { CHECK_STATUS_TEXT } from "@/i18n/planChecks";
import {
  describeLiftBasis,
  describeSurfaceWindFigure,
  type Figure,
  listBallastFigures,
  listFuelFigures,
  listLiftFigures,
  listMassFigures,
  listSunFigures,
} from "@/i18n/planFigures";
import { describeRecordedWinds, describeWind } from "@/i18n/winds";
import { html, type Markup } from "./markup";
import { drawRouteSketch } from "./routeSketch";

/** With more steps and people than this, the page is set smaller. */
const MAX_FULL_SIZE_ENTRY_COUNT = 12;
const colors = Colors.light;

const STYLE = html`<style>
  @page { margin: 11mm; }
  body { margin: 0; color: ${colors.text}; font: 8.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  .compact { zoom: 0.8; }
  header { border-bottom: 2pt solid ${colors.primary}; margin-bottom: 8pt; padding-bottom: 5pt; }
  h1 { font-size: 17pt; margin: 0; }
  h2 { color: ${colors.primary}; font-size: 8pt; letter-spacing: 0.06em; margin: 0 0 2pt; text-transform: uppercase; }
  p { color: ${colors.secondaryText}; font-size: 7.5pt; margin: 2pt 0 0; }
  header p { font-size: 10pt; }
  section { break-inside: avoid; margin-bottom: 8pt; }
  .columns { display: flex; gap: 14pt; }
  .columns > * { flex: 1; min-width: 0; }
  .columns > .wide { flex: 1.25; }
  svg { border: 0.5pt solid ${colors.outlineStrong}; border-radius: 6pt; font-size: 9px; max-height: 175pt; width: 100%; }
  table { border-collapse: collapse; width: 100%; }
  td { border-bottom: 0.5pt solid ${colors.outline}; padding: 1.2pt 0; vertical-align: top; }
  .figures td + td { padding-left: 6pt; text-align: right; }
  .total { font-weight: 700; }
  .status { font-weight: 700; width: 62pt; }
  .pass { color: ${colors.success}; } .caution { color: ${colors.warning}; } .fail { color: ${colors.error}; }
</style>`;

export interface Briefing {
  hasEllipses: boolean;
  name: string;
  record: PlanRecord;
}

function renderFigures(title: string, figures: readonly Figure[], note?: string): Markup {
  const rows = figures.map(
    ({ isTotal, label, value }) =>
      html`<tr class="${isTotal ? "total" : ""}"><td>${label}</td><td>${value}</td></tr>`
  );
  return html`<section><h2>${title}</h2><table class="figures">${rows}</table>${note ? html`<p>${note}</p>` : null}</section>`;
}

function listPointFigures(point: TimedPosition, timeZone: string): Figure[] {
  return [
    { label: text.time, value: describePointTime(point, timeZone) },
    { isTotal: true, label: text.position, value: formatCoordinates(point) },
    { label: "", value: formatCoordinates(point, "degreesMinutes") },
  ];
}

function renderEndpoints(record: PlanRecord, hasEllipses: boolean, format: Formatter): Markup[] {
  const { calibrated, landingWind, plan, track } = record;
  const spread = {
    label: text.spread,
    value: `±${format.distance(calibrated.ellipse.semiMajorM).text}`,
  };
  const landing = getRecordedLanding(record);
  return [
    renderFigures(text.launch, [
      ...listPointFigures(track[0], plan.timeZone),
      { label: text.elevation, value: describeElevation(plan.launch, format) },
    ]),
    renderFigures(text.landing, [
      ...listPointFigures(landing, plan.timeZone),
      { label: text.fromLaunch, value: describeDisplacement(plan.launch, landing, format) },
      ...(hasEllipses ? [spread] : []),
      { label: text.surfaceWind, value: describeSurfaceWindFigure(landingWind, "from", format) },
    ]),
  ];
}

function renderWinds({ plan, winds, windStatus }: PlanRecord, format: Formatter): Markup {
  const figures = [...winds].reverse().map((wind) => ({
    label: text.windHeight(
      format.altitude(wind.altitudeM - plan.launch.elevationM).text,
      format.altitude(wind.altitudeM).value
    ),
    value: describeWind(wind, "from", format) + (wind.source === "measured" ? "*" : ""),
  }));
  const note = describeRecordedWinds(windStatus, plan.timeZone);
  const hasMeasuredWind = winds.some(({ source }) => source === "measured");
  return renderFigures(text.winds, figures, hasMeasuredWind ? `${note}. ${text.measured}` : note);
}

/** Steps and people run on as text, so that the longest lists still fit the page. */
function renderList(title: string, items: readonly string[]): Markup | null {
  return items.length > 0 ? html`<section><h2>${title}</h2>${items.join(" · ")}</section>` : null;
}

function listSteps(plan: FlightPlan, format: Formatter): string[] {
  const timeStyle = plan.profile?.type === "gas" ? "weekdayTime" : "time";
  return plan.altitudeSteps.map(({ altitudeM, fromMin }) => {
    const time = formatTime(
      plan.launchTime + fromMin * MILLIS_PER_MINUTE,
      timeStyle,
      plan.timeZone
    );
    return text.step(format.altitude(altitudeM).text, time);
  });
}

function listPeople({ load }: FlightPlan, format: Formatter): string[] {
  return load.occupants.map(
    ({ massKg, name }, index) => `${name || loadText.name(index + 1)}: ${format.mass(massKg).text}`
  );
}

function renderBalloon(record: PlanRecord, format: Formatter): Markup | null {
  const { plan, track } = record;
  const { profile } = plan;
  if (!profile) {
    return null;
  }
  const sheet = getLoadSheet(plan, profile);
  const consumables =
    profile.type === "gas"
      ? renderFigures(text.ballast, listBallastFigures(checkBallast(plan, profile, track), format))
      : renderFigures(text.fuel, listFuelFigures(checkFuel(plan, profile), format));
  const masses = renderFigures(text.load, listMassFigures(sheet, profile.type === "gas", format));
  const lift = renderFigures(
    loadText.lift,
    listLiftFigures(sheet, profile.maxTakeoffMassKg, format),
    describeLiftBasis(profile, format)
  );
  return html`<div>${masses}${consumables}</div><div>${lift}</div>`;
}

function renderChecks({ checkNotes }: PlanRecord): Markup {
  const rows = checkNotes.map(
    ({ detail, status, title }) =>
      html`<tr><td class="status ${status}">${CHECK_STATUS_TEXT[status]}</td><td><b>${title}.</b> ${detail}</td></tr>`
  );
  return html`<section><h2>${text.checks}</h2><table>${rows}</table></section>`;
}

/** Returns a self-contained page that fits one sheet of A4 or US Letter. */
export function createBriefingHtml(
  { hasEllipses, name, record }: Briefing,
  format: Formatter
): string {
  const { distanceM, plan, recordedAt } = record;
  const { durationMin, launchTime, profile, timeZone } = plan;
  const facts = [
    formatTime(launchTime, "dateTime", timeZone),
    profile?.name,
    formatDuration(durationMin),
    format.distance(distanceM).text,
  ];
  const sunTimes = listSunFigures(checkDaylight(plan, record.track), timeZone).map(
    ({ label, value }) => `${label} ${value}`
  );
  const entryCount = plan.altitudeSteps.length + plan.load.occupants.length;
  return html`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${text.title}: ${name}</title>${STYLE}</head>
<body class="${entryCount > MAX_FULL_SIZE_ENTRY_COUNT ? "compact" : ""}">
  <header><h2>${text.title}</h2><h1>${name}</h1><p>${facts.filter(Boolean).join(" · ")}</p></header>
  <div class="columns">
    <section>${drawRouteSketch(record, hasEllipses, format)}${hasEllipses ? html`<p>${text.ellipses}</p>` : null}</section>
    <div>${renderEndpoints(record, hasEllipses, format)}${renderList(text.sun, sunTimes)}</div>
  </div>
  ${renderList(text.altitudes, listSteps(plan, format))}
  <div class="columns">
    <div class="wide">${renderWinds(record, format)}</div>
    ${renderBalloon(record, format)}
  </div>
  ${renderList(loadText.people, listPeople(plan, format))}
  ${renderChecks(record)}
  <p>${text.footer(formatTime(recordedAt, "dateTime", timeZone), describeTimeZone(plan))}</p>
</body>
</html>`.source;
}
