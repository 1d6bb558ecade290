import type { Compass } from "@slipface/app/src/services/devices";
import type { SimulatorState, SimulatorStore } from "../simulator/simulatorStore";

export function createCompassStandIn(store: SimulatorStore): Compass {
  return {
    subscribe(listener) {
      function emitReading({ headingDeg, hasCompass }: SimulatorState): void {
        listener({
          trueHeadingDeg: headingDeg,
          isCalibrated: hasCompass,
          fieldStrengthUt: null,
          screenRotationDeg: 0,
        });
      }
      emitReading(store.getState());
      return store.subscribe((state, previousState) => {
        if (
          state.headingDeg !== previousState.headingDeg ||
          state.hasCompass !== previousState.hasCompass
        )
          emitReading(state);
      });
    },
  };
}
