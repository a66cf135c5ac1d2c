import { normalizeLongitude, RADIANS_PER_DEGREE } from "@/domain/geo/angles";
import { getBoundsCenter, getLongitudeSpanDeg } from "@/domain/geo/bounds";
import { METERS_PER_DEGREE } from "@/domain/geo/geodesy";
import type { Bounds, LatLon } from "@/domain/geo/position";
import { projectPosition, unprojectPoint } from "@/domain/geo/tiles";

/** The width of a tile on screen at its own zoom. */
export const TILE_SIZE_POINTS = 256;

/** In screen points. */
export interface Size {
  height: number;
  width: number;
}

/** In screen points. */
export interface Padding {
  bottom: number;
  left: number;
  right: number;
  top: number;
}

/** What a north-up map shows. `zoom` is fractional. */
export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** Keeps a usable box when the padding exceeds a small screen. */
const MIN_CONTENT_POINTS = 48;

export function getWorldSizePoints(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function createViewport(bounds: Bounds, widthPoints: number): Viewport {
  const worldSizePoints = (widthPoints * 360) / getLongitudeSpanDeg(bounds);
  return { bounds, zoom: Math.log2(worldSizePoints / TILE_SIZE_POINTS) };
}

function projectBounds(bounds: Bounds) {
  const { x: left, y: top } = projectPosition({ lat: bounds.north, lon: bounds.west });
  const { y: bottom } = projectPosition({ lat: bounds.south, lon: bounds.west });
  return { bottom, left, right: left + getLongitudeSpanDeg(bounds) / 360, top };
}

function unprojectBounds({ bottom, left, right, top }: Padding): Bounds {
  const northWest = unprojectPoint({ x: left, y: top });
  const southEast = unprojectPoint({ x: right, y: bottom });
  const isWholeWorld = right - left >= 1;
  return {
    east: isWholeWorld ? 180 : normalizeLongitude(southEast.lon),
    north: northWest.lat,
    south: southEast.lat,
    west: isWholeWorld ? -180 : normalizeLongitude(northWest.lon),
  };
}

/** Returns the closest viewport, up to `maxZoom`, that centres `bounds` inside `padding`. */
export function fitViewport(
  bounds: Bounds,
  { maxZoom, padding, size }: { maxZoom: number; padding: Padding; size: Size }
): Viewport {
  const box = projectBounds(bounds);
  const contentWidth = Math.max(MIN_CONTENT_POINTS, size.width - padding.left - padding.right);
  const contentHeight = Math.max(MIN_CONTENT_POINTS, size.height - padding.top - padding.bottom);
  const scale = Math.min(
    contentWidth / (box.right - box.left),
    contentHeight / (box.bottom - box.top),
    getWorldSizePoints(maxZoom)
  );
  const left = (box.left + box.right) / 2 - (size.width + padding.left - padding.right) / 2 / scale;
  const top = (box.top + box.bottom) / 2 - (size.height + padding.top - padding.bottom) / 2 / scale;
  return {
    bounds: unprojectBounds({
      bottom: top + size.height / scale,
      left,
      right: left + size.width / scale,
      top,
    }),
    zoom: Math.log2(scale / TILE_SIZE_POINTS),
  };
}

/** Returns the bounds inside `padding`. A negative padding extends them. */
export function getPaddedBounds({ bounds, zoom }: Viewport, padding: Padding): Bounds {
  const box = projectBounds(bounds);
  const scale = getWorldSizePoints(zoom);
  return unprojectBounds({
    bottom: box.bottom - padding.bottom / scale,
    left: box.left + padding.left / scale,
    right: box.right - padding.right / scale,
    top: box.top + padding.top / scale,
  });
}

export function createPadding(points: number): Padding {
  return { bottom: points, left: points, right: points, top: points };
}

/** Returns the offset of `position` from the viewport's top left corner, in screen points. */
export function getScreenPoint(
  { bounds, zoom }: Viewport,
  position: LatLon
): { x: number; y: number } {
  const halfSpanDeg = getLongitudeSpanDeg(bounds) / 2;
  const offsetDeg = normalizeLongitude(position.lon - bounds.west - halfSpanDeg) + halfSpanDeg;
  const scale = getWorldSizePoints(zoom);
  return {
    x: (offsetDeg / 360) * scale,
    y: (projectPosition(position).y - projectBounds(bounds).top) * scale,
  };
}

/** Returns the ground distance of one screen point at the viewport's centre. */
export function getMetersPerPoint({ bounds, zoom }: Viewport): number {
  const parallelLengthM =
    360 * METERS_PER_DEGREE * Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldSizePoints(zoom);
}

/** Returns the size of `bounds` on the ground, with the width taken at its middle latitude. */
export function getBoundsSizeM(bounds: Bounds): Size {
  const parallelScale = Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
  return {
    height: (bounds.north - bounds.south) * METERS_PER_DEGREE,
    width: getLongitudeSpanDeg(bounds) * METERS_PER_DEGREE * parallelScale,
  };
}
