import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { FlightMap } from "@/components/fly/map/FlightMap";
import { ServicesContext } from "@/hooks/useServices";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { createLinkedPhone, DRIVER, LINK } from "../../support/linkedPhone";

jest.useFakeTimers();

async function renderMapWithWarning() {
  const { phone } = await createLinkedPhone();
  await phone.start();
  const message = { id: "message", kind: "needHelp", linkId: LINK.id, senderId: DRIVER.id };
  useChaseStore.setState({ messages: [{ ...message, t: phone.state.now }] });

  render(
    <ServicesContext value={phone.services}>
      <SafeAreaInsetsContext value={{ bottom: 0, left: 0, right: 0, top: 0 }}>
        <FlightMap flight={useRecordingStore.getState().flight} />
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test("a warning does not hide the driver's call for help", async () => {
  await renderMapWithWarning();
  expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
  expect(screen.getByText(/Need help/)).toBeOnTheScreen();
});

test("a warning does not hide that the position is shared", async () => {
  await renderMapWithWarning();
  expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sharing/)).toBeOnTheScreen();
});
