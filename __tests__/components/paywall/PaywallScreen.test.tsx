import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { View } from "react-native";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { openPaywall } from "@/hooks/usePremium";
import { ServicesContext } from "@/hooks/useServices";
import { loadPersistedStores } from "@/store/persistence";

const ROUTES = {
  _layout: () => <Stack />,
  crew: () => <View />,
  index: () => <View />,
  paywall: () => <PaywallScreen />,
};
const PLAN = { currencyCode: "EUR", id: "yearly", period: "year", price: 50 };

function runAndSettle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(500);
  });
}

/** Opens the Paywall over `/crew`. The store answers a purchase on `completePurchase`. */
async function renderPaywall() {
  const services = createMemoryServices();
  const entitlement = { premiumUntil: services.clock.getTime() + 3_600_000, receipt: "receipt" };
  let resolvePurchase;
  const purchase = new Promise((resolve) => {
    resolvePurchase = resolve;
  });
  services.billing = {
    ...services.billing,
    getPlans: () => Promise.resolve([PLAN]),
    purchase: () => purchase,
  };
  await loadPersistedStores(services.storage);
  const queryClient = new QueryClient();
  renderRouter(ROUTES, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  const lockedAction = jest.fn();
  await runAndSettle(() => router.push("/crew"));
  await runAndSettle(() => openPaywall("groups", lockedAction));
  const completePurchase = () =>
    runAndSettle(() => resolvePurchase({ entitlement, status: "purchased" }));
  return { completePurchase, lockedAction };
}

async function pressSubscribe() {
  const button = await screen.findByRole("button", { name: "Subscribe" });
  await runAndSettle(() => fireEvent.press(button));
}

test("a purchase resumes the locked action", async () => {
  const { completePurchase, lockedAction } = await renderPaywall();
  await pressSubscribe();
  await completePurchase();
  expect(lockedAction).toHaveBeenCalledTimes(1);
});

test("a purchase that completes after the Paywall was closed leaves the screen open", async () => {
  const { completePurchase } = await renderPaywall();
  await pressSubscribe();
  await runAndSettle(router.back);
  await completePurchase();
  expect(screen).toHavePathname("/crew");
});

test("a purchase does not resume the action of a Paywall that was closed", async () => {
  const { completePurchase, lockedAction } = await renderPaywall();
  await runAndSettle(router.back);
  await runAndSettle(() => router.push("/paywall"));
  await pressSubscribe();
  await completePurchase();
  expect(lockedAction).not.toHaveBeenCalled();
});
