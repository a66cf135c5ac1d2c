import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { defineLocationTask } from "@/services/device/location";
import { handleTrackedFixes } from "@/store/tracking";
import { App } from "./App";

const services = createDeviceServices();

// The system can start the app for this task alone, so it is defined before any component.
defineLocationTask((fixes) => handleTrackedFixes(services, fixes));

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
