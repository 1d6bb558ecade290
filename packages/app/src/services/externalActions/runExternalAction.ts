import { getPlacePosition, type Place } from "@slipface/catalog";
import { findContainingClosures } from "@slipface/shared/closures";
import type { LatLon } from "@slipface/shared/geo";
import type { GuidanceTarget } from "@slipface/shared/guidance";
import { markCamp } from "../camp/campService";
import { AREA_INDEX } from "../closures/areaIndex";
import { startGuidance } from "../guidance/guidanceService";
import { resumeRecording, startRecording } from "../recording/recordingService";
import { requestRoute } from "../routeRequests";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { dropWaypoint } from "../waypoints/dropWaypoint";
import type { ExternalAction } from "./externalAction";
import { matchVoiceDestinations } from "./voiceDestinations";

/** Never stops a ride, since the button may have been pressed in a pocket. */
async function recordRide(services: Services): Promise<void> {
  const { stores, t } = services;
  const { status, endReason } = stores.recording.getState();
  requestRoute(services, "/record");
  if (status === "idle") await startRecording(services);
  else if (status === "recording")
    showToast(services, { message: t("surfaces.actions.alreadyRecording") });
  else if (endReason === null) await resumeRecording(services);
  else showToast(services, { message: t("surfaces.actions.unsavedRide") });
}

/** A destination inside a closure opens `detailRoute` instead, whose Go button asks first. */
async function guideToTarget(
  services: Services,
  target: GuidanceTarget,
  position: LatLon,
  detailRoute: string,
): Promise<void> {
  if (findContainingClosures(AREA_INDEX, position).length > 0) {
    showToast(services, { message: services.t("closures.destinationInside") });
    requestRoute(services, detailRoute);
  } else if (await startGuidance(services, target)) {
    requestRoute(services, "/guidance");
  }
}

async function guideToCamp(services: Services): Promise<void> {
  const { camp } = services.stores.camp.getState();
  if (camp) await guideToTarget(services, { type: "camp" }, camp, "/camp");
  else requestRoute(services, "/camp");
}

function guideToPlace(services: Services, place: Place): Promise<void> {
  const position = getPlacePosition(place, services.devices.clock.getNowMs());
  return guideToTarget(
    services,
    { type: "place", refId: place.id },
    position,
    `/place/${place.id}`,
  );
}

async function guideToNamedDestination(services: Services, name: string): Promise<void> {
  const [destination, ...otherDestinations] = matchVoiceDestinations(name);
  if (destination === "camp") return guideToCamp(services);
  if (destination && otherDestinations.length === 0) return guideToPlace(services, destination);

  const messageKey = destination
    ? "surfaces.actions.ambiguousPlace"
    : "surfaces.actions.unknownPlace";
  if (name) showToast(services, { message: services.t(messageKey, { name }) });
  requestRoute(services, "/places");
}

/** Runs an action that is trusted or confirmed. */
export async function runExternalAction(services: Services, action: ExternalAction): Promise<void> {
  switch (action.name) {
    case "mark-camp":
      await markCamp(services);
      break;
    case "drop-waypoint":
      await dropWaypoint(services);
      break;
    case "record-ride":
      await recordRide(services);
      break;
    case "navigate":
      await guideToNamedDestination(services, action.destination);
      break;
  }
}
