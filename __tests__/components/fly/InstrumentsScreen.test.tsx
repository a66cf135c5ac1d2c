import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { FlyScreen } from "@/components/fly/FlyScreen";
import { Screen } from "@/components/ui/Screen";
import { useRecordingStartup } from "@/hooks/useRecordingStartup";
import { ServicesContext } from "@/hooks/useServices";
import { createHotAirProfile, createTrack, LAUNCH_LEGS } from "../../support/flightTracks";
import { createRecordingPhone } from "../../support/recordingPhone";

function FlyRoute() {
  useRecordingStartup();
  return <FlyScreen />;
}

async function renderFlight() {
  const phone = await createRecordingPhone();
  phone.services.lifecycle.keepScreenAwake = jest.fn();
  await phone.start({ profile: createHotAirProfile(40) });
  await phone.deliverPoints(createTrack(LAUNCH_LEGS));
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <PaperProvider>{children}</PaperProvider>
    </ServicesContext>
  );
  render(<FlyRoute />, { wrapper });
  await act(() => Promise.resolve());
  return phone;
}

jest.useFakeTimers();

test("the instruments announce their values with units", async () => {
  await renderFlight();
  expect(screen.getByLabelText("Altitude MSL: 600 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Vertical: +2.0 m/s")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ground speed: 11 km/h")).toBeOnTheScreen();
  expect(screen.getByLabelText("Heading: 090°")).toBeOnTheScreen();
});

test("a tablet gives the height its own instrument", async () => {
  await renderFlight();
  const layout = { height: 1120, width: 820 };
  fireEvent(screen.UNSAFE_getByType(Screen), "layout", { nativeEvent: { layout } });
  expect(screen.getByLabelText("above launch: 196 m")).toBeOnTheScreen();
});

test("the screen stays awake while recording", async () => {
  const phone = await renderFlight();
  expect(phone.services.lifecycle.keepScreenAwake).toHaveBeenCalledTimes(1);
});

test("the instruments say so when fixes stop", async () => {
  const phone = await renderFlight();
  phone.state.now += 20_000;
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("No GPS for 20 s")).toBeOnTheScreen();
});

test("a tap on the gauge and one on an amount log fuel", async () => {
  await renderFlight();
  fireEvent.press(screen.getByLabelText("Tank 1, 40 kg left"));
  fireEvent.press(await screen.findByLabelText("Log 10 kg used"));
  expect(await screen.findByLabelText("Tank 1, 30 kg left")).toBeOnTheScreen();
});

test("the reserve is announced on the screen once the latest landing time has passed", async () => {
  const phone = await renderFlight();
  phone.state.now += 3_600_000;
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Land now to keep your reserve")).toBeOnTheScreen();
});
