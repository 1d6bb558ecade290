import type { LatLon, LonLatPair } from "@slipface/shared/geo";
import type { LatLng } from "react-native-maps";

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function convertPath(path: readonly LonLatPair[]): LatLng[] {
  return path.map(([longitude, latitude]) => ({ latitude, longitude }));
}
