import type { TrackFile, TrackFileErrorCode } from "@slipface/shared/trackFiles";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ListedTrack } from "../db/trackRepository";

export type { ListedTrack };

export interface ImportSummary extends Omit<TrackFile, "tracks" | "waypoints"> {
  addedTrackIds: string[];
  addedWaypointCount: number;
  duplicateTrackCount: number;
  duplicateWaypointCount: number;
}

export interface ImportFailure {
  code: TrackFileErrorCode | "unreadable" | "storage";
  lineNumber: number | null;
}

export type ImportPhase =
  | { status: "running"; fraction: number }
  | { status: "completed"; summary: ImportSummary }
  | { status: "failed"; failure: ImportFailure };

export type ImportJob = ImportPhase & { id: string; fileName: string };

export interface TrackState {
  tracks: ListedTrack[];
  importJob: ImportJob | null;
}

export function createTrackStore(): StoreApi<TrackState> {
  return createStore<TrackState>(() => ({ tracks: [], importJob: null }));
}
