import { createDraft } from "@/__tests__/support/plans";
import { createMemoryStorage } from "@/dev/createMemoryServices";
import { loadPersistedStores } from "@/store/persistence";
import { applyDefaultHeights } from "@/store/planDefaults";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { usePlanToolsStore } from "@/store/usePlanToolsStore";

const METERS_PER_FOOT = 0.3048;

beforeEach(() => loadPersistedStores(createMemoryStorage(new Map())));

it("starts a plan in feet at 1,000 ft", () => {
  applyDefaultHeights("ft");

  const [step] = usePlanDraftStore.getState().draft.altitudeSteps;
  expect(step.altitudeM).toBeCloseTo(1000 * METERS_PER_FOOT);
});

it("compares profiles in feet at 500 and 3,000 ft", () => {
  applyDefaultHeights("ft");

  const { alternatives } = usePlanToolsStore.getState();
  expect(alternatives.map(([step]) => Math.round(step.heightM / METERS_PER_FOOT))).toEqual([
    500, 3000,
  ]);
});

it("keeps a draft that has a launch point", () => {
  usePlanDraftStore.setState({ draft: createDraft() });

  applyDefaultHeights("ft");

  expect(usePlanDraftStore.getState().draft).toEqual(createDraft());
});
