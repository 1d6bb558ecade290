// A missing pixel is NaN. These are indexed loops because TypedArray.map is several times slower.

export function countMissingValues(values: Float32Array): number {
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) count++;
  }
  return count;
}

/** Returns 1 for each valid value and 0 for each missing one. */
export function createValidityMask(values: Float32Array): Float32Array {
  const mask = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    mask[index] = Number.isNaN(values[index]) ? 0 : 1;
  }
  return mask;
}

export function replaceMissingValues(values: Float32Array, replacement: number): Float32Array {
  const replaced = values.slice();
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) replaced[index] = replacement;
  }
  return replaced;
}
