import { act, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { FeedbackHost } from "@/components/ui/FeedbackHost";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { ServicesContext } from "@/hooks/useServices";
import { answerConfirmation, requestConfirmation } from "@/store/useFeedbackStore";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");
jest.useFakeTimers();

const HIDING_PROPS = Platform.select({
  android: { importantForAccessibility: "no-hide-descendants" },
  ios: { accessibilityElementsHidden: true },
});

function Page({ isSheetOpen = false }) {
  return (
    <ServicesContext value={{}}>
      <SafeAreaInsetsContext value={{ bottom: 0, left: 0, right: 0, top: 0 }}>
        <FeedbackHost>
          <Text>Page</Text>
          <ModalSheet isVisible={isSheetOpen} onClose={jest.fn()} title="Sheet" />
        </FeedbackHost>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
}

/** Testing Library's own check also honours the other platform's props. */
function isHiddenFromScreenReader(text) {
  return screen.UNSAFE_root.findAllByProps(HIDING_PROPS).some(
    (view) => view.findAllByProps({ children: text }).length > 0
  );
}

function openDialog() {
  act(() => {
    requestConfirmation({ body: "", confirmLabel: "Delete", title: "Dialog" });
  });
}

afterEach(() => act(() => answerConfirmation(false)));

test("an open sheet hides the page from screen readers", () => {
  render(<Page isSheetOpen />);
  expect(["Page", "Sheet"].filter(isHiddenFromScreenReader)).toEqual(["Page"]);
});

test("closing the sheet makes the page readable again", () => {
  render(<Page isSheetOpen />);
  screen.rerender(<Page />);
  expect(isHiddenFromScreenReader("Page")).toBe(false);
});

test("a dialog hides the page from screen readers", () => {
  render(<Page />);
  openDialog();
  expect(["Page", "Dialog"].filter(isHiddenFromScreenReader)).toEqual(["Page"]);
});

test("a dialog hides an open sheet from screen readers", () => {
  render(<Page isSheetOpen />);
  openDialog();
  expect(isHiddenFromScreenReader("Sheet")).toBe(true);
});
