import fc from "fast-check";
import { offsetPosition, type LatLon } from "../../src/geo";

const SIGMA_M = 2.5;
const CORRELATION = 0.95;
/** Scales a uniform value in [-1, 1] so that the drift has a standard deviation of SIGMA_M. */
const MAX_STEP_M = SIGMA_M * Math.sqrt(3 * (1 - CORRELATION ** 2));

/** Adds seeded first-order autoregressive noise to `positions`. */
export function addGpsDrift<Position extends LatLon>(
  positions: Position[],
  seed: number,
): Position[] {
  const stepsM = fc
    .sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
      seed,
      numRuns: 2 * positions.length,
    })
    .map((value) => (value / 1000) * MAX_STEP_M);
  let eastM = 0;
  let northM = 0;
  return positions.map((position, index) => {
    eastM = CORRELATION * eastM + stepsM[2 * index];
    northM = CORRELATION * northM + stepsM[2 * index + 1];
    return { ...position, ...offsetPosition(position, eastM, northM) };
  });
}
