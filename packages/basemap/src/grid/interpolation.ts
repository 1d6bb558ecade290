export function clampValue(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** The Hermite ramp of GLSL: 0 at or below `lowerEdge`, 1 at or above `upperEdge`. */
export function computeSmoothstep(lowerEdge: number, upperEdge: number, value: number): number {
  const fraction = clampValue((value - lowerEdge) / (upperEdge - lowerEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
