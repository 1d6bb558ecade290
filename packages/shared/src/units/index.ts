export * from "./bearing";
export * from "./conversions";
export * from "./coordinates";
export * from "./duration";
export * from "./quantities";
