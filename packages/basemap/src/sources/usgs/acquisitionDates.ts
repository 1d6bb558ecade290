import type { Bounds } from "@slipface/shared/geo";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import * as z from "zod";
import { createOperationUrl, fetchWithRetries, getCachePath, type RequestPolicy } from "./client";

const catalogSchema = z.object({
  features: z.array(
    z.object({ attributes: z.object({ acquisition_date: z.number().nullable() }) }),
  ),
});

const MONTH_FORMAT = new Intl.DateTimeFormat("en-US", {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});

/** Returns the period of the photographs in a NAIP catalog response, such as "May 2022 to June 2022". */
export function parseAcquisitionPeriod(catalog: unknown): string {
  const features = catalogSchema.safeParse(catalog).data?.features ?? [];
  // Overview images have no date.
  const timesMs = features.flatMap(({ attributes }) => attributes.acquisition_date ?? []);
  if (timesMs.length === 0) throw new Error("the catalog lists no acquisition_date");
  const firstMonth = MONTH_FORMAT.format(Math.min(...timesMs));
  const lastMonth = MONTH_FORMAT.format(Math.max(...timesMs));
  return firstMonth === lastMonth ? firstMonth : `${firstMonth} to ${lastMonth}`;
}

/** The answer is cached with the photographs, so it describes them after the service has newer ones. */
export async function loadAcquisitionPeriod(
  serviceUrl: string,
  { west, south, east, north }: Bounds,
  cacheDirectory: string,
  policy: RequestPolicy,
): Promise<string> {
  const url = createOperationUrl(serviceUrl, "query", {
    geometry: [west, south, east, north].join(","),
    geometryType: "esriGeometryEnvelope",
    inSR: "4326",
    spatialRel: "esriSpatialRelIntersects",
    outFields: "acquisition_date",
    // A response holds 50 records at most, and the area has more photographs than that.
    returnDistinctValues: "true",
    returnGeometry: "false",
    f: "json",
  });
  const cachePath = getCachePath(cacheDirectory, url, "txt");
  if (existsSync(cachePath)) return readFileSync(cachePath, "utf8");
  const period = await fetchWithRetries(
    url,
    (body) => parseAcquisitionPeriod(JSON.parse(body.toString())),
    policy,
  );
  writeFileSync(cachePath, period);
  return period;
}
