export * from "./selectMapRenderer";
export * from "./styles";
export * from "./tileSource";
export type * from "./types";
