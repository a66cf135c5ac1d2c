import { act, renderRouter, screen } from "expo-router/testing-library";
import { ServicesContext } from "@/hooks/useServices";

const PHONE_LAYOUT = { height: 400, width: 390, x: 0, y: 0 };
const SETTLE_MILLIS = 500;

/** Charts draw only once they have been measured, and Jest has no layout engine. */
function dispatchLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(({ props, type }) => type === "View" && props.onLayout);
  for (const view of views) {
    view.props.onLayout({ nativeEvent: { layout: PHONE_LAYOUT }, persist: jest.fn() });
  }
}

/** Returns the strings outside `Text`, which only a phone refuses to render. */
export function listRawStrings(node = screen.toJSON()) {
  if (typeof node === "string") {
    return [node];
  }
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return node.type === "Text" ? [] : children.flatMap((child) => listRawStrings(child));
}

/** Renders the app at `route`, and waits for its stored data. */
export async function renderRoute(services, route) {
  renderRouter("./app", {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MILLIS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MILLIS));
  act(dispatchLayoutEvents);
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MILLIS));
}
