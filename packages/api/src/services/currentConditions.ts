import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import {
  convertHourToConditions,
  MAX_READING_AGE_MS,
  type CurrentConditions,
  type HourlyForecast,
} from "@slipface/shared/weather";
import type { Observation } from "../nws/observation";

function convertObservation(
  observation: Observation,
  hour: HourlyForecast | undefined,
): CurrentConditions | null {
  const { stationId, stationName, observedAt, tempF, windMph, gustMph, windDirDeg } = observation;
  if (tempF === null || windMph === null) return null;

  // A forecast gust below the measured wind is already disproved.
  const forecastGustMph = hour?.gustMph && hour.gustMph >= windMph ? hour.gustMph : null;
  return {
    tempF,
    // An automatic station without a sky sensor reports no condition.
    condition: observation.condition || (hour?.condition ?? ""),
    windMph,
    gustMph: gustMph ?? forecastGustMph,
    windDirDeg,
    source: "observation",
    gustSource: gustMph === null ? "forecast" : "observation",
    station: { id: stationId, name: stationName ?? stationId, observedAt },
  };
}

/** Selects the nearest station with a recent, complete observation, else this hour's forecast. */
export function selectCurrentConditions(
  observations: Observation[],
  hourly: HourlyForecast[],
  position: LatLon,
  nowMs: number,
): CurrentConditions | null {
  const currentHour = hourly.find((hour) => Date.parse(hour.startsAt) <= nowMs);
  const measuredConditions = observations
    .filter(({ observedAt }) => nowMs - Date.parse(observedAt) < MAX_READING_AGE_MS)
    .sort(
      (left, right) =>
        computeDistanceM(position, left.position) - computeDistanceM(position, right.position),
    )
    .map((observation) => convertObservation(observation, currentHour))
    .find((conditions) => conditions !== null);
  return measuredConditions ?? (currentHour ? convertHourToConditions(currentHour) : null);
}
