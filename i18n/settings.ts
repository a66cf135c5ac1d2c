export const settingsText = {
  modeTitle: "I use Driftline as",
  modes: {
    hotAir: { title: "Hot air pilot", body: "Plan, fly and watch your fuel" },
    gas: { title: "Gas pilot", body: "Ballast, gas and flights of up to 3 days" },
    driver: { title: "Driver", body: "Follow your pilot to the landing field" },
  },
  units: "Units",
  unitSystems: { metric: "Metric", imperial: "Imperial" },
  altitudeUnit: "Altitude",
  speedUnit: "Wind and ground speed",
  theme: "Appearance",
  themes: { system: "System", light: "Light", dark: "Dark" },
  maps: "Maps",
  offlineAreas: { title: "Offline maps", body: "Download an area before you fly" },
  overlays: { title: "Overlays", body: "Prohibited zones and KML files" },
  placesHint: "Where you’re welcome, and what to avoid",
  more: "Privacy and credits",
  telemetry: {
    title: "Help improve Driftline",
    body: "Send counts of screens opened and errors. No name, account or position is included.",
  },
  premium: {
    title: "Driftline Premium",
    free: "Landing areas, planning tools and groups",
    active: (date: string): string => `Active until ${date}`,
    lapsed: (date: string): string => `Ended on ${date}. Your saved data is kept.`,
  },
};

export const onboardingText = {
  step: (number: number, count: number): string => `Step ${number} of ${count}`,
  next: "Continue",
  mode: {
    title: "Know where you’ll land",
    body: "See your landing area and what’s on the ground there, even without signal.",
  },
  units: {
    title: "Your units",
    body: "Mix them the way you fly. You can change them later in Settings.",
  },
  location: {
    title: "Your position",
    body: "Driftline uses it to show you on the map and to record flights, also while the screen is locked. Others see it only when you share it.",
    allow: "Allow location",
    skip: "Not now",
  },
};

export const aboutText = {
  title: "About Driftline",
  hint: "Version and data credits",
  version: (version: string): string => `Version ${version}`,
  responsibility: {
    title: "An aid, not an authority",
    body: "Predictions can be wrong and maps incomplete. Driftline doesn’t know airspace, NOTAMs or the weather briefing. The pilot in command and the flight manual decide.",
  },
  creditsTitle: "Data credits",
  credits: [
    { subject: "Detailed maps and ground data", source: "© OpenStreetMap contributors, ODbL" },
    { subject: "World map", source: "Natural Earth, public domain" },
    { subject: "Town names", source: "GeoNames, CC BY 4.0" },
    { subject: "Detailed elevation", source: "The grid that your server names, such as NASA SRTM" },
    {
      subject: "World elevation",
      source:
        "Mapzen terrain data by way of pvlib: USGS, NOAA, ArcticDEM, Copernicus EU-DEM, © Geoscience Australia, © offene Daten Österreichs, Open Government Licence Canada, INEGI, © Land Information New Zealand, © Kartverket, © Environment Agency",
    },
    { subject: "Airports", source: "OurAirports, ODbL" },
    {
      subject: "Forecasts",
      source: "The model named with each forecast, such as NOAA GFS or Copernicus ERA5",
    },
    {
      subject: "Geoid and magnetic variation",
      source: "EGM96 (NGA, NASA) and the World Magnetic Model (NOAA, BGS)",
    },
    {
      subject: "Type and icons",
      source: "Inter (SIL Open Font License) and Material Design Icons (Apache 2.0)",
    },
  ],
};
