import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { createGasProfile } from "@/__tests__/support/flightTracks";
import { createDraft, PLAN_PROFILE, PLAN_TIME } from "@/__tests__/support/plans";
import { createObservation } from "@/__tests__/support/winds";
import { PlanResultProvider } from "@/components/plan/PlanResultProvider";
import { PlanScreen } from "@/components/plan/PlanScreen";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { usePlanResult } from "@/hooks/usePlanResult";
import { ServicesContext } from "@/hooks/useServices";
import { loadPersistedStores } from "@/store/persistence";
import { useBalloonStore } from "@/store/useBalloonStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";

const WAIT_OPTIONS = { timeout: 30_000 };

function SettledMarker() {
  const { isGroundLoading, isUpdating } = usePlanResult();
  return isGroundLoading || isUpdating ? null : <View testID="plan-settled" />;
}

function waitUntilSettled() {
  return screen.findByTestId("plan-settled", {}, WAIT_OPTIONS);
}

async function renderPlan({ draft = {}, hasSounding = true, profile = PLAN_PROFILE } = {}) {
  const services = createMemoryServices({ clock: { getTime: () => PLAN_TIME } });
  await loadPersistedStores(services.storage);
  useBalloonStore.getState().saveProfile(profile);
  usePlanDraftStore.setState({ draft: createDraft({ ...draft, windSource: "manual" }) });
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
          <SafeAreaInsetsContext value={{ bottom: 0, left: 0, right: 0, top: 0 }}>
            <PlanScreen />
          </SafeAreaInsetsContext>
          <SettledMarker />
        </PlanResultProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  await screen.findByText(hasSounding ? "Lands 10.8 km north" : "Type winds", {}, WAIT_OPTIONS);
  await waitUntilSettled();
  return services;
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

  await waitUntilSettled();
  expect(screen.getByText("Lands 5.4 km north")).toBeOnTheScreen();
});

test("load and fuel are checked without any wind", async () => {
  await renderPlan({ hasSounding: false });

  expect(screen.getByRole("button", { name: /^OK: Load 520 of 825 kg/ })).toBeOnTheScreen();
});

test("a plan without premium says that its later steps are left out", async () => {
  const altitudeSteps = [0, 30].map((fromMin) => ({ altitudeM: 500, fromMin }));

  await renderPlan({ draft: { altitudeSteps } });

  expect(screen.getByText(/^Only the first of 2 altitudes is flown/)).toBeOnTheScreen();
});

test("a plan without premium says that its gas balloon is left out", async () => {
  await renderPlan({ profile: { ...createGasProfile(600), name: "Night Owl" } });

  expect(screen.getByText(/^Night Owl is a gas balloon/)).toBeOnTheScreen();
});

test("a briefing waits for the ground under a changed track", async () => {
  const { files, sharing } = await renderPlan();
  const sharePdf = jest.spyOn(sharing, "sharePdf");
  let finishTileRead;
  const tileRead = new Promise((resolve) => {
    finishTileRead = resolve;
  });
  jest.spyOn(files, "readBytes").mockReturnValue(tileRead);
  act(() => usePlanDraftStore.getState().updateDraft({ durationMin: 120 }));
  await screen.findByText("Lands 21.6 km north", {}, WAIT_OPTIONS);

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Share briefing" })));
  expect(sharePdf).not.toHaveBeenCalled();

  await act(async () => finishTileRead(null));
  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1), WAIT_OPTIONS);
});

test("a screen reader raises the altitude by one increment", async () => {
  await renderPlan();
  const handle = findHandle();

  await act(async () =>
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "increment" } })
  );

  await waitUntilSettled();
  expect(getPlannedAltitudeM()).toBe(510);
});
