import sample from "@/__tests__/fixtures/formats/v1/planTools.json";
import { createMemoryStorage } from "@/dev/createMemoryServices";
import { loadPersistedStores } from "@/store/persistence";
import { setMaxHeight, setMinHeight, usePlanToolsStore } from "@/store/usePlanToolsStore";

beforeEach(() =>
  loadPersistedStores(createMemoryStorage(new Map([["store/planTools", JSON.stringify(sample)]])))
);

it("opens version 1 whole", () => {
  expect(usePlanToolsStore.getState()).toEqual(sample.state);
});

it("raises the upper limit with the lower one", () => {
  setMinHeight(sample.state.limits, 2000);
  expect(usePlanToolsStore.getState().limits).toEqual({ maxHeightM: 2000, minHeightM: 2000 });
});

it("lowers the lower limit with the upper one", () => {
  setMaxHeight(sample.state.limits, 100);
  expect(usePlanToolsStore.getState().limits).toEqual({ maxHeightM: 100, minHeightM: 100 });
});
