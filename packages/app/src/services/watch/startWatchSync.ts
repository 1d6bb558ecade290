import { buildPhoneContext } from "@slipface/shared/watch";
import pLimit from "p-limit";
import { listReceivedIds } from "../../db/watchRepository";
import { reportWriteError } from "../commitChanges";
import type { Services } from "../types";
import { WEATHER_POSITION } from "../weather/weatherPosition";
import { processInbox } from "./watchInbox";
import type { WatchLink } from "./watchLink";

function publishContext({ database, devices, stores }: Services, link: WatchLink): void {
  try {
    link.sendContext(
      buildPhoneContext({
        nowMs: devices.clock.getNowMs(),
        settings: stores.settings.getState(),
        camp: stores.camp.getState().camp,
        weatherCache: stores.weather.getState().cache,
        weatherPosition: WEATHER_POSITION,
        receivedIds: listReceivedIds(database),
      }),
    );
  } catch {
    // The use case that changed a store must not fail. The next sync sends the whole context again.
  }
}

/** Stores what the watch has sent, then acknowledges it. A file system error shows the storage banner. */
async function syncWatch(services: Services, link: WatchLink): Promise<void> {
  try {
    const files = link.listInboxFiles();
    if (files.length > 0) await processInbox(services, files);
  } catch (error) {
    reportWriteError(services, error);
  }
  publishContext(services, link);
}

/** Syncs now, then whenever either device has something new. It neither delays nor fails start-up. */
export function startWatchSync(services: Services): void {
  const { devices, stores } = services;
  const link = devices.watch;
  if (!link) return;

  // Overlapping scans would read a file that the other one deletes.
  const enqueueSync = pLimit(1);
  try {
    link.setListener(() => enqueueSync(syncWatch, services, link));
  } catch {
    // Without events, the inbox is still scanned at launch and on each return to the foreground.
  }
  devices.lifecycle.subscribe((isActive) => {
    if (isActive) void enqueueSync(syncWatch, services, link);
  });
  stores.camp.subscribe(() => publishContext(services, link));
  stores.settings.subscribe(() => publishContext(services, link));
  stores.weather.subscribe((state, previousState) => {
    if (state.cache !== previousState.cache) publishContext(services, link);
  });
  void enqueueSync(syncWatch, services, link);
}
