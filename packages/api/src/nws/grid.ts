import { parse as parseDuration, toSeconds } from "iso8601-duration";
import { z } from "zod";
import {
  ANGLE_CONVERTERS,
  convertValue,
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  timestampSchema,
  type UnitConverters,
} from "./quantities";

export interface Interval {
  startMs: number;
  endMs: number;
}

export type GridLayer = (Interval & { value: number | null })[];

/** Reads "2027-01-15T12:00:00+00:00/PT3H". */
const intervalSchema = z
  .string()
  .transform((validTime) => validTime.split("/"))
  .pipe(z.tuple([timestampSchema, z.iso.duration()]))
  .transform(([start, duration]) => {
    const startMs = Date.parse(start);
    return { startMs, endMs: startMs + toSeconds(parseDuration(duration), new Date(0)) * 1000 };
  });

function createLayerSchema(converters: UnitConverters): z.ZodType<GridLayer> {
  return z
    .object({
      uom: z.string().default(""),
      values: z.array(z.object({ validTime: intervalSchema, value: z.number().nullable() })),
    })
    .nullish()
    .transform(
      (layer) =>
        layer?.values.map(({ validTime, value }) => ({
          ...validTime,
          value: convertValue(value, layer.uom, converters),
        })) ?? [],
    );
}

/** The body of forecastGridData, the only source of forecast gusts. */
export const gridSchema = z
  .object({
    properties: z.object({
      updateTime: timestampSchema,
      temperature: createLayerSchema(TEMPERATURE_CONVERTERS),
      windSpeed: createLayerSchema(SPEED_CONVERTERS),
      windGust: createLayerSchema(SPEED_CONVERTERS),
      windDirection: createLayerSchema(ANGLE_CONVERTERS),
    }),
  })
  .transform(({ properties }) => properties);

export type Grid = z.infer<typeof gridSchema>;
