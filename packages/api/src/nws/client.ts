import type { LatLon } from "@slipface/shared/geo";
import type { WeatherAlert } from "@slipface/shared/weather";
import pRetry, { AbortError } from "p-retry";
import { z } from "zod";
import { describeError, type Logger } from "../logging";
import { alertsSchema } from "./alerts";
import { forecastSchema, type Forecast } from "./forecast";
import { gridSchema, type Grid } from "./grid";
import { observationSchema, type Observation } from "./observation";

/** The two weather stations nearest to the dunes. */
const STATION_IDS = ["QCAC1", "BTTC1"];
const RETRY_COUNT = 2;

const pointsSchema = z.object({
  properties: z.object({ forecast: z.url(), forecastHourly: z.url(), forecastGridData: z.url() }),
});

/** Endpoints fail independently; null marks one that did. */
export interface ForecastProducts {
  forecast: Forecast | null;
  hourly: Forecast | null;
  grid: Grid | null;
}

export interface NwsProducts extends ForecastProducts {
  alerts: WeatherAlert[] | null;
  observations: Observation[];
}

export interface NwsClient {
  /** Settles within timeoutMs and never rejects. */
  fetchProducts(position: LatLon): Promise<NwsProducts>;
}

export interface NwsClientOptions {
  baseUrl: string;
  userAgent: string;
  /** The deadline for all requests of one fetchProducts call, retries included. */
  timeoutMs: number;
  retryDelayMs: number;
  logger: Logger;
}

interface RequestContext extends NwsClientOptions {
  signal: AbortSignal;
}

async function fetchJson(url: string, { userAgent, signal }: RequestContext): Promise<unknown> {
  const headers = { "User-Agent": userAgent, Accept: "application/geo+json" };
  const response = await fetch(url, { headers, signal });
  if (response.ok) return response.json();

  await response.body?.cancel();
  const message = `HTTP status ${response.status}`;
  // AbortError stops the retries.
  throw response.status >= 500 ? new Error(message) : new AbortError(message);
}

async function fetchProduct<Product>(
  productName: string,
  url: string,
  schema: z.ZodType<Product>,
  context: RequestContext,
): Promise<Product | null> {
  const { signal, retryDelayMs, logger } = context;
  try {
    const retryOptions = { retries: RETRY_COUNT, minTimeout: retryDelayMs, signal };
    return schema.parse(await pRetry(() => fetchJson(url, context), retryOptions));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : describeError(error);
    logger.warn(`NWS ${productName} request failed: ${cause}`);
    return null;
  }
}

/** Moves a URL from a response onto `baseUrl`, so that a proxy also receives the linked requests. */
function rebaseUrl(url: string, baseUrl: string): string {
  if (url.startsWith(`${baseUrl}/`)) return url;
  const { pathname, search } = new URL(url);
  return baseUrl + pathname + search;
}

async function fetchForecasts(point: string, context: RequestContext): Promise<ForecastProducts> {
  const { baseUrl } = context;
  const points = await fetchProduct("points", `${baseUrl}/points/${point}`, pointsSchema, context);
  if (!points) return { forecast: null, hourly: null, grid: null };

  const urls = points.properties;
  const [forecast, hourly, grid] = await Promise.all([
    fetchProduct("forecast", rebaseUrl(urls.forecast, baseUrl), forecastSchema, context),
    fetchProduct("hourly", rebaseUrl(urls.forecastHourly, baseUrl), forecastSchema, context),
    fetchProduct("grid", rebaseUrl(urls.forecastGridData, baseUrl), gridSchema, context),
  ]);
  return { forecast, hourly, grid };
}

async function fetchObservations(context: RequestContext): Promise<Observation[]> {
  const observations = await Promise.all(
    STATION_IDS.map(async (stationId) => {
      const url = `${context.baseUrl}/stations/${stationId}/observations/latest`;
      const observation = await fetchProduct(stationId, url, observationSchema, context);
      return observation && { ...observation, stationId };
    }),
  );
  return observations.filter((observation) => observation !== null);
}

/** Creates a client for the National Weather Service API. */
export function createNwsClient(options: NwsClientOptions): NwsClient {
  return {
    async fetchProducts({ lat, lon }) {
      const context = { ...options, signal: AbortSignal.timeout(options.timeoutMs) };
      // The service redirects a point that has more than four decimals.
      const point = `${Number(lat.toFixed(4))},${Number(lon.toFixed(4))}`;
      const alertsUrl = `${options.baseUrl}/alerts/active?point=${point}`;
      const [forecasts, alerts, observations] = await Promise.all([
        fetchForecasts(point, context),
        fetchProduct("alerts", alertsUrl, alertsSchema, context),
        fetchObservations(context),
      ]);
      return { ...forecasts, alerts, observations };
    },
  };
}
