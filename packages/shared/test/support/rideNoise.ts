// Models GPS error as a first-order Gauss-Markov process on each axis, sampled at 1 Hz.
import type { LocationFix } from "../../src/location";
import { moveFix } from "./rides";

const HORIZONTAL_ERROR = { sigma: 2.5, correlationTimeS: 30 };
const VERTICAL_ERROR = { sigma: 4, correlationTimeS: 50 };
const SPEED_ERROR = { sigma: 0.2, correlationTimeS: 1 };

const LEHMER_MODULUS = 2 ** 31 - 1;
const LEHMER_MULTIPLIER = 48_271;

/** Returns a standard normal generator: a Lehmer generator and the Box-Muller transform. */
function createNormalGenerator(seed: number): () => number {
  let state = seed;
  function generateUniform(): number {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  }
  return () =>
    Math.cos(2 * Math.PI * generateUniform()) * Math.sqrt(-2 * Math.log(generateUniform()));
}

function createErrorGenerator(
  generateNormal: () => number,
  { sigma, correlationTimeS }: typeof HORIZONTAL_ERROR,
): () => number {
  const correlation = Math.exp(-1 / correlationTimeS);
  let error = sigma * generateNormal();
  return () => {
    error = correlation * error + sigma * Math.sqrt(1 - correlation ** 2) * generateNormal();
    return error;
  };
}

/** Adds reproducible position, altitude and speed error. `seed` is a positive integer. */
export function addGpsNoise(fixes: readonly LocationFix[], seed: number): LocationFix[] {
  const generateNormal = createNormalGenerator(seed);
  const generateEastErrorM = createErrorGenerator(generateNormal, HORIZONTAL_ERROR);
  const generateNorthErrorM = createErrorGenerator(generateNormal, HORIZONTAL_ERROR);
  const generateAltitudeErrorM = createErrorGenerator(generateNormal, VERTICAL_ERROR);
  const generateSpeedErrorMps = createErrorGenerator(generateNormal, SPEED_ERROR);
  return fixes.map((fix) => ({
    ...moveFix(fix, generateEastErrorM(), generateNorthErrorM()),
    altM: fix.altM === null ? null : fix.altM + generateAltitudeErrorM(),
    speedMps: fix.speedMps === null ? null : Math.abs(fix.speedMps + generateSpeedErrorMps()),
  }));
}
