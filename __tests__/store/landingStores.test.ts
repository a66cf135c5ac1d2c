import sample from "@/__tests__/fixtures/formats/v1/landingStores.json";
import { createMemoryStorage } from "@/dev/createMemoryServices";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { loadPersistedStores } from "@/store/persistence";
import { clearExpiredIntendedField, useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { usePilotPlaceStore } from "@/store/usePilotPlaceStore";

beforeEach(() => {
  const entries = Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]);
  return loadPersistedStores(createMemoryStorage(new Map(entries)));
});

test("a version 1 intended field opens whole", () => {
  expect(useIntendedFieldStore.getState().field).toEqual(sample["store/intendedField"].state.field);
});

test.each([
  [23, true],
  [25, false],
])("an intended field chosen %i h ago is kept: %s", (ageHours, isKept) => {
  const { chosenAt } = useIntendedFieldStore.getState().field;
  clearExpiredIntendedField(chosenAt + ageHours * MILLIS_PER_HOUR);
  expect(useIntendedFieldStore.getState().field !== null).toBe(isKept);
});

test("version 1 places open whole", () => {
  expect(usePilotPlaceStore.getState().places).toEqual(sample["store/pilotPlaces"].state.places);
});

test("saving an edited place replaces it", () => {
  const { places, savePlace } = usePilotPlaceStore.getState();
  savePlace({ ...places[0], kind: "welcome" });
  expect(usePilotPlaceStore.getState().places.map(({ kind }) => kind)).toEqual(["welcome"]);
});
