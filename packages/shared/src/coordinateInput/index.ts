export * from "./parseCoordinateInput";
