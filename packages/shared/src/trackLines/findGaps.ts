import { computeDistanceM } from "../geo";
import { STALE_FIX_AGE_MS } from "../location";
import type { LinePoint } from "./types";

/** The recorder stores no points while parked, so a long interval over a short step is a stop. */
const MIN_SIGNAL_GAP_M = 100;
/** Keeps the regular steps of a logger with a long interval from counting as gaps. */
const MIN_GAP_TO_MEDIAN_INTERVAL_RATIO = 5;
const INTERVAL_SAMPLE_COUNT = 200;

export interface Gap {
  /** Index of the first point after the gap. */
  endIndex: number;
  lengthM: number;
}

/** Returns 0 if a time is missing. The value is absolute, so that a reversed track gives the same gaps. */
function computeIntervalMs(start: LinePoint, end: LinePoint): number {
  return start.t === null || end.t === null ? 0 : Math.abs(end.t - start.t);
}

function estimateMedianIntervalMs(points: readonly LinePoint[]): number {
  const stride = Math.ceil(points.length / INTERVAL_SAMPLE_COUNT);
  const intervalsMs: number[] = [];
  for (let endIndex = 1; endIndex < points.length; endIndex += stride) {
    const [start, end] = points.slice(endIndex - 1, endIndex + 1);
    if (start && end) intervalsMs.push(computeIntervalMs(start, end));
  }
  intervalsMs.sort((left, right) => left - right);
  return intervalsMs[Math.floor((intervalsMs.length - 1) / 2)] ?? 0;
}

/** Finds every pause and signal gap, in track order. */
export function findGaps(points: readonly LinePoint[]): Gap[] {
  const maxIntervalMs = Math.max(
    STALE_FIX_AGE_MS,
    MIN_GAP_TO_MEDIAN_INTERVAL_RATIO * estimateMedianIntervalMs(points),
  );
  const gaps: Gap[] = [];
  points.forEach((end, endIndex) => {
    const start = points[endIndex - 1];
    if (!start) return;
    const isPause = start.segmentIndex !== end.segmentIndex;
    if (!isPause && computeIntervalMs(start, end) <= maxIntervalMs) return;
    const lengthM = computeDistanceM(start, end);
    if (isPause || lengthM > MIN_SIGNAL_GAP_M) gaps.push({ endIndex, lengthM });
  });
  return gaps;
}
