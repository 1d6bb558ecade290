export * from "./DistanceRow";
export * from "./ListFilters";
export * from "./ListStatus";
export * from "./useListControls";
