// Schemas that read each of the service's representations of a value and output °F, mph or degrees.
import { convertToFahrenheit, MPS_PER_KPH, MPS_PER_MPH } from "@slipface/shared/units";
import { z } from "zod";

const MPS_PER_KNOT = 1852 / 3600;
const COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
/** Captures the upper value of "10 mph" and of "2 to 13 mph". */
const WIND_TEXT_PATTERN = /(\d+(?:\.\d+)?) (mph|km\/h)$/;
/** MADIS quality control marks a rejected reading with X and a subjectively bad one with B. */
const REJECTED_QUALITY_PATTERN = /[XB]$/;

export type UnitConverters = Partial<Record<string, (value: number) => number>>;

export const TEMPERATURE_CONVERTERS: UnitConverters = {
  degF: (value) => value,
  degC: convertToFahrenheit,
};

export const SPEED_CONVERTERS: UnitConverters = {
  mph: (value) => value,
  "km_h-1": (value) => (value * MPS_PER_KPH) / MPS_PER_MPH,
  "m_s-1": (value) => value / MPS_PER_MPH,
  kt: (value) => (value * MPS_PER_KNOT) / MPS_PER_MPH,
};

export const ANGLE_CONVERTERS: UnitConverters = { "degree_(angle)": (value) => value };

/** Converts by `unitCode` ("wmoUnit:degC") and rounds. An unknown unit gives null, not a guess. */
export function convertValue(
  value: number | null,
  unitCode: string,
  converters: UnitConverters,
): number | null {
  const convert = converters[unitCode.slice(unitCode.indexOf(":") + 1)];
  return value === null || !convert ? null : Math.round(convert(value));
}

/** Reads a quantitative value, or the upper end of a range. */
export function createQuantitySchema(converters: UnitConverters): z.ZodType<number | null> {
  return z
    .object({
      unitCode: z.string(),
      value: z.number().nullish(),
      maxValue: z.number().nullish(),
      qualityControl: z.string().nullish(),
    })
    .nullish()
    .transform((quantity) => {
      if (!quantity || REJECTED_QUALITY_PATTERN.test(quantity.qualityControl ?? "")) return null;
      return convertValue(
        quantity.maxValue ?? quantity.value ?? null,
        quantity.unitCode,
        converters,
      );
    });
}

export const windTextSchema = z.string().transform((text) => {
  const [, speed, unit] = WIND_TEXT_PATTERN.exec(text) ?? [];
  if (speed === undefined) return null;
  return convertValue(Number(speed), unit === "mph" ? "mph" : "km_h-1", SPEED_CONVERTERS);
});

export const compassPointSchema = z
  .string()
  .nullish()
  .transform((compassPoint) => {
    const pointIndex = COMPASS_POINTS.indexOf(compassPoint ?? "");
    return pointIndex < 0 ? null : (pointIndex * 360) / COMPASS_POINTS.length;
  });

export const timestampSchema = z.iso.datetime({ offset: true });
