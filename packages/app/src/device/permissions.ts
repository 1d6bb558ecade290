import type { PermissionResponse } from "expo";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Permissions, PermissionStatus } from "../services/devices";
import type { LocationAccess } from "../stores/locationStore";
import { createAlertChannels } from "./alertNotifier";

function convertStatus({ status }: PermissionResponse): PermissionStatus {
  return status;
}

async function convertAccess(
  response: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return "disabled";
  // Both systems report approximate location as granted.
  const isApproximate =
    response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse";
  return response.granted && isApproximate ? "approximate" : convertStatus(response);
}

export const permissions: Permissions = {
  getLocationAccess: () => Location.getForegroundPermissionsAsync().then(convertAccess),
  requestLocationAccess: () => Location.requestForegroundPermissionsAsync().then(convertAccess),
  getBackgroundLocationStatus: () => Location.getBackgroundPermissionsAsync().then(convertStatus),
  requestBackgroundLocation: () => Location.requestBackgroundPermissionsAsync().then(convertStatus),
  getNotificationStatus: () => Notifications.getPermissionsAsync().then(convertStatus),
  async requestNotifications() {
    // Android shows the permission dialog only once a channel exists.
    await createAlertChannels();
    return convertStatus(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    // iOS has no public link to its location switch.
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
