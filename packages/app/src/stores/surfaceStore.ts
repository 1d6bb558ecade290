import type { GuidanceTarget } from "@slipface/shared/guidance";
import { createStore, type StoreApi } from "zustand/vanilla";

/** What was last sent to the lock screen. */
export interface SentGuidance {
  target: GuidanceTarget;
  /** The content without `staleAtMs`. */
  visibleJson: string;
  staleAtMs: number | null;
  sentAtMs: number;
}

/** What the widgets were last built from. */
export interface PublishedWidgets {
  inputs: readonly unknown[];
  publishedAtMs: number;
  /** The times of the last day's reloads that only refreshed the position. */
  refreshTimesMs: readonly number[];
}

export interface SurfaceState {
  guidance: SentGuidance | null;
  isGuidanceRefused: boolean;
  widgets: PublishedWidgets;
  /** The secret that identifies a link as coming from one of the app's own widgets. */
  linkToken: string;
}

export function createSurfaceStore(): StoreApi<SurfaceState> {
  return createStore<SurfaceState>(() => ({
    guidance: null,
    isGuidanceRefused: false,
    widgets: { inputs: [], publishedAtMs: 0, refreshTimesMs: [] },
    linkToken: "",
  }));
}
