import { useEffect } from "react";
import type { Services } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";
import { useLiveTrackStore } from "@/store/chase/liveTracks";
import { createSharedPlan } from "@/store/chase/payloads";
import { followClockChange, getServerTime } from "@/store/chase/serverClock";
import { openSocket, sendMessages } from "@/store/chase/transport";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useGroupFeedStore } from "@/store/chase/useGroupFeedStore";
import { useOutboxStore } from "@/store/chase/useOutboxStore";
import { sharePlan, shareTrackedFixes, syncLiveSharing } from "@/store/liveSharing";
import { useLocationStore } from "@/store/useLocationStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { useCrew } from "./chase/useCrew";
import { usePlanResult } from "./usePlanResult";
import { usePremium } from "./usePremium";
import { useServices } from "./useServices";

const HEARTBEAT_INTERVAL_MILLIS = 10_000;
/** Dragging an altitude step changes the plan many times a second. */
const PLAN_SETTLE_MILLIS = 1000;

/** A ping tests the socket. Without a socket it goes over HTTP, whose answer brings the current state. */
function sendHeartbeat(services: Services): void {
  followClockChange(services);
  sendMessages(services, [{ id: services.createId(), type: "ping" }]).then(
    () => syncLiveSharing(services),
    () => undefined
  );
}

function connectRealtime(services: Services): Unsubscribe {
  const timer = setInterval(() => sendHeartbeat(services), HEARTBEAT_INTERVAL_MILLIS);
  const connection = services.tokenStore.getToken().then(
    (token) => openSocket(services, token ?? "", () => syncLiveSharing(services)),
    () => null
  );
  return () => {
    clearInterval(timer);
    connection.then((closeSocket) => closeSocket?.());
  };
}

function clearLiveData(): void {
  useChaseStore.setState(useChaseStore.getInitialState());
  useOutboxStore.setState(useOutboxStore.getInitialState());
  useGroupFeedStore.setState({ membersByGroupId: {} });
  useLiveTrackStore.setState({}, true);
}

function shareOnChanges(services: Services): Unsubscribe {
  const sync = (): Promise<void> => syncLiveSharing(services);
  const unsubscribeFunctions = [
    useLocationStore.subscribe(({ fix }) => shareTrackedFixes(services, fix ? [fix] : [])),
    useRecordingStore.subscribe(
      (state, previous) =>
        (state.flight?.state !== previous.flight?.state ||
          state.loadStatus !== previous.loadStatus) &&
        sync()
    ),
    useChaseStore.subscribe(
      (state, previous) =>
        (state.link !== previous.link || state.shares !== previous.shares) && sync()
    ),
    useWriteQueueStore.subscribe(sync),
    useSessionStore.subscribe((state, previous) => {
      if (state.account?.id !== previous.account?.id) {
        clearLiveData();
      }
      sync();
    }),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) {
      unsubscribe();
    }
  };
}

function useSharedPlan(): void {
  const services = useServices();
  const { isPilot, link } = useCrew();
  const { outcome, plan } = usePlanResult();
  const { isPremium } = usePremium();
  const hasDriver = isPilot && link?.state === "active";
  const prediction = outcome?.prediction ?? null;
  useEffect(() => {
    if (!hasDriver) {
      return;
    }
    const timer = setTimeout(
      () =>
        sharePlan(
          services,
          plan && createSharedPlan(plan, prediction, isPremium, getServerTime(services))
        ),
      PLAN_SETTLE_MILLIS
    );
    return () => clearTimeout(timer);
  }, [hasDriver, isPremium, plan, prediction, services]);
}

/** Keeps the realtime connection open while signed in, and shares whenever there is something new. */
export function useChaseStartup(): void {
  const services = useServices();
  const accountId = useSessionStore((state) => getSignedInAccount(state)?.id);
  useSharedPlan();

  useEffect(() => {
    if (accountId) {
      services.alerts.requestNotificationPermission().catch(() => undefined);
      return connectRealtime(services);
    }
  }, [accountId, services]);

  useEffect(() => shareOnChanges(services), [services]);
}
