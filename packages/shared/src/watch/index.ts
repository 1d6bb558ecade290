export * from "./phoneContext";
export * from "./watchCatalog";
export * from "./watchMessage";
