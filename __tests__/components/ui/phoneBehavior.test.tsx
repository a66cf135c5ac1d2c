import NativeSlider from "@react-native-community/slider";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { NavigationContext } from "expo-router/react-navigation";
import { Switch } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { SwitchRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Slider } from "@/components/ui/Slider";
import { goBack } from "@/hooks/navigation";

jest.mock("@/hooks/navigation");
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");
jest.useFakeTimers();

const INSETS = { bottom: 34, left: 0, right: 0, top: 59 };

function renderWithInsets(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

function dismissSheet({ isScreenFocused }) {
  const onClose = jest.fn();
  renderWithInsets(
    <Portal.Host>
      <NavigationContext value={{ isFocused: () => isScreenFocused }}>
        <ModalSheet isVisible onClose={onClose} title="Layers" />
      </NavigationContext>
    </Portal.Host>
  );
  // Paper gives this event and Android's back button the same handler.
  fireEvent(screen.getByTestId("modal"), "accessibilityEscape");
  return onClose;
}

test("a map sheet on a page stays above the home bar", () => {
  renderWithInsets(<MapSheet />);
  expect(screen.root).toHaveStyle({ paddingBottom: INSETS.bottom });
});

test("a map sheet on a tab leaves the home bar to the tab bar", () => {
  renderWithInsets(
    <BottomTabBarHeightContext value={90}>
      <MapSheet />
    </BottomTabBarHeightContext>
  );
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test("back closes the sheet of the focused screen", () => {
  expect(dismissSheet({ isScreenFocused: true })).toHaveBeenCalled();
});

test("back leaves a screen that covers an open sheet", () => {
  expect(dismissSheet({ isScreenFocused: false })).not.toHaveBeenCalled();
  expect(goBack).toHaveBeenCalled();
});

test("a switch has a native accessibility label", () => {
  render(<SwitchRow onChange={jest.fn()} title="Share position" value />);
  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe("Share position");
});

test("a slider has a native accessibility label and value", () => {
  render(<Slider label="Time" max={60} min={0} onChange={jest.fn()} value={5} valueText="5 min" />);
  expect(screen.UNSAFE_getByType(NativeSlider).props).toMatchObject({
    accessibilityLabel: "Time",
    accessibilityValue: { text: "5 min" },
  });
});
