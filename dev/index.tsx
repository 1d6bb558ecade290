import "@expo/metro-runtime";
import { readAppConfig } from "@slipface/app/src/readAppConfig";
import { registerApp } from "@slipface/app/src/registerApp";
import type { AppDependencies } from "@slipface/app/src/providers/AppContext";
import { createServices } from "@slipface/app/src/services/createServices";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { exposeSimulator } from "./src/automation";
import { SimulatorFrame } from "./src/panel/SimulatorFrame";
import { createSimulator } from "./src/simulator/createSimulator";
import { createStandIns } from "./src/standIns/createStandIns";

const simulator = createSimulator();

async function startApp(): Promise<AppDependencies> {
  const config = readAppConfig();
  const { loadHost } = await (Platform.OS === "web"
    ? import("./src/hosts/browserHost")
    : import("./src/hosts/phoneHost"));
  const { database, MapView } = await loadHost(config);
  await simulator.store.persist.rehydrate();
  const services = await createServices({
    config,
    database,
    devices: createStandIns(simulator, config),
  });
  exposeSimulator(simulator, services);
  return { services, MapView };
}

const dependenciesPromise = startApp();

registerApp(dependenciesPromise, function DevWrapper({ children }): ReactNode {
  return (
    <SimulatorFrame simulator={simulator} dependenciesPromise={dependenciesPromise}>
      {children}
    </SimulatorFrame>
  );
});
