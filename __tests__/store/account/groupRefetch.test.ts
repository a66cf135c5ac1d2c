import { scheduleGroupRefetch } from "@/store/account/groupRefetch";
import { queryClient } from "@/store/queryClient";

const TRACKS_KEY = ["account", "tracks", "fiesta"];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test.each([
  ["flights", "fiesta", true],
  ["members", "fiesta", false],
  ["flights", "club", false],
])(
  "a change to the %s of %s makes the fiesta's tracks stale: %s",
  async (change, groupId, expected) => {
    queryClient.setQueryData(TRACKS_KEY, []);
    scheduleGroupRefetch({ change, groupId });
    await jest.advanceTimersByTimeAsync(1000);
    expect(queryClient.getQueryState(TRACKS_KEY).isInvalidated).toBe(expected);
  }
);
