import type { EpochMillis } from "@/domain/time/epoch";
import type { AltitudeUnit } from "@/domain/units/units";
import type { WindConventions } from "@/domain/wind/conventions";

export interface TextLine {
  /** Counted from 1. */
  lineNumber: number;
  text: string;
}

/** The conventions that a text states itself. */
export interface StatedConventions extends Partial<Omit<WindConventions, "altitudeUnit">> {
  altitudeUnit?: AltitudeUnit | "km";
}

/** One wind as it was written, without its units. */
export interface SoundingRow {
  lineNumber: number;
  height: string;
  direction: string;
  speed: string;
  stated: StatedConventions;
  /** The station of a bulletin row. */
  station?: string;
}

/** A text that was split into rows, before any number is interpreted. */
export interface SoundingTable {
  format: "table" | "wyoming" | "bulletin";
  rows: SoundingRow[];
  /** Null when the text gives no time. */
  validAt: EpochMillis | null;
}

/** A reader yields after this many lines, so that a long text does not block the thread. */
export const LINES_PER_SLICE = 50;
