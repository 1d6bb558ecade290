import { importLibrary, setOptions } from "@googlemaps/js-api-loader";
import type { LatLon } from "@slipface/shared/geo";

declare global {
  interface Window {
    /** Google's script calls this when it rejects the key. */
    gm_authFailure?: () => void;
  }
}

/** Draws `spot` on Google's map. `container` is transparent while inert, which shows the illustration. */
export async function showGoogleMap(
  container: HTMLElement,
  spot: LatLon,
  key: string,
): Promise<void> {
  window.gm_authFailure = () => container.remove();
  // Without authReferrerPolicy, Google's script sends the page's whole URL to check the key.
  setOptions({ key, v: "quarterly", authReferrerPolicy: "origin" });
  const { Map: GoogleMap } = await importLibrary("maps");

  const center = { lat: spot.lat, lng: spot.lon };
  const map = new GoogleMap(container, {
    center,
    zoom: 14,
    mapTypeId: "hybrid",
    disableDefaultUI: true,
    zoomControl: true,
    clickableIcons: false,
  });
  // The data layer draws the standard pin; an advanced marker would need a map ID.
  map.data.add({ geometry: center });
  map.addListener("tilesloaded", () => container.removeAttribute("inert"));
}
