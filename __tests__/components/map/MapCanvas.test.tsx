import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { MapCanvas } from "@/components/map/MapCanvas";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { ServicesContext } from "@/hooks/useServices";
import { incrementRevision } from "@/store/useMapDataStore";

jest.mock("@/hooks/useMapTiles", () => ({
  useMapTiles: () => ({ isLoading: false, status: "stored" }),
}));

jest.mock("@/hooks/useVectorOverview", () => ({ useVectorOverview: () => null }));

const EUROPE = { west: -10, south: 36, east: 30, north: 60 };
const ALBUQUERQUE = { west: -106.7, south: 35.1, east: -106.5, north: 35.3 };
const HOME = { west: 13.1, south: 53.5, east: 13.2, north: 53.55 };
const animateToRegion = jest.fn();

function MapView({ ref, ...props }) {
  ref.current = { animateToRegion };
  return <View {...props} />;
}

const map = { MapView, UrlTile: (props) => <View {...props} testID="tiles" /> };
const getTileProps = () => screen.getAllByTestId("tiles").map(({ props }) => props);

function renderMap(props = {}, services = createMemoryServices({ map })) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  render(<MapCanvas focusBounds={HOME} {...props} />, { wrapper });
}

function renderReadyMap() {
  renderMap();
  fireEvent(screen.getByTestId("map"), "mapReady");
  animateToRegion.mockClear();
}

test("a build without a map key explains the missing map", async () => {
  renderMap({}, createMemoryServices({ map: null }));
  expect(await screen.findByText(/built without a Google Maps key/)).toBeOnTheScreen();
});

test("our tiles replace the vendor's map on both platforms", () => {
  renderMap();
  expect(screen.getByTestId("map").props.mapType).toBe("none");
  expect(getTileProps().map((props) => props.shouldReplaceMapContent)).toEqual([
    true,
    false,
    false,
  ]);
});

test("every tile layer reads the disk and lies below the shapes", () => {
  renderMap({ focusBounds: EUROPE });
  expect(getTileProps()).toMatchObject([
    { offlineMode: true, tileCachePath: "/documents/maps/bundle/world/light", zIndex: -3 },
    { offlineMode: true, tileCachePath: "/documents/maps/bundle/albuquerque/light", zIndex: -2 },
    { offlineMode: true, tileCachePath: "/documents/maps/detail/light", zIndex: -1 },
  ]);
});

test("close up, plain land replaces the world tiles", () => {
  renderMap();
  expect(getTileProps()[0].tileCachePath).toBe("/documents/maps/land/light");
});

test.each([
  ["over Albuquerque", ALBUQUERQUE, 1],
  ["over Taos", { west: -105.7, south: 36.3, east: -105.5, north: 36.5 }, 0],
])("%s the Albuquerque layer has the opacity that its bounds allow", (_, focusBounds, opacity) => {
  renderMap({ focusBounds });
  expect(getTileProps()[1].opacity).toBe(opacity);
});

test("the zoom limit is given in the platform's own levels", () => {
  renderMap();
  expect(screen.getByTestId("map").props.maxZoomLevel).toBe({ android: 13, ios: 12 }[Platform.OS]);
});

test("a change to plain land reloads the layers above it, which keeps their order on iOS", () => {
  renderMap({ focusBounds: EUROPE });
  const previousTemplates = getTileProps().map(({ urlTemplate }) => urlTemplate);
  const region = { latitude: 53, latitudeDelta: 0.1, longitude: 13, longitudeDelta: 0.1 };
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", region);
  expect(
    getTileProps().map(({ urlTemplate }, index) => urlTemplate !== previousTemplates[index])
  ).toEqual([true, true, true]);
});

test.each([
  ["detailRevision", [false, false, true]],
  ["bundleRevision", [true, true, true]],
])("a new %s reloads its layer and all layers above", (revisionName, expected) => {
  renderMap();
  const previousProps = getTileProps();
  act(() => incrementRevision(revisionName));
  expect(
    getTileProps().map(({ urlTemplate }, index) => urlTemplate !== previousProps[index].urlTemplate)
  ).toEqual(expected);
});

test("the camera keeps the focus in view when a sheet grows", () => {
  renderReadyMap();
  screen.rerender(<MapCanvas bottomInset={1100} focusBounds={HOME} />);
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test("the focus is applied again when the native map has been restored", () => {
  renderReadyMap();
  fireEvent(screen.getByTestId("map"), "mapReady");
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test("after the user pans, a growing sheet leaves the camera alone", () => {
  renderReadyMap();
  fireEvent(screen.getByTestId("map"), "panDrag");
  screen.rerender(<MapCanvas bottomInset={1100} focusBounds={HOME} />);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("after the user pans, a new focus moves the camera", () => {
  renderReadyMap();
  fireEvent(screen.getByTestId("map"), "panDrag");
  screen.rerender(<MapCanvas focusBounds={{ ...HOME, east: 13.3 }} />);
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});
