import type { AppConfig } from "@slipface/app/src/services/appConfig";
import type { Devices } from "@slipface/app/src/services/devices";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import type { Simulator } from "../simulator/createSimulator";
import { createCompassStandIn } from "./compass";
import { createFileStandIn } from "./files";
import { createPermissionStandIn } from "./permissions";
import { createSurfaceStandIns } from "./surfaces";
import { createWatchStandIn } from "./watch";
import { createWeatherStandIns } from "./weather";

export function createStandIns(simulator: Simulator, config: AppConfig): Devices {
  const { store, clock, location, appendLog } = simulator;

  function logEffect(line: string): Promise<void> {
    appendLog(line);
    return Promise.resolve();
  }

  async function copyAndLog(action: string, text: string): Promise<void> {
    appendLog(`${action}: ${text}`);
    await setStringAsync(text);
  }

  return {
    clock,
    location,
    compass: createCompassStandIn(store),
    createUuid: randomUUID,
    files: createFileStandIn(),
    permissions: createPermissionStandIn(simulator),
    surfaces: createSurfaceStandIns(simulator),
    watch: createWatchStandIn(appendLog),
    weather: createWeatherStandIns(simulator, config.apiBaseUrl),
    alertNotifier: {
      vibrate: () => logEffect("Vibration"),
      showNotification: ({ title, body }, { delayS }) =>
        logEffect(
          `Notification${delayS === undefined ? "" : ` in ${delayS} s`}: ${title}. ${body}`,
        ),
      cancelNotification: (alertId) => logEffect(`Notification canceled: ${alertId}`),
    },
    display: {
      getFontScale: () => store.getState().fontScale,
      setAppearance: (appearance) => appendLog(`Appearance: ${appearance}`),
      acquireWakeLock() {
        appendLog("Screen kept awake");
        return () => appendLog("Screen may sleep");
      },
    },
    lifecycle: {
      isActive: () => !store.getState().isLocked,
      subscribe: (listener) =>
        store.subscribe((state, previousState) => {
          if (state.isLocked !== previousState.isLocked) listener(!state.isLocked);
        }),
    },
    system: {
      shareText: (text) => copyAndLog("Shared", text),
      copyText: (text) => copyAndLog("Copied", text),
      openDialer: (phoneNumber) => logEffect(`Dialer opened: ${phoneNumber}`),
    },
  };
}
