import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createDraft, PLAN_PROFILE, PLAN_TIME } from "@/__tests__/support/plans";
import { createObservation } from "@/__tests__/support/winds";
import { PlanResultProvider } from "@/components/plan/PlanResultProvider";
import { PlanScreen } from "@/components/plan/PlanScreen";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { ServicesContext } from "@/hooks/useServices";
import { loadPersistedStores } from "@/store/persistence";
import { useBalloonStore } from "@/store/useBalloonStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";

const WAIT_OPTIONS = { timeout: 30_000 };

async function renderPlan({ hasSounding = true } = {}) {
  const services = createMemoryServices({ clock: { getTime: () => PLAN_TIME } });
  await loadPersistedStores(services.storage);
  useBalloonStore.getState().saveProfile(PLAN_PROFILE);
  usePlanDraftStore.setState({ draft: createDraft({ windSource: "manual" }) });
  if (hasSounding) {
    useWindObservationStore
      .getState()
      .addObservation(createObservation({ kind: "sounding", observedAt: PLAN_TIME }));
  }
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } },
  });
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PlanResultProvider>
          <PlanScreen />
        </PlanResultProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  await screen.findByText(hasSounding ? "Lands 10.8 km north" : "Type winds", {}, WAIT_OPTIONS);
}

function findHandle() {
  fireEvent(screen.getByTestId("altitude-chart"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });
  return screen.getByRole("slider", { name: "Altitude" });
}

function getPlannedAltitudeM() {
  return usePlanDraftStore.getState().draft.altitudeSteps[0].altitudeM;
}

test("the result follows the last of several quick edits", async () => {
  await renderPlan();

  act(() => usePlanDraftStore.getState().updateDraft({ durationMin: 600 }));
  act(() => usePlanDraftStore.getState().updateDraft({ durationMin: 30 }));

  expect(await screen.findByText("Lands 5.4 km north", {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

test("load and fuel are checked without any wind", async () => {
  await renderPlan({ hasSounding: false });

  expect(screen.getByRole("button", { name: /^OK: Load 520 of 825 kg/ })).toBeOnTheScreen();
});

test("a screen reader raises the altitude by one increment", async () => {
  await renderPlan();
  const handle = findHandle();

  await act(async () =>
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "increment" } })
  );

  expect(getPlannedAltitudeM()).toBe(510);
});
