import { findCrossings } from "@slipface/shared/closures";
import { computeOffset, roundBearingDeg, type LatLon } from "@slipface/shared/geo";
import { getReliableCourseDeg, isFixStale, STALE_FIX_AGE_MS } from "@slipface/shared/location";
import { createFormatter, type Formatter } from "../../i18n/createFormatter";
import { formatTime } from "../../i18n/dates";
import { AREA_INDEX, joinFeatureNames } from "../closures/areaIndex";
import { selectEnteredClosureNames } from "../closures/closureAlertService";
import { selectFollowReadout } from "../following/selectFollowReadout";
import { resolveDestination } from "../guidance/resolveDestination";
import type { Services } from "../types";
import type { GuidanceContent, GuidanceWarning } from "./surfaceDevices";

/** What straight-line guidance and following a track have in common. */
interface GuidanceReading {
  url: string;
  title: string;
  caption: string;
  distanceM: number | undefined;
  bearingDeg: number | undefined;
  hasArrived: boolean;
  warnings: GuidanceWarning[];
}

function listCrossingWarnings({ t }: Services, from: LatLon, to: LatLon): GuidanceWarning[] {
  const { closures, hazards } = findCrossings(AREA_INDEX, from, to);
  const warnings: GuidanceWarning[] = [];
  if (closures.length > 0) warnings.push({ kind: "closure", text: t("closures.crossing") });
  if (hazards.length > 0) {
    const text = t("closures.hazardCrossing", { names: joinFeatureNames(hazards) });
    warnings.push({ kind: "warning", text });
  }
  return warnings;
}

function readStraightLine(services: Services): GuidanceReading | null {
  const { stores, t } = services;
  const destination = resolveDestination(services);
  if (!destination) return null;

  const { fix } = stores.location.getState();
  const offset = fix && computeOffset(fix, destination);
  const hasArrived = stores.guidance.getState().arrivedAtMs !== null;
  const captionKey = destination.isApproximate
    ? "guidance.approximate"
    : "surfaces.guidance.straightLine";
  return {
    url: "slipface://guidance",
    title: destination.name,
    caption: t(hasArrived ? "guidance.arrived" : captionKey),
    distanceM: offset?.distanceM,
    bearingDeg: offset?.bearingDeg,
    hasArrived,
    warnings: fix ? listCrossingWarnings(services, fix, destination) : [],
  };
}

function readFollowedTrack(services: Services, formatter: Formatter): GuidanceReading | null {
  const { t } = services;
  const readout = selectFollowReadout(services);
  if (!readout) return null;

  const { direction, isFinished, isOffTrack, returnPoint } = readout;
  const offTrackText = returnPoint
    ? t("surfaces.guidance.offTrack", { offset: formatter.formatOffset(returnPoint).text })
    : t("following.offTrack");
  return {
    url: "slipface://follow",
    title: readout.name,
    caption: t(isFinished ? `following.finished.${direction}` : "surfaces.guidance.alongTrack"),
    distanceM: readout.remainingM,
    bearingDeg: readout.steeringTarget?.bearingDeg,
    hasArrived: isFinished,
    warnings: isOffTrack ? [{ kind: "warning", text: offTrackText }] : [],
  };
}

/** Being inside a closure comes first, and replaces the warning that the line crosses one. */
function listWarnings({ stores, t }: Services, { warnings }: GuidanceReading): GuidanceWarning[] {
  if (selectEnteredClosureNames(stores.closures.getState()) === null) return warnings;
  return [
    { kind: "closure", text: t("closures.inside") },
    ...warnings.filter(({ kind }) => kind !== "closure"),
  ];
}

/** The compass stops while the phone is locked, so the arrow is course-up when moving and north-up otherwise. */
function describeDirection(
  { stores, t }: Services,
  formatter: Formatter,
  { bearingDeg, caption, hasArrived }: GuidanceReading,
): Pick<GuidanceContent, "icon" | "arrowDeg" | "bearing" | "caption"> {
  const { fix } = stores.location.getState();
  if (hasArrived) return { icon: "arrived", arrowDeg: 0, bearing: "", caption };
  if (!fix || bearingDeg === undefined) {
    return { icon: "waiting", arrowDeg: 0, bearing: "", caption: t("location.waiting") };
  }
  const courseDeg = getReliableCourseDeg(fix);
  return {
    icon: "arrow",
    arrowDeg: roundBearingDeg(bearingDeg - (courseDeg ?? 0)),
    bearing: formatter.formatBearing(bearingDeg).text,
    caption: courseDeg === null ? t("surfaces.guidance.northUp", { caption }) : caption,
  };
}

/** Returns what the lock screen shows, or null if no guidance is running. */
export function buildGuidanceContent(services: Services): GuidanceContent | null {
  const { devices, stores, t } = services;
  const formatter = createFormatter(t, stores.settings.getState().units);
  const reading = readFollowedTrack(services, formatter) ?? readStraightLine(services);
  if (!reading) return null;

  const { fix } = stores.location.getState();
  const isStale = fix !== null && isFixStale(fix, devices.clock.getNowMs());
  const distance = formatter.formatDistance(reading.distanceM);
  return {
    ...describeDirection(services, formatter, reading),
    url: reading.url,
    title: reading.title,
    distance: distance.text,
    spokenDistance: distance.spoken,
    warnings: listWarnings(services, reading),
    isStale,
    staleAtMs: fix && !isStale ? fix.t + STALE_FIX_AGE_MS : null,
    staleCaption: fix ? t("surfaces.guidance.lastFix", { time: formatTime(fix.t) }) : "",
  };
}
