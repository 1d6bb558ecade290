import { register } from "tsx/esm/api";

// A worker thread does not inherit the main thread's TypeScript loader.
register();
export const { importBlock, measureTile, writeOverviewChunk, writeTile } =
  await import("./tasks.ts");
