import type { Clock, FixListener, LocationSource } from "@slipface/app/src/services/devices";
import { systemClock } from "@slipface/app/src/device/systemClock";
import type { LocationMode } from "@slipface/app/src/stores/locationStore";
import type { LocationFix } from "@slipface/shared/location";
import { SECOND_MS } from "@slipface/shared/units";
import { generateRideStates, type RidePoint } from "./ridePlayback";
import { createSimulatorStore, type SimulatorState, type SimulatorStore } from "./simulatorStore";

const ACCURACY_M = { good: 4, weak: 65, approximate: 2000 };
const MAX_LOG_LENGTH = 30;

export interface Simulator {
  store: SimulatorStore;
  clock: Clock;
  location: LocationSource;
  appendLog: (line: string) => void;
  /** Rides along `points` at the state's `rideRate`. */
  startRide: (points: readonly RidePoint[]) => void;
  stopRide: () => void;
  /** Simulates `durationS` seconds at once, and resolves when the app has processed their fixes. */
  skipSeconds: (durationS: number) => Promise<void>;
}

function buildFix(state: SimulatorState, t: number): LocationFix | null {
  const { position, altM, speedMps, headingDeg, gps, locationAccess } = state;
  if (gps === "lost" || (locationAccess !== "granted" && locationAccess !== "approximate"))
    return null;
  const accuracyM = ACCURACY_M[locationAccess === "approximate" ? "approximate" : gps];
  return { ...position, t, altM, speedMps, courseDeg: speedMps > 0 ? headingDeg : null, accuracyM };
}

export function createSimulator(): Simulator {
  const store = createSimulatorStore();
  const clock: Clock = {
    ...systemClock,
    getNowMs: () => Date.now() + store.getState().clockOffsetMs,
  };
  let rideStates: ReturnType<typeof generateRideStates> | null = null;
  let fixListener: FixListener | null = null;
  let locationMode: LocationMode = "off";

  function appendLog(line: string): void {
    store.setState(({ log }) => ({ log: [line, ...log].slice(0, MAX_LOG_LENGTH) }));
  }

  function advanceRide(state: SimulatorState): SimulatorState {
    const step = rideStates?.next().value;
    if (!step) rideStates = null;
    return { ...state, ...(step ?? { speedMps: 0 }) };
  }

  /** Delivers one fix for each of the last `fixCount` seconds, after moving the clock by `skippedS`. */
  async function emitFixes(fixCount: number, skippedS: number): Promise<void> {
    const endTimeMs = clock.getNowMs() + skippedS * SECOND_MS;
    const fixes: LocationFix[] = [];
    let state = store.getState();
    for (let ageS = fixCount - 1; ageS >= 0; ageS -= 1) {
      state = advanceRide(state);
      const fix = buildFix(state, endTimeMs - ageS * SECOND_MS);
      if (fix) fixes.push(fix);
    }
    store.setState({ ...state, clockOffsetMs: state.clockOffsetMs + skippedS * SECOND_MS });

    const isListening =
      locationMode === "background" || (locationMode === "foreground" && !state.isLocked);
    if (isListening && fixes.length > 0) await fixListener?.(fixes);
  }

  setInterval(() => {
    // A write before hydration would replace the stored state with the defaults.
    if (!store.persist.hasHydrated()) return;
    const fixCount = rideStates ? store.getState().rideRate : 1;
    void emitFixes(fixCount, fixCount - 1);
  }, SECOND_MS);

  return {
    store,
    clock,
    appendLog,
    skipSeconds: (durationS) => emitFixes(durationS, durationS),
    startRide(points) {
      rideStates = generateRideStates(points);
    },
    stopRide() {
      rideStates = null;
    },
    location: {
      setListener(listener) {
        fixListener = listener;
      },
      setMode(mode) {
        if (mode !== locationMode) appendLog(`GPS: ${mode}`);
        locationMode = mode;
        return Promise.resolve();
      },
    },
  };
}
