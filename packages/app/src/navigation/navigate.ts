import type { LatLon } from "@slipface/shared/geo";
import { router, type Href } from "expo-router";

/** Goes back, or to the map when a link opened the screen with nothing below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes every stacked screen, then opens `href`. Use it to reach a tab from anywhere. */
export function navigateFromRoot(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** Shows the Map tab, centered on `position` if one is given. */
export function navigateToMap(position?: LatLon): void {
  navigateFromRoot({ pathname: "/", params: position && { lat: position.lat, lon: position.lon } });
}
