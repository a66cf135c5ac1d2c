import { formatCount } from "./formatter";

export const planToolsText = {
  working: "Following the winds",
  checking: "Checking",
  noProblems: "No problems found",
  allChecked: "Every check that depends on time, height and place passes.",
  badge: {
    pass: "Checks pass",
    unknown: (count: number): string => `${count} not checked`,
    caution: (count: number): string => formatCount(count, "caution"),
  },
  drift: (distance: string, bearing: string): string => `${distance} to ${bearing}`,
  limits: {
    lowest: "Lowest",
    highest: "Highest",
    height: (altitude: string): string => `${altitude} AGL`,
  },
};

export const compareText = {
  title: "Compare profiles",
  description:
    "Fly up to four sets of altitudes side by side, and see where each lands and on what ground.",
  profiles: "Altitude profiles",
  name: (letter: string): string => `Profile ${letter}`,
  yourPlan: "Your plan",
  columns: { lands: "Lands", wind: "Wind", avoid: "Avoid" },
  row: (name: string, altitudes: string, drift: string): string =>
    `${name}, ${altitudes}, lands ${drift}`,
  rowFigures: (wind: string, avoid: string, status: string): string =>
    `landing wind ${wind}, ground to avoid ${avoid}, ${status}`,
  legend:
    "Dashed: the landing area if the wind shifts. Avoid: its share of forest, water and town.",
  notAssessed: "not assessed",
  toBearing: (bearing: string): string => `to ${bearing}`,
  add: "Add a profile",
  edit: (letter: string): string => `Edit ${letter}`,
  remove: (letter: string): string => `Remove profile ${letter}`,
  removed: (letter: string): string => `Profile ${letter} removed`,
  use: (letter: string): string => `Fly profile ${letter}`,
  keep: "Keep my plan",
  used: (letter: string): string => `Plan changed. Your earlier steps are now profile ${letter}.`,
  editorHint: (duration: string): string =>
    `Flown from your plan’s launch point, landing after ${duration}.`,
  gone: { title: "This profile is gone", body: "It was removed from the comparison." },
};

export const windowText = {
  title: "Launch window",
  description:
    "See your plan for every half hour of the forecast: where it lands, and which checks fail.",
  times: "Launch times",
  lands: (drift: string, wind: string | null): string =>
    wind ? `Lands ${drift} · landing wind ${wind}` : `Lands ${drift}`,
  slot: (time: string, drift: string, status: string): string =>
    `${time}, lands ${drift}, ${status}`,
  overview: (clearCount: number, count: number): string =>
    `${clearCount} of ${formatCount(count, "launch time")} have no failed check`,
  progress: (doneCount: number, count: number): string =>
    `Checking ${doneCount} of ${count} launch times`,
  use: (time: string): string => `Launch ${time}`,
  used: (time: string): string => `Launch moved to ${time}`,
  needsForecast: {
    title: "The launch window needs a forecast",
    body: "The launch window compares forecast hours. Typed winds don’t change with time, so it can’t use them.",
    action: "Use the forecast",
  },
  noForecast: {
    title: "No forecast for this launch",
    body: "The forecast doesn’t cover this place and time. Choose another launch time.",
  },
  offline: {
    title: "No connection",
    body: "The launch window needs a forecast, and this phone has none stored for this launch. Connect to Wi-Fi or mobile data, and it loads by itself.",
  },
  unreachable: {
    title: "Can’t get the forecast",
    body: "The launch window needs a forecast, and the server isn’t answering. Check your connection and try again.",
  },
  tooShort: {
    title: "The forecast is too short for this flight",
    body: "No launch time leaves enough forecast to reach the landing. Plan a shorter flight.",
    action: "Change the flight time",
  },
};

export const reachText = {
  title: "Reachable area",
  description: "See everywhere the winds can take you between the heights that you choose.",
  heading: (duration: string): string => `Within ${duration}`,
  hint: "Tap a place to get the altitudes that lead there.",
  farthest: "Farthest",
  directions: "Drift toward",
  anyDirection: "Any",
  levelLanding: (altitude: string): string => `Landing after the whole flight at ${altitude} AGL`,
  legend: "Labels: where a whole flight at that height AGL lands.",
  action: "Fly to a target",
};

export const targetText = {
  title: "Fly to a target",
  description: "Tap a field and get the altitudes that lead there, or the area to launch from.",
  mode: "What to find",
  modes: { steps: "Altitudes", launch: "Launch area" },
  marker: "Target",
  type: "Type coordinates",
  typeSubmit: "Set the target",
  steps: {
    emptyTitle: "Tap where you want to land",
    emptyBody: "The shaded area is what the winds can reach from your launch point.",
    reached: "Within reach",
    miss: (distance: string): string => `Lands ${distance} from the target if the wind holds`,
    hit: "Lands on the target if the wind holds",
    unreachable: "Out of reach",
    closest: (distance: string): string => `The closest landing is ${distance} from the target`,
    goTo: (altitude: string): string => `Go to ${altitude}`,
    atLaunch: "at launch",
    after: (time: string): string => `after ${time}`,
    descend: "Start down",
    land: "Land",
    use: "Fly these altitudes",
    findLaunch: "Find where to launch",
    used: "Your plan now flies to the target",
  },
  launch: {
    emptyTitle: "Tap your landing field",
    emptyBody: "You get the area to launch from, and your saved sites inside it.",
    heading: "Launch inside the shaded area",
    summary: (duration: string, time: string): string =>
      `For a flight of up to ${duration}, launching ${time}`,
    siteDistance: (distance: string): string => `${distance} from the field`,
    noSites: "None of your saved sites is inside it.",
    hint: "Touch and hold the map to launch from another point.",
  },
};
