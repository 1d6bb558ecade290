export * from "./inspectTrackFile";
export * from "./measureTrack";
export * from "./parseTrackFile";
export * from "./serializeGpx";
export * from "./TrackFileError";
export type * from "./types";
