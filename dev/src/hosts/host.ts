import type { AppDatabase } from "@slipface/app/src/db/database";
import type { MapViewProps } from "@slipface/map";
import type { ComponentType } from "react";

/** What differs between running the dev entry on a phone and in a browser. */
export interface Host {
  database: AppDatabase;
  MapView: ComponentType<MapViewProps>;
}
