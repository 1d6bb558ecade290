import { buildWidgetLink } from "@slipface/app/src/services/externalActions/actionLinks";
import type {
  GuidanceContent,
  SurfaceDevices,
} from "@slipface/app/src/services/surfaces/surfaceDevices";
import { SECOND_MS } from "@slipface/shared/units";
import type { Simulator } from "../simulator/createSimulator";

/** A line for every update would push everything else out of the log. */
const UPDATE_LOG_INTERVAL_MS = 30 * SECOND_MS;

function describeStatus({ isStale, staleCaption, caption, warnings }: GuidanceContent): string {
  return [isStale ? staleCaption : caption, ...warnings.map(({ text }) => text)].join(". ");
}

/** Logs what the lock screen and the widgets would show. The panel sends the action requests. */
export function createSurfaceStandIns({ appendLog, clock }: Simulator): SurfaceDevices {
  let lastLogged: { status: string; timeMs: number } | null = null;

  function logGuidance(content: GuidanceContent): Promise<void> {
    lastLogged = { status: describeStatus(content), timeMs: clock.getNowMs() };
    const figures = [content.title, content.distance, content.bearing].filter(Boolean).join(", ");
    appendLog(`Lock screen: ${figures}. ${lastLogged.status}`);
    return Promise.resolve();
  }

  return {
    actions: {
      subscribe: () => () => undefined,
      buildActionUrl: buildWidgetLink,
      publishDestinations: () => Promise.resolve(),
    },
    guidance: {
      start: logGuidance,
      update(content) {
        const isRoutine =
          lastLogged?.status === describeStatus(content) &&
          clock.getNowMs() - lastLogged.timeMs < UPDATE_LOG_INTERVAL_MS;
        return isRoutine ? Promise.resolve() : logGuidance(content);
      },
      stop() {
        if (lastLogged) appendLog("Lock screen cleared");
        lastLogged = null;
        return Promise.resolve();
      },
    },
    widgets: {
      publishSnapshot: ({ camp, weather }) =>
        appendLog(`Widgets: Camp “${camp.summary}”, Weather “${weather.summary}”`),
    },
  };
}
