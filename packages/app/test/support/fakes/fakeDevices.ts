import { randomUUID } from "node:crypto";
import { START_TIME_MS } from "../positions";
import { createFakeClock } from "./fakeClock";
import { createFakeEmitter } from "./fakeEmitter";
import { createFakeFileDevice } from "./fakeFileDevice";
import { createFakePermissions } from "./fakePermissions";
import { createFakeSurfaceDevices } from "./fakeSurfaceDevices";
import { createFakeWeatherDevices } from "./fakeWeatherDevices";

function createFakeLocationSource() {
  const source = {
    mode: "off",
    listener: null,
    /** The system refuses to start this mode. */
    refusedMode: null,
    setListener: (listener) => (source.listener = listener),
    async setMode(mode) {
      if (mode === source.refusedMode) throw new Error(`mode "${mode}" was refused`);
      source.mode = mode;
    },
  };
  return source;
}

function createFakeLifecycle(isInitiallyActive) {
  const emitter = createFakeEmitter();
  let isActive = isInitiallyActive;
  return {
    ...emitter,
    isActive: () => isActive,
    setIsActive(value) {
      isActive = value;
      emitter.emitEvent(value);
    },
  };
}

function createFakeDisplay() {
  const display = {
    wakeLockCount: 0,
    getFontScale: () => 1,
    setAppearance: jest.fn(),
    acquireWakeLock() {
      display.wakeLockCount += 1;
      return () => void (display.wakeLockCount -= 1);
    },
  };
  return display;
}

function createAsyncMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
}

/** `previous` holds the devices from before a relaunch: its time, permissions and call records carry over. */
export function createFakeDevices({ access, isActive }, previous) {
  previous?.clock.clearTimers();
  return {
    alertNotifier:
      previous?.alertNotifier ??
      createAsyncMocks("vibrate", "showNotification", "cancelNotification"),
    clock: previous?.clock ?? createFakeClock(START_TIME_MS),
    compass: createFakeEmitter(),
    createUuid: randomUUID,
    display: createFakeDisplay(),
    files: createFakeFileDevice(),
    lifecycle: createFakeLifecycle(isActive),
    location: createFakeLocationSource(),
    permissions: previous?.permissions ?? createFakePermissions(access),
    surfaces: createFakeSurfaceDevices(),
    system: createAsyncMocks("shareText", "copyText", "openDialer"),
    watch: null,
    weather: createFakeWeatherDevices(previous?.weather),
  };
}
