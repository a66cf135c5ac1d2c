import { renderHook } from "@testing-library/react-native";
import { getBoundsSizeM } from "@/domain/maps/viewport";
import { useSurroundings } from "@/hooks/useStartBounds";
import { useMapDataStore } from "@/store/useMapDataStore";
import { REGION_BOUNDS } from "../support/mapServer";

const POSITION = { lat: 53.5, lon: 13.2 };

test.each([
  ["in a detailed region", [{ bounds: REGION_BOUNDS }], 4000],
  ["outside every region", [], 20_000],
  ["when the server has never answered", null, 20_000],
])("the map shows the height that suits a position %s", (_, regions, expectedHeightM) => {
  useMapDataStore.setState({ hasRequestedRegions: true, regions });
  const { result } = renderHook(() => useSurroundings(POSITION));
  expect(getBoundsSizeM(result.current).height).toBeCloseTo(expectedHeightM);
});
