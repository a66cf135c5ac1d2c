import { SaxesParser, type SaxesTagPlain } from "saxes";
import type { LatLon } from "@/domain/geo/position";
import type { EpochMillis } from "@/domain/time/epoch";
import { type GpxField, GpxFileError, MAX_GPX_POINT_COUNT } from "./gpxFileError";
import { parseGpxValue } from "./gpxValues";
import { readPlainPoints } from "./plainPoints";

const MAX_DEPTH = 32;
const MAX_QUOTED_LENGTH = 40;
const POINT_END_TAG = "</trkpt>";
const LINE_CONTENT = /[^\r\n]+/g;

/** A null field is absent from the file. */
export interface GpxPoint extends LatLon {
  altM: number | null;
  t: EpochMillis | null;
}

export interface GpxTrack {
  description: string;
  name: string;
  points: GpxPoint[];
}

export interface GpxDocument {
  name: string;
  tracks: GpxTrack[];
  /** Unparsed, because only the waypoints that an export writes are used. */
  waypoints: { time: string; type: string }[];
}

/** Reads GPX 1.0 or 1.1 in chunks. A DOM of a three-day track would take seconds in one block. */
export class GpxReader {
  private readonly document: GpxDocument = { name: "", tracks: [], waypoints: [] };
  private readonly parser = new SaxesParser();
  /** The path of each open element, such as "/gpx/trk", without namespace prefixes. */
  private readonly paths: string[] = [];
  private hasRoot = false;
  private point: GpxPoint = { altM: null, lat: 0, lon: 0, t: null };
  private pointCount = 0;
  private text = "";
  private track: GpxTrack = { description: "", name: "", points: [] };
  private waypoint = { time: "", type: "" };

  constructor() {
    const appendText = (text: string): void => {
      this.text += text;
    };
    this.parser.on("opentag", (tag) => this.openElement(tag));
    this.parser.on("text", appendText);
    this.parser.on("cdata", appendText);
    this.parser.on("closetag", () => this.closeElement());
    this.parser.on("error", (cause) => {
      throw new GpxFileError(
        this.hasRoot ? { code: "malformedXml", lineNumber: this.parser.line } : { code: "notGpx" },
        { cause }
      );
    });
  }

  write(chunk: string): void {
    let offset = 0;
    for (
      let tagOffset = chunk.indexOf(POINT_END_TAG);
      tagOffset >= 0;
      tagOffset = chunk.indexOf(POINT_END_TAG, offset)
    ) {
      const endOffset = tagOffset + POINT_END_TAG.length;
      // The tag's last character closes no element when the tag lies in a comment or in CDATA.
      this.parser.write(chunk.slice(offset, endOffset - 1));
      const depth = this.paths.length;
      this.parser.write(">");
      const isBetweenPoints = this.paths.length < depth && this.paths.at(-1) === "/gpx/trk/trkseg";
      offset = isBetweenPoints ? this.addPlainPoints(chunk, endOffset) : endOffset;
    }
    this.parser.write(chunk.slice(offset));
  }

  close(): GpxDocument {
    this.parser.close();
    return this.document;
  }

  /** Returns the offset at which the parser continues. It gets only the line breaks, to count them. */
  private addPlainPoints(chunk: string, offset: number): number {
    const { endOffset, points } = readPlainPoints(chunk, offset);
    this.addPoints(points);
    this.parser.write(chunk.slice(offset, endOffset).replace(LINE_CONTENT, " "));
    return endOffset;
  }

  private addPoints(points: GpxPoint[]): void {
    this.pointCount += points.length;
    if (this.pointCount > MAX_GPX_POINT_COUNT) {
      throw new GpxFileError({ code: "tooManyPoints" });
    }
    this.track.points.push(...points);
  }

  private readValue(field: GpxField, text: string): number {
    const value = parseGpxValue(field, text.trim());
    if (value === null) {
      throw new GpxFileError({
        code: "invalidValue",
        field,
        lineNumber: this.parser.line,
        value: text.slice(0, MAX_QUOTED_LENGTH),
      });
    }
    return value;
  }

  private openPoint({ lat = "", lon = "" }: SaxesTagPlain["attributes"]): void {
    this.point = {
      altM: null,
      lat: this.readValue("lat", lat),
      lon: this.readValue("lon", lon),
      t: null,
    };
    this.addPoints([this.point]);
  }

  private openElement({ attributes, name }: SaxesTagPlain): void {
    const path = `${this.paths.at(-1) ?? ""}/${name.slice(name.indexOf(":") + 1)}`;
    this.hasRoot ||= path === "/gpx";
    if (!this.hasRoot || this.paths.length >= MAX_DEPTH) {
      throw new GpxFileError({ code: "notGpx" });
    }
    this.paths.push(path);
    this.text = "";
    if (path === "/gpx/trk/trkseg/trkpt") {
      this.openPoint(attributes);
    } else if (path === "/gpx/trk") {
      this.track = { description: "", name: "", points: [] };
      this.document.tracks.push(this.track);
    } else if (path === "/gpx/wpt") {
      this.waypoint = { time: "", type: "" };
      this.document.waypoints.push(this.waypoint);
    }
  }

  private closeElement(): void {
    const text = this.text.trim();
    switch (this.paths.pop()) {
      case "/gpx/trk/trkseg/trkpt/ele":
        this.point.altM = text === "" ? null : this.readValue("ele", text);
        break;
      case "/gpx/trk/trkseg/trkpt/time":
        this.point.t = text === "" ? null : this.readValue("time", text);
        break;
      case "/gpx/trk/name":
        this.track.name = text;
        break;
      case "/gpx/trk/desc":
        this.track.description = text;
        break;
      case "/gpx/name":
      case "/gpx/metadata/name":
        this.document.name = text;
        break;
      case "/gpx/wpt/time":
        this.waypoint.time = text;
        break;
      case "/gpx/wpt/type":
        this.waypoint.type = text;
        break;
      default:
        break;
    }
  }
}
