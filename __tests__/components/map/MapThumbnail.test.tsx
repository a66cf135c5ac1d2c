import { readFile } from "node:fs/promises";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Image, View } from "react-native";
import { Circle, Polygon, Polyline, Text } from "react-native-svg";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { ServicesContext } from "@/hooks/useServices";
import { loadThumbnailImages } from "@/services/maps/thumbnailTiles";

jest.mock("@/services/maps/thumbnailTiles", () => ({
  loadThumbnailImages: jest.fn(),
  MAX_THUMBNAIL_ZOOM: 14,
}));

const SIZE = { height: 100, width: 100 };
const START = { lat: 53.5, lon: 13.1 };
const END = { lat: 53.5, lon: 13.2 };
const IMAGE = { key: "tile", tile: { x: 549, y: 331, z: 10 }, uri: "data:image/png;base64," };

async function renderThumbnail(props) {
  const files = createMemoryFiles({ readAsset: () => readFile("assets/map/vectors.zip") });
  render(
    <ServicesContext value={createMemoryServices({ files })}>
      <MapThumbnail kind="flown" style={SIZE} track={[START, END]} {...props} />
    </ServicesContext>
  );
  const [frame] = screen.UNSAFE_getAllByType(View);
  await act(async () => fireEvent(frame, "layout", { nativeEvent: { layout: SIZE } }));
}

const getEndXs = () =>
  screen.UNSAFE_queryAllByType(Circle).map(({ props }) => Math.round(props.cx));

beforeEach(() => loadThumbnailImages.mockResolvedValue([IMAGE]));

test("an eastbound track fills the picture from left to right", async () => {
  await renderThumbnail();
  expect(getEndXs()).toEqual([16, 84]);
});

test("the map's tiles are drawn", async () => {
  await renderThumbnail();
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: IMAGE.uri });
});

test("the track is drawn when the tiles cannot be read", async () => {
  loadThumbnailImages.mockRejectedValue(new Error("The tile cannot be read."));
  await renderThumbnail();
  expect(screen.UNSAFE_queryAllByType(Polyline)).toHaveLength(2);
});

test("without tiles, the overview's towns are drawn", async () => {
  loadThumbnailImages.mockResolvedValue([]);
  await renderThumbnail({
    track: [
      { lat: 47.6, lon: 9.1 },
      { lat: 47.7, lon: 9.3 },
    ],
  });
  const getNames = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
  await waitFor(() => expect(getNames()).toContain("Konstanz"), { timeout: 30_000 });
});

test("the landing ellipse lies within the picture", async () => {
  await renderThumbnail({ ellipse: { ...END, bearingDeg: 0, semiMajorM: 9000, semiMinorM: 5000 } });
  const coordinates = screen.UNSAFE_getByType(Polygon).props.points.split(/[ ,]/).map(Number);
  expect(coordinates.filter((value) => !(value >= 0 && value <= 100))).toEqual([]);
});

test("an empty track draws nothing", async () => {
  await renderThumbnail({ track: [] });
  expect(getEndXs()).toEqual([]);
});
