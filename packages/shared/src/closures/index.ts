export * from "./areaIndex";
export * from "./closureAlerts";
export type * from "./types";
