import { readFileSync } from "node:fs";
import type { NwsEndpoint } from "../support/loopbackNws";
import { startTestApi } from "../support/testApi";

export function readRecording(name: string) {
  return JSON.parse(
    readFileSync(`${process.env.REFERENCE_DATA_DIRECTORY}/nws/${name}.json`, "utf8"),
  );
}

/** Starts the API at the time `now`, with NWS replaying `bodies` and synthetic data elsewhere. */
export async function startReplay(now: string, ...bodies: [NwsEndpoint, unknown][]) {
  const api = await startTestApi({ nowMs: Date.parse(now) });
  api.nws.setReplies("QCAC1", { status: 404 });
  for (const [endpoint, body] of bodies) api.nws.setReplies(endpoint, { body });
  return api;
}
