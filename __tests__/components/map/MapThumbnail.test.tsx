import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Image, View } from "react-native";
import { Circle, Polygon } from "react-native-svg";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { createMemoryServices } from "@/dev/createMemoryServices";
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
  render(
    <ServicesContext value={createMemoryServices()}>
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
  expect(getEndXs()).toHaveLength(2);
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
