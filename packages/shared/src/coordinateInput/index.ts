export * from "./parseCoordinateInput";
export type { CoordinateError } from "./types";
