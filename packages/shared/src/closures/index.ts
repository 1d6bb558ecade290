export * from "./areaIndex";
export * from "./closureAlerts";
export type * from "./types";
export { buildEdgeIndex, isInsideRings, isNearEdge } from "./edgeIndex";
