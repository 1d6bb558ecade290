import { z } from "zod";
import {
  compassPointSchema,
  convertValue,
  createQuantitySchema,
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  timestampSchema,
  windTextSchema,
} from "./quantities";

const numericTextSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .transform(Number);

const temperatureSchema = z.union([
  z
    .object({ temperature: z.number().or(numericTextSchema), temperatureUnit: z.enum(["F", "C"]) })
    .transform(({ temperature, temperatureUnit }) => ({
      tempF: convertValue(temperature, `deg${temperatureUnit}`, TEMPERATURE_CONVERTERS),
    })),
  z
    .object({ temperature: createQuantitySchema(TEMPERATURE_CONVERTERS) })
    .transform(({ temperature }) => ({ tempF: temperature })),
]);

const periodSchema = z
  .object({
    startTime: timestampSchema,
    endTime: timestampSchema,
    isDaytime: z.boolean(),
    windSpeed: windTextSchema.or(createQuantitySchema(SPEED_CONVERTERS)),
    windDirection: compassPointSchema,
    shortForecast: z.string().nullish(),
  })
  .transform((period) => ({
    // startTime carries the forecast point's own UTC offset.
    localDate: period.startTime.slice(0, 10),
    startMs: Date.parse(period.startTime),
    endMs: Date.parse(period.endTime),
    isDaytime: period.isDaytime,
    windMph: period.windSpeed,
    windDirDeg: period.windDirection,
    condition: period.shortForecast ?? "",
  }))
  .and(temperatureSchema);

/** The body of the 12-hour forecast and of the hourly forecast. */
export const forecastSchema = z
  .object({ properties: z.object({ updateTime: timestampSchema, periods: z.array(periodSchema) }) })
  .transform(({ properties }) => properties);

export type Forecast = z.infer<typeof forecastSchema>;
export type ForecastPeriod = z.infer<typeof periodSchema>;
