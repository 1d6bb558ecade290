import { SECOND_MS } from "@slipface/shared/units";
import type { SentGuidance } from "../../stores/surfaceStore";
import type { Services } from "../types";
import { buildGuidanceContent } from "./buildGuidanceContent";
import type { GuidanceContent } from "./surfaceDevices";

const MIN_UPDATE_INTERVAL_MS = SECOND_MS;
/** Fixes at a standstill change only `staleAtMs`, and every update costs a native render. */
const MIN_STALE_TIME_CHANGE_MS = 10 * SECOND_MS;

function isUpdateNeeded(sent: SentGuidance, next: SentGuidance): boolean {
  const staleTimeChangeMs = Math.abs((next.staleAtMs ?? 0) - (sent.staleAtMs ?? 0));
  return next.visibleJson !== sent.visibleJson || staleTimeChangeMs >= MIN_STALE_TIME_CHANGE_MS;
}

async function startGuidanceSurface(
  { devices, stores }: Services,
  content: GuidanceContent,
): Promise<void> {
  try {
    await devices.surfaces.guidance.start(content);
    stores.surfaces.setState({ isGuidanceRefused: false });
  } catch {
    stores.surfaces.setState({ isGuidanceRefused: true });
  }
}

export async function stopGuidanceSurface({ devices, stores }: Services): Promise<void> {
  stores.surfaces.setState({ guidance: null, isGuidanceRefused: false });
  await devices.surfaces.guidance.stop();
}

/** Makes the next sync start a refused surface again. iOS refuses every start in the background. */
export function resetRefusedGuidance({ stores }: Services): void {
  if (stores.surfaces.getState().isGuidanceRefused) stores.surfaces.setState({ guidance: null });
}

/** Starts, updates or stops the surface to match guidance. A throttled update waits for the next sync. */
export async function syncGuidanceSurface(services: Services): Promise<void> {
  const { devices, stores } = services;
  const { target } = stores.guidance.getState();
  const { guidance: sent, isGuidanceRefused } = stores.surfaces.getState();
  if (!target) {
    if (sent) await stopGuidanceSurface(services);
    return;
  }

  const nowMs = devices.clock.getNowMs();
  const isStarted = sent?.target === target;
  // Math.abs keeps a clock that steps back from suspending updates.
  const isThrottled = isStarted && Math.abs(nowMs - sent.sentAtMs) < MIN_UPDATE_INTERVAL_MS;
  if (isThrottled || (isStarted && isGuidanceRefused)) return;

  const content = buildGuidanceContent(services);
  if (!content) return;

  const { staleAtMs, ...visibleContent } = content;
  const next = { target, visibleJson: JSON.stringify(visibleContent), staleAtMs, sentAtMs: nowMs };
  if (isStarted && !isUpdateNeeded(sent, next)) return;

  stores.surfaces.setState({ guidance: next });
  if (isStarted) await devices.surfaces.guidance.update(content);
  else await startGuidanceSurface(services, content);
}
