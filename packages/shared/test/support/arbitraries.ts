import fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };

/** Generates positions spread evenly over `bounds`. */
export function generatePositions({ west, south, east, north }) {
  const fractions = fc.noBias(fc.integer({ min: 0, max: 1e7 })).map((value) => value / 1e7);
  return fc
    .tuple(fractions, fractions)
    .map(([x, y]) => ({ lat: south + y * (north - south), lon: west + x * (east - west) }));
}

export function convertToPair({ lat, lon }) {
  return [lon, lat];
}
