import { computeOffset, getCompassPoint } from "@slipface/shared/geo";
import { STALE_FIX_AGE_MS } from "@slipface/shared/location";
import { MPS_PER_MPH } from "@slipface/shared/units";
import { buildWeatherView, computeSunValues, STALE_WEATHER_AGE_MS } from "@slipface/shared/weather";
import { createFormatter, type Formatter } from "../../i18n/createFormatter";
import { formatDateTime, formatTime } from "../../i18n/dates";
import type { ButtonActionName } from "../externalActions/externalAction";
import type { Services } from "../types";
import { WEATHER_POSITION } from "../weather/weatherPosition";
import type { WidgetReading, WidgetSnapshot } from "./surfaceDevices";

function buildActionUrl({ devices, stores }: Services, name: ButtonActionName): string {
  return devices.surfaces.actions.buildActionUrl(name, stores.surfaces.getState().linkToken);
}

function describeTime(
  { t }: Services,
  measuredAtMs: number,
  staleAgeMs: number,
): WidgetReading["time"] {
  return {
    measuredAtMs,
    staleAtMs: measuredAtMs + staleAgeMs,
    text: formatDateTime(measuredAtMs),
    ageSuffix: t("surfaces.widgets.ageSuffix"),
  };
}

function buildCampReading(services: Services, formatter: Formatter): WidgetReading {
  const { stores, t } = services;
  const { camp } = stores.camp.getState();
  const { fix } = stores.location.getState();
  const frame = { url: "slipface://camp", icon: "camp", title: t("camp.name") } as const;
  if (!camp || !fix) {
    const prompt = t(camp ? "surfaces.widgets.noDistance" : "surfaces.widgets.markCamp");
    const url = camp ? frame.url : buildActionUrl(services, "mark-camp");
    return { ...frame, url, headline: prompt, isPrompt: true, summary: prompt, details: [] };
  }

  const offset = computeOffset(fix, camp);
  const distance = formatter.formatDistance(offset.distanceM);
  const bearing = formatter.formatBearing(offset.bearingDeg);
  return {
    ...frame,
    headline: distance.text,
    isPrompt: false,
    summary: formatter.formatOffset(offset).text,
    details: distance.value === "0" ? [] : [{ icon: "compass", text: bearing.text }],
    time: describeTime(services, fix.t, STALE_FIX_AGE_MS),
  };
}

function buildWeatherReading(services: Services, formatter: Formatter): WidgetReading {
  const { devices, stores, t } = services;
  const { cache } = stores.weather.getState();
  const frame = {
    url: "slipface://weather",
    icon: "weather",
    title: t("common.tabs.weather"),
  } as const;
  const nowMs = devices.clock.getNowMs();
  const { sunset } = computeSunValues(nowMs, WEATHER_POSITION);
  const sunsetDetail = {
    icon: "sunset",
    text: t("surfaces.widgets.sunset", { time: formatTime(sunset) }),
  } as const;
  if (!cache) {
    const prompt = t("surfaces.widgets.noForecast");
    return { ...frame, headline: prompt, isPrompt: true, summary: prompt, details: [sunsetDetail] };
  }

  const { current } = buildWeatherView(cache, nowMs, WEATHER_POSITION);
  const { condition, tempF, windMph, windDirDeg } = current;
  const temperature = formatter.formatTemperature(tempF).text;
  const speed = formatter.formatSpeed(windMph * MPS_PER_MPH).text;
  const wind = windDirDeg === null ? speed : `${speed} ${getCompassPoint(windDirDeg)}`;
  return {
    ...frame,
    title: condition || frame.title,
    headline: temperature,
    isPrompt: false,
    summary: `${temperature} · ${wind}`,
    details: [{ icon: "wind", text: wind }, sunsetDetail],
    time: describeTime(services, Date.parse(cache.fetchedAt), STALE_WEATHER_AGE_MS),
  };
}

export function buildWidgetSnapshot(services: Services): WidgetSnapshot {
  const { stores, t } = services;
  const formatter = createFormatter(t, stores.settings.getState().units);
  return {
    camp: buildCampReading(services, formatter),
    weather: buildWeatherReading(services, formatter),
    buttons: [
      { url: buildActionUrl(services, "mark-camp"), icon: "camp", label: t("camp.mark") },
      {
        url: buildActionUrl(services, "drop-waypoint"),
        icon: "waypoint",
        label: t("waypoints.drop"),
      },
      {
        url: buildActionUrl(services, "record-ride"),
        icon: "record",
        label: t("common.tabs.record"),
      },
    ],
  };
}
