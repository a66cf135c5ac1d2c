import type { TimelineKind } from "@/domain/assessment/landingTimeline";
import type { Level } from "@/domain/assessment/level";
import { coverLabels, formatShare } from "./assessment";
import { formatMinute, IMMEDIATE_DESCENT_MIN } from "./minutes";

export const timelineLabels: Record<TimelineKind, string> = {
  ...coverLabels,
  powerLine: "Power line",
  zone: "Prohibited zone",
};

function nameField(rank: number | null): string {
  return rank === null ? "this field" : `field ${rank}`;
}

export const landingText = {
  title: "Landing area",
  assessing: "Assessing the ground",
  openShare: (share: number): string => `${formatShare(share)} open`,
  start: { flight: "Your balloon", plan: "Launch point" },
  ellipses: {
    nominal: "If the wind holds",
    calibrated: "If the wind shifts",
    unsteered: "If the wind shifts, no steering",
  },
  basis: (descentStartMin: number): string =>
    descentStartMin < IMMEDIATE_DESCENT_MIN
      ? "If you descend now"
      : `If you descend in ${formatMinute(descentStartMin)}`,
  tooWide: {
    title: "Too far ahead to choose a field",
    body: (radius: string): string =>
      `The wind could shift this landing by ${radius}. Fields and the timeline follow in flight, as the landing comes closer.`,
  },
  missingMap: {
    unavailable: {
      title: "No detailed map here",
      body: "Look out for fields and power lines yourself.",
    },
    offline: {
      title: "This map isn’t on your phone",
      body: "Fields and power lines appear once you have a connection.",
    },
    notLoaded: {
      title: "The detailed map is missing here",
      body: "It hasn’t loaded yet, or it ends near this landing.",
      action: "Download this area",
    },
  },
  views: { label: "Show", fields: "Fields", timeline: "Timeline", reasons: "Reasons" },
  noPlan: {
    title: "No landing to assess yet",
    body: "Set a launch point, and Driftline shows where you’d come down and what’s on the ground there.",
    action: "Plan a flight",
  },
  noFlight: {
    title: "No landing predicted yet",
    body: "The prediction starts once you’re recording and airborne.",
    action: "Open Fly",
  },
  stale: (age: string): string => `Out of date · no fix for ${age}`,
  locked: {
    title: "See what’s on the ground",
    body: "Premium shows your landing area, how much of it is open land, the power lines in it, and the best fields with access for your crew.",
  },
  fields: {
    marker: (rank: number, name: string): string => `Field ${rank}: ${name}`,
    row: (rank: number, name: string, level: string, summary: string): string =>
      `Field ${rank}: ${name}. ${level}. ${summary}`,
    none: {
      title: "No field found within reach",
      body: "The timeline shows where the ground opens up, earlier or later.",
    },
    places: "Your places",
    placesHint: "Hold the map to mark where you’re welcome, or not",
    footnote:
      "From the map alone. Crops, livestock and small wires aren’t on it: the choice is yours.",
  },
  field: {
    back: "Back to all fields",
    planLabels: { descent: "Descend at", landing: "Land at" },
    flightLabels: { descent: "Descend in", landing: "Land in" },
    levels: {
      good: "No major obstacle mapped",
      unknown: "Check it from the air",
      caution: "Needs care",
      poor: "Poor choice",
    } satisfies Record<Level, string>,
    immediateDescent: { label: "Descend", value: "Now" },
    landingWind: "Landing wind",
    dropped: {
      title: "No longer among the best fields",
      body: "It’s out of reach, or others fit better now.",
    },
    access: "Crew access point",
    share: "Share coordinates",
    savePlace: "Save as a place",
  },
  intended: {
    status: "Your intended field",
    marker: "Intended field",
    choose: (rank: number | null): string => `Aim for ${nameField(rank)}`,
    send: (rank: number | null): string => `Send ${nameField(rank)} to crew`,
    shared: (driverName: string): string => `Shared with ${driverName}`,
    queued: (driverName: string): string => `Goes to ${driverName} once you have a connection`,
    clear: "Clear intended field",
    cleared: "Intended field cleared",
    outOfReach: {
      title: "Your intended field no longer fits",
      body: "It’s out of reach of this landing, or touches a zone or a place you avoid.",
    },
  },
  timeline: {
    captionPlan: "Minutes after launch, if the wind holds",
    captionFlight: "Minutes from now, if the wind holds",
    chart: (segments: string[]): string => `Landing timeline. ${segments.join(". ")}`,
    predicted: "Landing",
    limits: {
      sunriseMin: "Sunrise",
      reserveStartMin: "Reserve",
      enduranceMin: "Empty",
      sunsetMin: "Sunset",
    },
    window: (range: string, isInFlight: boolean): string =>
      `Land ${isInFlight ? "in" : "at"} ${range}`,
    windowOpen: "Open land",
    windowUnmapped: "Has unmapped ground",
    noWindow: {
      title: "No clear stretch on this track",
      body: "None is mapped within your daylight and reserve. Another altitude gives another track.",
    },
  },
  method: {
    title: "How this is worked out",
    body: "Driftline flies your descent 500 times with varied winds and looks up the ground under each landing in OpenStreetMap. The dashed ellipse holds nine in ten of them, and assumes you don’t steer. Its size was checked on real flights up to 30 minutes ahead, with winds measured in flight. From a forecast it’s an estimate.",
  },
};
