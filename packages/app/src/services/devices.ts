import type { CompassReading, LocationFix } from "@slipface/shared/location";
import type { Settings } from "@slipface/shared/schemas";
import type { LocationAccess, LocationMode } from "../stores/locationStore";
import type { SurfaceDevices } from "./surfaces/surfaceDevices";
import type { FileDevice } from "./tracks/fileDevice";
import type { WatchLink } from "./watch/watchLink";
import type { WeatherDevices } from "./weather/weatherDevices";

export type Unsubscribe = () => void;

export interface Clock {
  getNowMs: () => number;
  /** Calls `onTimeout` once after `delayMs`. Android suspends timers while the phone is locked. */
  startTimer: (onTimeout: () => void, delayMs: number) => Unsubscribe;
}

export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface NotificationText {
  title: string;
  body: string;
}

export interface LocationSource {
  /** Idempotent. Rejects if the system refuses. Android shows `serviceText` in "background" mode. */
  setMode: (mode: LocationMode, serviceText: NotificationText) => Promise<void>;
  setListener: (listener: FixListener) => void;
}

export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface Permissions {
  getLocationAccess: () => Promise<LocationAccess>;
  requestLocationAccess: () => Promise<LocationAccess>;
  getBackgroundLocationStatus: () => Promise<PermissionStatus>;
  requestBackgroundLocation: () => Promise<PermissionStatus>;
  getNotificationStatus: () => Promise<PermissionStatus>;
  requestNotifications: () => Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the settings page nearest to the phone's location switch. */
  openLocationSettings: () => Promise<void>;
}

export interface Compass {
  /** Serves one subscriber at a time. */
  subscribe: (listener: (reading: CompassReading) => void) => Unsubscribe;
}

export interface RiderAlert extends NotificationText {
  /** A notification replaces the shown or scheduled one with the same id. */
  id: string;
}

export interface AlertNotifier {
  vibrate: () => Promise<void>;
  /** Shows a local notification now, or after `delayS` even if the app is suspended by then. */
  showNotification: (
    alert: RiderAlert,
    options: { shouldVibrate: boolean; delayS?: number },
  ) => Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification: (alertId: string) => Promise<void>;
}

export interface Display {
  /** The system text size as a multiple of the default. */
  getFontScale: () => number;
  /** Applies the appearance to system views, such as the keyboard. */
  setAppearance: (appearance: Settings["appearance"]) => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => Unsubscribe;
}

export interface Lifecycle {
  /** False while the phone is locked or the app is in the background. */
  isActive: () => boolean;
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe;
}

export interface SystemActions {
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Opens the dialer without placing the call. Rejects on a device that cannot make calls. */
  openDialer: (phoneNumber: string) => Promise<void>;
}

/** Everything outside the process. An entry point passes real adapters or stand-ins. */
export interface Devices {
  alertNotifier: AlertNotifier;
  clock: Clock;
  compass: Compass;
  createUuid: () => string;
  display: Display;
  files: FileDevice;
  lifecycle: Lifecycle;
  location: LocationSource;
  permissions: Permissions;
  surfaces: SurfaceDevices;
  system: SystemActions;
  /** Null on a platform without a watch app. */
  watch: WatchLink | null;
  weather: WeatherDevices;
}
