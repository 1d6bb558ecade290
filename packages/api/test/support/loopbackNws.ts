import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import {
  buildAlertsResponse,
  buildForecastResponse,
  buildGridResponse,
  buildHourlyResponse,
  buildObservationResponse,
  buildPointsResponse,
} from "./nwsResponses";

const POINT = String.raw`-?\d+(\.\d{1,4})?,-?\d+(\.\d{1,4})?`;
const GRID = String.raw`/gridpoints/\w+/\d+,\d+`;
const URL_PATTERNS = [
  ["points", `/points/${POINT}`],
  ["forecast", `${GRID}/forecast`],
  ["hourly", `${GRID}/forecast/hourly`],
  ["grid", GRID],
  ["alerts", `/alerts/active\\?point=${POINT}`],
  ["QCAC1", "/stations/QCAC1/observations/latest"],
  ["BTTC1", "/stations/BTTC1/observations/latest"],
] as const;

export type NwsEndpoint = (typeof URL_PATTERNS)[number][0];
/** A string body is sent verbatim; "hang" never responds. */
export type NwsReply = { status?: number; body?: unknown } | "hang";

export interface LoopbackNws {
  baseUrl: string;
  /** Sets the next replies of `endpoint`. The last one repeats. */
  setReplies(endpoint: NwsEndpoint, ...replies: NwsReply[]): void;
  getRequests(endpoint: NwsEndpoint): IncomingMessage[];
  stop(): Promise<void>;
}

function findEndpoint({ url = "" }: IncomingMessage): NwsEndpoint | undefined {
  return URL_PATTERNS.find(([, pattern]) => new RegExp(`^${pattern}$`).test(url))?.[0];
}

/** Starts a stand-in for api.weather.gov on a free loopback port, with data issued at `nowMs`. */
export async function startLoopbackNws(nowMs: number): Promise<LoopbackNws> {
  const requests: IncomingMessage[] = [];
  const replyQueues: Record<NwsEndpoint, NwsReply[]> = {
    points: [{ body: buildPointsResponse() }],
    forecast: [{ body: buildForecastResponse(nowMs) }],
    hourly: [{ body: buildHourlyResponse(nowMs) }],
    grid: [{ body: buildGridResponse(nowMs) }],
    alerts: [{ body: buildAlertsResponse(nowMs) }],
    QCAC1: [{ body: buildObservationResponse(nowMs) }],
    BTTC1: [{ status: 404 }],
  };

  const server = createServer((request, response) => {
    requests.push(request);
    const endpoint = findEndpoint(request);
    const queue = endpoint ? replyQueues[endpoint] : [];
    const reply = (queue.length > 1 ? queue.shift() : queue[0]) ?? { status: 404 };
    if (reply === "hang") return;

    const { status = 200, body = { status } } = reply;
    response.writeHead(status, { "Content-Type": "application/geo+json" });
    response.end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setReplies(endpoint, ...replies) {
      replyQueues[endpoint] = replies;
    },
    getRequests: (endpoint) => requests.filter((request) => findEndpoint(request) === endpoint),
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
