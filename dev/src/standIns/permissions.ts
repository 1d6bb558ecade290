import type { Permissions } from "@slipface/app/src/services/devices";
import type { Simulator } from "../simulator/createSimulator";
import type { SimulatorState } from "../simulator/simulatorStore";

type PermissionName = "locationAccess" | "backgroundLocation" | "notifications";

export function createPermissionStandIn({ store, appendLog }: Simulator): Permissions {
  function getStatus<Name extends PermissionName>(name: Name): Promise<SimulatorState[Name]> {
    return Promise.resolve(store.getState()[name]);
  }

  function requestStatus<Name extends PermissionName>(name: Name): Promise<SimulatorState[Name]> {
    const state = store.getState();
    if (state[name] === "undetermined") {
      store.setState({ [name]: state.permissionAnswer });
      appendLog(`Permission dialog: ${name} ${state.permissionAnswer}`);
    }
    return getStatus(name);
  }

  function allowInSettings(): Promise<void> {
    store.setState({
      locationAccess: "granted",
      backgroundLocation: "granted",
      notifications: "granted",
    });
    appendLog("System settings: everything allowed");
    return Promise.resolve();
  }

  return {
    getLocationAccess: () => getStatus("locationAccess"),
    requestLocationAccess: () => requestStatus("locationAccess"),
    getBackgroundLocationStatus: () => getStatus("backgroundLocation"),
    requestBackgroundLocation: () => requestStatus("backgroundLocation"),
    getNotificationStatus: () => getStatus("notifications"),
    requestNotifications: () => requestStatus("notifications"),
    openAppSettings: allowInSettings,
    openLocationSettings: allowInSettings,
  };
}
