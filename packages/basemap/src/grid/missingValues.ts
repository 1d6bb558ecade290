// A missing pixel is NaN. These are indexed loops because TypedArray.map is several times slower.

import { allocateValues } from "./arena";

export function hasMissingValue(values: Float32Array): boolean {
  return values.includes(NaN);
}

export function hasValidValue(values: Float32Array): boolean {
  return !values.every(Number.isNaN);
}

/** Returns 1 for each valid value and 0 for each missing one. */
export function createValidityMask(values: Float32Array): Float32Array {
  const mask = allocateValues(values.length);
  for (let index = 0; index < values.length; index++) {
    mask[index] = Number.isNaN(values[index]) ? 0 : 1;
  }
  return mask;
}

export function replaceMissingValues(values: Float32Array, replacement: number): Float32Array {
  const replaced = allocateValues(values.length);
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    replaced[index] = Number.isNaN(value) ? replacement : value;
  }
  return replaced;
}
