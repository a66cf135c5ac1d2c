import "./preview.css";
import { registerRootComponent } from "expo";
import { type ReactNode, use } from "react";
import { LogBox } from "react-native";
import { App } from "@/App";
import { handleTrackedFixes } from "@/store/tracking";
import { createDevelopmentServices } from "./createDevelopmentServices";
import { ControlPanel } from "./panel/ControlPanel";
import { runCommand } from "./runCommand";
import { loadBrowserFiles } from "./standIns/browserFiles";
import { startSimulatedFontScale } from "./standIns/fontScale";
import { startSimulatedReceiver } from "./standIns/location";

// react-native-svg's web build sets this attribute for every gauge.
LogBox.ignoreLogs([/transform-origin/]);

const services = createDevelopmentServices();
startSimulatedFontScale();

const startup = loadBrowserFiles().then(() => {
  startSimulatedReceiver((fixes) => handleTrackedFixes(services, fixes));
  Object.assign(window, {
    runCommand: (name: string, argument: unknown) => runCommand(services, name, argument),
  });
});

function Preview(): ReactNode {
  use(startup);
  return (
    <div className="preview">
      <main className="phone">
        <App services={services} />
      </main>
      <ControlPanel services={services} />
    </div>
  );
}

registerRootComponent(Preview);
