import type { LatLon } from "@slipface/shared/geo";

/** Arbitrary positions for the simulated rider; none marks a real feature. */
export const POSITION_PRESETS = {
  "Open dunes": { lat: 32.957, lon: -115.103 },
  "2 km south": { lat: 32.939, lon: -115.103 },
  "Near Gecko Road": { lat: 32.943, lon: -115.137 },
  "In the wilderness": { lat: 33.0, lon: -115.135 },
  "South dunes": { lat: 32.745, lon: -114.885 },
  "Off the map": { lat: 32.79, lon: -115.56 },
} satisfies Record<string, LatLon>;
