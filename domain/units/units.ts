export type UnitSystem = "metric" | "imperial";

/** The size of each unit in its quantity's base unit: m, m/s, kg, m³ or m². */
const UNIT_SIZES = {
  ac: 4046.856_422_4,
  ft: 0.3048,
  "ft/min": 0.3048 / 60,
  "ft³": 0.3048 ** 3,
  ha: 10_000,
  kg: 1,
  km: 1000,
  "km/h": 1000 / 3600,
  kt: 1852 / 3600,
  lb: 0.453_592_37,
  m: 1,
  "m/s": 1,
  mi: 1609.344,
  mph: 1609.344 / 3600,
  "m³": 1,
} as const;

export type Unit = keyof typeof UNIT_SIZES;
export type AltitudeUnit = "m" | "ft";
export type SpeedUnit = "km/h" | "kt" | "mph" | "m/s";
export type TemperatureUnit = "°C" | "°F";

/** The unit in which the user reads and types each quantity. */
export interface DisplayUnits {
  altitude: AltitudeUnit;
  area: "ha" | "ac";
  distance: "km" | "mi";
  /** Short horizontal distances. */
  length: "m" | "ft";
  mass: "kg" | "lb";
  speed: SpeedUnit;
  temperature: TemperatureUnit;
  verticalSpeed: "m/s" | "ft/min";
  volume: "m³" | "ft³";
}

export interface UnitPreferences {
  /** Null follows `unitSystem`. */
  altitudeUnit: AltitudeUnit | null;
  /** Null follows `unitSystem`. */
  speedUnit: SpeedUnit | null;
  unitSystem: UnitSystem;
}

const SYSTEM_UNITS: Record<UnitSystem, Omit<DisplayUnits, "verticalSpeed">> = {
  imperial: {
    altitude: "ft",
    area: "ac",
    distance: "mi",
    length: "ft",
    mass: "lb",
    speed: "mph",
    temperature: "°F",
    volume: "ft³",
  },
  metric: {
    altitude: "m",
    area: "ha",
    distance: "km",
    length: "m",
    mass: "kg",
    speed: "km/h",
    temperature: "°C",
    volume: "m³",
  },
};

export function getDisplayUnits(preferences: UnitPreferences): DisplayUnits {
  const systemUnits = SYSTEM_UNITS[preferences.unitSystem];
  const altitude = preferences.altitudeUnit ?? systemUnits.altitude;
  return {
    ...systemUnits,
    altitude,
    speed: preferences.speedUnit ?? systemUnits.speed,
    verticalSpeed: altitude === "ft" ? "ft/min" : "m/s",
  };
}

export function convertToBaseUnit(value: number, unit: Unit): number {
  return value * UNIT_SIZES[unit];
}

export function convertFromBaseUnit(baseValue: number, unit: Unit): number {
  return baseValue / UNIT_SIZES[unit];
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return unit === "°F" ? (value - 32) / 1.8 : value;
}

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === "°F" ? celsius * 1.8 + 32 : celsius;
}
