import type { LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";

export function NewWaypointSheet(props: { position: LatLon; onClose: () => void }): ReactNode {
  return props.position.lat;
}
