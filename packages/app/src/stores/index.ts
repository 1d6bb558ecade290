import type { Settings } from "@slipface/shared/schemas";
import type { StoreApi } from "zustand/vanilla";
import { createCampStore, type CampState } from "./campStore";
import { createClosureStore, type ClosureState } from "./closureStore";
import { createFollowingStore, type FollowingState } from "./followingStore";
import { createGuidanceStore, type GuidanceState } from "./guidanceStore";
import { createLocationStore, type LocationState } from "./locationStore";
import { createRecordingStore, type RecordingState } from "./recordingStore";
import { createSessionStore, type SessionState } from "./sessionStore";
import { createSettingsStore } from "./settingsStore";
import { createSurfaceStore, type SurfaceState } from "./surfaceStore";
import { createTrackStore, type TrackState } from "./trackStore";
import { createWatchStore, type WatchState } from "./watchStore";
import { createWaypointStore, type WaypointState } from "./waypointStore";
import { createWeatherStore, type WeatherState } from "./weatherStore";

export interface StoreStates {
  camp: CampState;
  closures: ClosureState;
  following: FollowingState;
  guidance: GuidanceState;
  location: LocationState;
  recording: RecordingState;
  session: SessionState;
  settings: Settings;
  surfaces: SurfaceState;
  tracks: TrackState;
  watch: WatchState;
  waypoints: WaypointState;
  weather: WeatherState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(): Stores {
  return {
    camp: createCampStore(),
    closures: createClosureStore(),
    following: createFollowingStore(),
    guidance: createGuidanceStore(),
    location: createLocationStore(),
    recording: createRecordingStore(),
    session: createSessionStore(),
    settings: createSettingsStore(),
    surfaces: createSurfaceStore(),
    tracks: createTrackStore(),
    watch: createWatchStore(),
    waypoints: createWaypointStore(),
    weather: createWeatherStore(),
  };
}
