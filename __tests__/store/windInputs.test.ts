import storedForecast from "@/__tests__/fixtures/formats/v1/winds/forecast.json";
import storedValues from "@/__tests__/fixtures/formats/v1/winds/storage.json";
import {
  createObservation,
  createWestWindForecast,
  createWindRequest,
  WIND_POSITION,
  WIND_TIME,
} from "@/__tests__/support/winds";
import { createMemoryServices, createMemoryStorage } from "@/dev/createMemoryServices";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";
import { flushPersistedStores, loadPersistedStores } from "@/store/persistence";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { applyLaunchElevation, useWindObservationStore } from "@/store/useWindObservationStore";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { fetchWindInputs, loadWindInputs, saveObservation } from "@/store/windInputs";

const request = createWindRequest();

function createPhone() {
  const values = new Map<string, string>();
  const state = { isDiskFull: false, now: WIND_TIME };
  const fetch = jest.fn(() => Promise.resolve(Response.json(createWestWindForecast())));
  const services = createMemoryServices({
    clock: { getTime: () => state.now },
    files: createMemoryFiles({ isDiskFull: () => state.isDiskFull }),
    network: { ...createMemoryServices().network, fetch },
    storage: createMemoryStorage(values),
  });
  async function restart() {
    await flushPersistedStores();
    services.storage = createMemoryStorage(values);
  }
  return { fetch, restart, services, state, values };
}

describe("the forecast cache", () => {
  it("serves a fetched forecast after a restart, with its age", async () => {
    const { restart, services, state } = createPhone();
    await fetchWindInputs(services, request);
    await restart();
    state.now += 4 * MILLIS_PER_HOUR;

    const { inputs, status } = await loadWindInputs(services, request);

    expect(inputs?.forecast).toEqual(createWestWindForecast());
    expect(status).toMatchObject({ source: "forecast", updatedAt: WIND_TIME, warning: "stale" });
  });

  it("makes no request while the forecast is current", async () => {
    const { fetch, services } = createPhone();

    await fetchWindInputs(services, request);
    await fetchWindInputs(services, request);

    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it("replaces the file of an outdated forecast", async () => {
    const { services, state } = createPhone();
    await fetchWindInputs(services, request);
    state.now += MILLIS_PER_HOUR;

    const { status } = await fetchWindInputs(services, request);

    expect(status.updatedAt).toBe(state.now);
    expect(await services.files.list("winds")).toHaveLength(1);
  });

  it("keeps the stored forecast when the server is unreachable", async () => {
    const { fetch, services, state } = createPhone();
    await fetchWindInputs(services, request);
    state.now += MILLIS_PER_HOUR;
    fetch.mockRejectedValue(new TypeError("Network request failed"));

    expect((await fetchWindInputs(services, request)).status.updatedAt).toBe(WIND_TIME);
  });

  it.each([200, 502])(
    "keeps the stored forecast when a web page answers with status %d",
    async (status) => {
      const { fetch, services, state } = createPhone();
      await fetchWindInputs(services, request);
      state.now += MILLIS_PER_HOUR;
      fetch.mockResolvedValue(new Response("<html>Sign in to the Wi-Fi</html>", { status }));

      expect((await fetchWindInputs(services, request)).inputs.forecast).toEqual(
        createWestWindForecast()
      );
    }
  );

  it("reports that the server has no forecast", async () => {
    const { fetch, services } = createPhone();
    fetch.mockResolvedValue(
      Response.json({ code: "no_forecast", message: "None." }, { status: 404 })
    );

    expect(await fetchWindInputs(services, request)).toMatchObject({
      inputs: null,
      status: { problem: "noForecast" },
    });
  });

  it("falls back to the earlier file when a newer forecast did not fit on the disk", async () => {
    const { restart, services, state } = createPhone();
    await fetchWindInputs(services, request);
    state.now += MILLIS_PER_HOUR;
    state.isDiskFull = true;
    await fetchWindInputs(services, request);
    await restart();

    expect((await loadWindInputs(services, request)).status.updatedAt).toBe(WIND_TIME);
  });

  it("fetches again when the stored file is damaged", async () => {
    const { fetch, restart, services } = createPhone();
    await fetchWindInputs(services, request);
    const [{ name }] = await services.files.list("winds");
    await services.files.write(`winds/${name}`, "{");
    await restart();

    expect((await fetchWindInputs(services, request)).status.source).toBe("forecast");
    expect(fetch).toHaveBeenCalledTimes(2);
  });

  it("opens format version 1", async () => {
    const { services, values } = createPhone();
    for (const [key, value] of Object.entries(storedValues)) {
      values.set(key, JSON.stringify(value));
    }
    await services.files.write("winds/forecast.json", JSON.stringify(storedForecast));

    const { inputs } = await loadWindInputs(services, request);

    expect(inputs).toEqual({
      forecast: createWestWindForecast(),
      layers: createObservation().layers,
    });
    expect(useWindObservationStore.getState().observations[0].groundM).toBe(60);
    expect(useWindPreferencesStore.getState().directionSense).toBe("to");
  });
});

describe("observations", () => {
  beforeEach(() => loadPersistedStores(createMemoryStorage()));

  it("makes a saved sounding the plan's wind source", () => {
    saveObservation(createObservation({ kind: "sounding" }));

    expect(usePlanDraftStore.getState().draft.windSource).toBe("manual");
  });

  it.each([
    ["moves a pibal at the launch point", { groundM: 50 }, [180, 480]],
    ["leaves MSL winds", {}, [100, 400]],
    [
      "leaves a pibal taken elsewhere",
      { groundM: 50, position: { lat: 53.51, lon: 13.2 } },
      [100, 400],
    ],
  ])("%s when the launch elevation is corrected", (_, overrides, expectedAltitudes) => {
    saveObservation(createObservation(overrides));

    applyLaunchElevation({ ...WIND_POSITION, elevationM: 130, elevationSource: "pilot" });

    const [{ layers }] = useWindObservationStore.getState().observations;
    expect(layers.map((layer) => layer.altitudeM)).toEqual(expectedAltitudes);
  });

  it("keeps one set of winds for each flight", () => {
    const { layers } = createObservation();
    const { publishFlightWinds } = useWindObservationStore.getState();

    publishFlightWinds({ flightId: "flight", layers: layers.slice(1), position: WIND_POSITION });
    publishFlightWinds({ flightId: "flight", layers, position: WIND_POSITION });

    expect(useWindObservationStore.getState().observations).toMatchObject([
      { kind: "flight", layers },
    ]);
  });

  it("does not let many pibals push out a sounding", () => {
    saveObservation(createObservation({ kind: "sounding" }));
    for (let index = 0; index < 30; index += 1) {
      saveObservation(createObservation({ id: `pibal-${index}` }));
    }

    const { observations } = useWindObservationStore.getState();

    expect(observations).toHaveLength(21);
    expect(observations.at(-1)?.kind).toBe("sounding");
  });
});
