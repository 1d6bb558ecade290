import { DAY_MS, HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import type { Services } from "../types";
import { buildWidgetSnapshot } from "./buildWidgetSnapshot";

// iOS grants a widget 40 to 70 background reloads a day. These allow 32 for an 8-hour ride, and 8 more.
const MAX_FAST_REFRESH_COUNT = 32;
const FAST_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const SLOW_REFRESH_INTERVAL_MS = 3 * HOUR_MS;

/** A change in any of these is published at once. Leaving the app is one: the widgets come into view. */
function listInputs({ stores }: Services): unknown[] {
  return [
    stores.camp.getState().camp,
    stores.weather.getState().cache,
    stores.settings.getState().units,
    stores.session.getState().isActive,
    stores.location.getState().fix !== null,
  ];
}

/** Publishes a snapshot if an input changed, or if the reload budget allows a newer position. */
export function syncWidgets(services: Services): void {
  const { devices, stores } = services;
  const published = stores.surfaces.getState().widgets;
  const nowMs = devices.clock.getNowMs();
  const inputs = listInputs(services);
  const refreshTimesMs = published.refreshTimesMs.filter((timeMs) => nowMs - timeMs < DAY_MS);

  if (inputs.every((input, index) => input === published.inputs[index])) {
    const intervalMs =
      refreshTimesMs.length < MAX_FAST_REFRESH_COUNT
        ? FAST_REFRESH_INTERVAL_MS
        : SLOW_REFRESH_INTERVAL_MS;
    if (stores.session.getState().isActive || nowMs - published.publishedAtMs < intervalMs) return;
    refreshTimesMs.push(nowMs);
  }

  stores.surfaces.setState({ widgets: { inputs, publishedAtMs: nowMs, refreshTimesMs } });
  devices.surfaces.widgets.publishSnapshot(buildWidgetSnapshot(services));
}
