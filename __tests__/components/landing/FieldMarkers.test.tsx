import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { FieldMarkers } from "@/components/landing/FieldMarkers";
import { getDestination } from "@/domain/geo/geodesy";
import { MapScaleContext } from "@/hooks/useMapScale";
import { ServicesContext } from "@/hooks/useServices";

jest.mock("@/i18n/fields", () => ({ describeField: () => "Meadow" }));
jest.useFakeTimers();

const ORIGIN = { lat: 53.5, lon: 13.2 };
const services = { map: { Marker: View, Polygon: View } };

function createRankedField(rank, eastM) {
  const field = { ...getDestination(ORIGIN, 90, eastM), id: `field-${rank}` };
  return { field, level: "good", outline: [], rank };
}

function listDrawnRanks({ metersPerPoint = 10, ...props }) {
  const fields = [createRankedField(1, 0), createRankedField(2, 250), createRankedField(3, 900)];
  render(
    <ServicesContext value={services}>
      <MapScaleContext value={metersPerPoint}>
        <FieldMarkers fields={fields} reservedPositions={[]} {...props} />
      </MapScaleContext>
    </ServicesContext>
  );
  return [1, 2, 3].filter((rank) => screen.queryByText(String(rank)));
}

test("a disc that would overlap a better field's is left out", () => {
  expect(listDrawnRanks({})).toEqual([1, 3]);
});

test("zooming in shows every disc", () => {
  expect(listDrawnRanks({ metersPerPoint: 5 })).toEqual([1, 2, 3]);
});

test("the selected field's disc displaces a better one", () => {
  expect(listDrawnRanks({ selectedId: "field-2" })).toEqual([2, 3]);
});

test("no disc covers a reserved position", () => {
  expect(listDrawnRanks({ reservedPositions: [ORIGIN] })).toEqual([3]);
});

test("the selected field keeps its disc beside a reserved position", () => {
  expect(listDrawnRanks({ reservedPositions: [ORIGIN], selectedId: "field-1" })).toEqual([1, 3]);
});
