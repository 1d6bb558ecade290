import { computeBearingDeg, computeDistanceM, type LatLon } from "@slipface/shared/geo";
import { formatBearing, formatDistance, joinQuantity } from "@slipface/shared/units";
import { getElement } from "./elements";

const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 10_000, timeout: 30_000 };

function setStatus(text: string): void {
  const status = getElement("location-status");
  // Rewriting a live region with the same text can repeat its announcement.
  if (status.textContent !== text) status.textContent = text;
}

function showDirection(viewer: LatLon, spot: LatLon): void {
  const distanceM = computeDistanceM(viewer, spot);
  const bearingDeg = computeBearingDeg(viewer, spot);
  getElement("distance").textContent = joinQuantity(formatDistance(distanceM, "imperial"));
  getElement("metric-distance").textContent = joinQuantity(formatDistance(distanceM, "metric"));
  getElement("bearing").textContent = formatBearing(bearingDeg);
  getElement("arrow").style.transform = `rotate(${bearingDeg}deg)`;
  getElement("direction").hidden = false;
  setStatus("This is a straight line. It may cross closed areas, a highway or the railway.");
}

function watchViewerPosition(spot: LatLon): void {
  getElement("locate").hidden = true;
  setStatus("Finding your location…");
  navigator.geolocation.watchPosition(
    ({ coords }) => showDirection({ lat: coords.latitude, lon: coords.longitude }, spot),
    (error) => {
      if (error.code === error.PERMISSION_DENIED) {
        getElement("direction").hidden = true;
        getElement("locate").hidden = false;
        setStatus("Location is off for this page. Allow it in your browser to see the distance.");
      } else {
        // The watch stays active after any other error.
        setStatus("Waiting for GPS…");
      }
    },
    WATCH_OPTIONS,
  );
}

/** Offers the distance and bearing to `spot`, and shows them at once if location is already allowed. */
export async function enableDirection(spot: LatLon): Promise<void> {
  const button = getElement("locate");
  button.hidden = false;
  button.addEventListener("click", () => watchViewerPosition(spot));
  setStatus("Your location stays in your browser.");

  const permission = await navigator.permissions.query({ name: "geolocation" });
  if (permission.state === "granted") watchViewerPosition(spot);
}
