import { getBounds } from "@/domain/geo/bounds";
import { selectVisibleOverview } from "@/domain/maps/overview/visibleOverview";

const VIEWPORT = { bounds: { west: 10, south: 50, east: 12, north: 52 }, zoom: 8 };
const DETAIL_BOUNDS = { west: 10.5, south: 50.5, east: 11.5, north: 51.5 };

function createShape(kind, ...vertices) {
  const path = vertices.map(([lon, lat]) => ({ lat, lon }));
  return { bounds: getBounds(path), key: kind, kind, paths: [path] };
}

function createTown(name, lon, lat, minZoom = 5) {
  return { kind: "town", lat, lon, minZoom, name };
}

function select({ detailBounds = [], places = [], shapes = [], viewport = VIEWPORT }) {
  return selectVisibleOverview({ places, shapes }, viewport, detailBounds);
}

test("a road stops at the edges of a detailed region", () => {
  const road = createShape("road", [10, 51], [12, 51]);
  const { shapes } = select({ detailBounds: [DETAIL_BOUNDS], shapes: [road] });
  expect(shapes.map(({ paths }) => paths[0].map(({ lon }) => lon))).toEqual([
    [10, 10.5],
    [11.5, 12],
  ]);
});

test("the sea surrounds a detailed region without covering it", () => {
  const sea = createShape("water", [10, 50], [12, 50], [12, 52], [10, 52]);
  const { shapes } = select({ detailBounds: [DETAIL_BOUNDS], shapes: [sea] });
  expect(shapes.map(({ bounds }) => bounds)).toEqual([
    { west: 10, south: 50, east: 10.5, north: 52 },
    { west: 11.5, south: 50, east: 12, north: 52 },
    { west: 10.5, south: 50, east: 11.5, north: 50.5 },
    { west: 10.5, south: 51.5, east: 11.5, north: 52 },
  ]);
});

test("a town in a detailed region is left to the region's own label", () => {
  const places = [createTown("Inside", 11, 51)];
  expect(select({ detailBounds: [DETAIL_BOUNDS], places }).places).toEqual([]);
});

test("of two labels that collide, the higher-ranked one is drawn", () => {
  const places = [createTown("Suburb", 11, 51, 6), createTown("City", 11.05, 51, 3)];
  expect(select({ places }).places).toMatchObject([{ name: "City" }]);
});

test("a viewport without a town names the nearest one", () => {
  const places = [createTown("Far", 15, 51), createTown("Near", 9, 51)];
  expect(select({ places }).nearestTown.name).toBe("Near");
});

test("the grid continues across the antimeridian", () => {
  const viewport = { bounds: { west: 179.9, south: -17, east: -179.9, north: -16.8 }, zoom: 11 };
  const meridians = select({ viewport }).shapes.filter(({ key }) => key.startsWith("meridian"));
  expect(new Set(meridians.map(({ bounds }) => Math.sign(bounds.west)))).toEqual(new Set([1, -1]));
});
