export * from "./buildTrackLines";
export * from "./simplifyLine";
export type * from "./types";
