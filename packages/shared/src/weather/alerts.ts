import type { WeatherAlert, WeatherCache } from "./weatherCache";

export interface AlertParagraph {
  /** The upper-case label of a "* WHAT...text" paragraph. */
  heading: string | null;
  text: string;
}

const HEADING_PATTERN = /^(?:\* )?([A-Z][A-Z /]{2,24})\.\.\.(?=\S)/;

export function dropEndedAlerts(alerts: readonly WeatherAlert[], nowMs: number): WeatherAlert[] {
  return alerts.filter((alert) => Date.parse(alert.expires) > nowMs);
}

/** Keeps the alerts of `previous` that are still in force when the alerts request of `next` failed. */
export function retainKnownAlerts(next: WeatherCache, previous: WeatherCache | null): WeatherCache {
  if (next.alertsAvailable || next.alerts.length > 0 || !previous) return next;
  return { ...next, alerts: dropEndedAlerts(previous.alerts, Date.parse(next.fetchedAt)) };
}

/** Splits an alert's hard-wrapped bulletin text into paragraphs that can reflow. */
export function parseAlertText(bulletinText: string): AlertParagraph[] {
  return bulletinText
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .map((paragraph) => ({
      heading: HEADING_PATTERN.exec(paragraph)?.[1] ?? null,
      text: paragraph.replace(HEADING_PATTERN, ""),
    }));
}
