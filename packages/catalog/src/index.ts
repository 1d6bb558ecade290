export * from "./area";
export * from "./credits";
export * from "./geometry";
export * from "./measurements";
export * from "./nearest";
export * from "./places";
export * from "./search";
export * from "./sorting";
export type * from "./types";
