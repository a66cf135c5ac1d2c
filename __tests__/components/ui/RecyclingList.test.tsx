import { FlashList } from "@shopify/flash-list";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { RecyclingList } from "@/components/ui/RecyclingList";

const MAX_BATCH_COUNT = 40;

function createList(rowCount) {
  const data = Array.from({ length: rowCount }, (_, index) => `Row ${index}`);
  return <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

const getRowCount = () => screen.UNSAFE_getByType(FlashList).props.data.length;

async function runBatches() {
  for (let index = 0; index < MAX_BATCH_COUNT; index += 1) {
    await act(() => jest.runOnlyPendingTimersAsync());
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a long list starts with one batch of rows", () => {
  render(createList(500));
  expect(getRowCount()).toBe(1);
});

test.each([0, 7, 30, 500])("a list of %i rows ends with all of them", async (rowCount) => {
  render(createList(rowCount));
  await runBatches();
  expect(getRowCount()).toBe(rowCount);
});

test("an added row appears without waiting for a batch", async () => {
  render(createList(7));
  await runBatches();
  screen.rerender(createList(8));
  expect(getRowCount()).toBe(8);
});
