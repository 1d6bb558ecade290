import { getCompassPoint, roundBearingDeg, type Offset } from "@slipface/shared/geo";
import type { UnitSystem } from "@slipface/shared/schemas";
import {
  DAY_MS,
  formatBearing,
  formatDistance,
  formatDuration,
  formatLength,
  formatSpeed,
  formatTemperature,
  HOUR_MS,
  joinQuantity,
  MINUTE_MS,
  SECOND_MS,
  splitDuration,
  type Quantity,
} from "@slipface/shared/units";
import type { TFunction } from "i18next";

/** A figure in the forms that the interface needs: "1.2" and "mi", "1.2 mi", "1.2 miles". */
export interface Figure {
  value: string;
  unit: string;
  text: string;
  spoken: string;
}

/** Formats values in the rider's units. A missing value gives a dash. */
export interface Formatter {
  formatDistance: (distanceM: number | null | undefined) => Figure;
  formatLength: (lengthM: number | null | undefined) => Figure;
  formatSpeed: (speedMps: number | null | undefined) => Figure;
  formatTemperature: (temperatureF: number | null | undefined) => Figure;
  formatBearing: (bearingDeg: number | null | undefined) => Figure;
  formatDuration: (durationS: number | null | undefined) => Figure;
  /** Formats a distance with its compass point: "1.3 mi SW". */
  formatOffset: (offset: Offset | null) => Figure;
  /** Spells out a compass point: "southwest". */
  formatDirection: (bearingDeg: number) => string;
  formatAge: (ageMs: number) => string;
}

const JUST_NOW_MS = 10 * SECOND_MS;

export function createFormatter(t: TFunction, units: UnitSystem): Formatter {
  function describeMissing(): Figure {
    return {
      value: t("common.noValue"),
      unit: "",
      text: t("common.noValue"),
      spoken: t("common.unknown"),
    };
  }

  function describeQuantity(
    amount: number | null | undefined,
    formatAmount: (amount: number, units: UnitSystem) => Quantity,
  ): Figure {
    if (typeof amount !== "number") return describeMissing();
    const quantity = formatAmount(amount, units);
    return {
      ...quantity,
      text: joinQuantity(quantity),
      spoken: t(`units.spoken.${quantity.unit}`, { value: quantity.value }),
    };
  }

  function formatDirection(bearingDeg: number): string {
    return t(`units.compass.${getCompassPoint(bearingDeg)}`);
  }

  return {
    formatDirection,
    formatDistance: (distanceM) => describeQuantity(distanceM, formatDistance),
    formatLength: (lengthM) => describeQuantity(lengthM, formatLength),
    formatSpeed: (speedMps) => describeQuantity(speedMps, formatSpeed),
    formatTemperature: (temperatureF) => describeQuantity(temperatureF, formatTemperature),
    formatBearing(bearingDeg) {
      if (typeof bearingDeg !== "number") return describeMissing();
      const degrees = roundBearingDeg(bearingDeg);
      return {
        value: `${degrees}°`,
        unit: getCompassPoint(bearingDeg),
        text: formatBearing(bearingDeg),
        spoken: t("units.spokenBearing", { degrees, direction: formatDirection(bearingDeg) }),
      };
    },
    formatDuration(durationS) {
      if (typeof durationS !== "number") return describeMissing();
      const text = formatDuration(durationS);
      const counts = splitDuration(durationS);
      const spokenUnits =
        counts.hours > 0 ? (["hours", "minutes"] as const) : (["minutes", "seconds"] as const);
      const spoken = spokenUnits
        .map((unit) => t(`units.duration.${unit}`, { count: counts[unit] }))
        .join(" ");
      return { value: text, unit: "", text, spoken };
    },
    formatOffset(offset) {
      if (!offset) return describeMissing();
      const { value, unit, text, spoken } = describeQuantity(offset.distanceM, formatDistance);
      // A zero distance has no direction.
      if (value === "0") return { value, unit, text, spoken };
      const compassPoint = getCompassPoint(offset.bearingDeg);
      return {
        value,
        unit: `${unit} ${compassPoint}`,
        text: `${text} ${compassPoint}`,
        spoken: `${spoken} ${formatDirection(offset.bearingDeg)}`,
      };
    },
    formatAge(ageMs) {
      if (ageMs < JUST_NOW_MS) return t("units.age.now");
      if (ageMs < MINUTE_MS)
        return t("units.age.seconds", { value: Math.floor(ageMs / SECOND_MS) });
      if (ageMs < HOUR_MS) return t("units.age.minutes", { value: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t("units.age.hours", { value: Math.floor(ageMs / HOUR_MS) });
      return t("units.age.days", { value: Math.floor(ageMs / DAY_MS) });
    },
  };
}
