import { SECOND_MS } from "@slipface/shared/units";
import type { Services } from "../types";
import { buildGuidanceContent } from "./buildGuidanceContent";
import type { GuidanceContent } from "./surfaceDevices";

const MIN_UPDATE_INTERVAL_MS = SECOND_MS;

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
  const contentJson = JSON.stringify(content);
  if (!content || (isStarted && contentJson === sent.contentJson)) return;

  stores.surfaces.setState({ guidance: { target, contentJson, sentAtMs: nowMs } });
  if (isStarted) await devices.surfaces.guidance.update(content);
  else await startGuidanceSurface(services, content);
}
