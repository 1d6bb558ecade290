export * from "./angles";
export * from "./bounds";
export * from "./greatCircle";
export * from "./planar";
export type * from "./types";
