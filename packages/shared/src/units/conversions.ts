export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const MPS_PER_MPH = METERS_PER_MILE / 3600;
export const MPS_PER_KPH = 1000 / 3600;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function convertToCelsius(temperatureF: number): number {
  return ((temperatureF - 32) * 5) / 9;
}

export function convertToFahrenheit(temperatureC: number): number {
  return (temperatureC * 9) / 5 + 32;
}
