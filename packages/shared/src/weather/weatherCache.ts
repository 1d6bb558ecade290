import { z } from "zod";

export const FORECAST_DAY_COUNT = 5;
export const FORECAST_HOUR_COUNT = 24;

/** Common Alerting Protocol severities, most severe first. */
export const ALERT_SEVERITIES = ["Extreme", "Severe", "Moderate", "Minor", "Unknown"] as const;

const timestampSchema = z.iso.datetime({ offset: true });
const speedSchema = z.number().nonnegative();
const sourceSchema = z.enum(["observation", "forecast"]);

const conditionsSchema = z.object({
  tempF: z.number(),
  condition: z.string(),
  windMph: speedSchema,
  gustMph: speedSchema.nullable(),
  /** The direction that the wind comes from; null when it is calm, variable or unknown. */
  windDirDeg: z.number().min(0).max(360).nullable(),
});

const currentWeatherSchema = conditionsSchema.extend({
  /** A clear-sky estimate. */
  uvIndex: z.number().nonnegative(),
  /** The origin of tempF, windMph and windDirDeg. */
  source: sourceSchema,
  /** The origin of gustMph, which a station often omits. */
  gustSource: sourceSchema,
  /** Null when source is "forecast". */
  station: z.object({ id: z.string(), name: z.string(), observedAt: timestampSchema }).nullable(),
});

const hourlyForecastSchema = conditionsSchema.extend({ startsAt: timestampSchema });

const dailyForecastSchema = z.object({
  date: z.iso.date(),
  highF: z.number(),
  /** The low of the night that follows the day. */
  lowF: z.number(),
  condition: z.string(),
  maxWindMph: speedSchema,
});

const weatherAlertSchema = z.object({
  id: z.string(),
  event: z.string(),
  headline: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  /** When the hazard begins, if stated. */
  onset: timestampSchema.nullable(),
  /** When the hazard ends. */
  expires: timestampSchema,
  description: z.string(),
  instruction: z.string().nullable(),
});

/** The body of GET /weather, which the app also saves for offline use. */
export const weatherCacheSchema = z.object({
  /** When the server fetched the data from the National Weather Service. */
  fetchedAt: timestampSchema,
  current: currentWeatherSchema,
  sunset: timestampSchema,
  hourly: z.array(hourlyForecastSchema).max(FORECAST_HOUR_COUNT),
  daily: z.array(dailyForecastSchema).length(FORECAST_DAY_COUNT),
  alerts: z.array(weatherAlertSchema),
  /** False when the alerts request failed: an empty `alerts` then does not mean "no alerts". */
  alertsAvailable: z.boolean(),
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;
export type CurrentWeather = z.infer<typeof currentWeatherSchema>;
export type HourlyForecast = z.infer<typeof hourlyForecastSchema>;
export type DailyForecast = z.infer<typeof dailyForecastSchema>;
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;
