import { convertToLatLon } from "@slipface/shared/geo";
import { z } from "zod";
import {
  ANGLE_CONVERTERS,
  createQuantitySchema,
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  timestampSchema,
} from "./quantities";

/** The body of /stations/{id}/observations/latest. */
export const observationSchema = z
  .object({
    geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
    properties: z.object({
      stationName: z.string().nullish(),
      timestamp: timestampSchema,
      textDescription: z.string().nullish(),
      temperature: createQuantitySchema(TEMPERATURE_CONVERTERS),
      windSpeed: createQuantitySchema(SPEED_CONVERTERS),
      windGust: createQuantitySchema(SPEED_CONVERTERS),
      windDirection: createQuantitySchema(ANGLE_CONVERTERS),
    }),
  })
  .transform(({ geometry, properties }) => ({
    position: convertToLatLon(geometry.coordinates),
    stationName: properties.stationName ?? null,
    observedAt: properties.timestamp,
    condition: properties.textDescription ?? "",
    tempF: properties.temperature,
    windMph: properties.windSpeed,
    gustMph: properties.windGust,
    // A station reports direction 0 in calm air.
    windDirDeg: properties.windSpeed === 0 ? null : properties.windDirection,
  }));

export type Observation = z.infer<typeof observationSchema> & { stationId: string };
