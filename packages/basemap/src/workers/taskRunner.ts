import { availableParallelism } from "node:os";
import type { WritePictureTask } from "../pictures/writePicture";
import type { ImportBlockTask, OverviewChunkTask } from "../terrain/writeChunks";
import type { MeasureTileTask, WriteTileTask } from "../tiles/renderTile";

/** The cap keeps peak memory under 1.5 GB on a machine with many cores. */
export const WORKER_COUNT = Math.min(availableParallelism(), 4);
/** One task waits behind each running one, so that no worker idles. */
export const TASK_CONCURRENCY = 2 * WORKER_COUNT;

/** The CPU-bound steps of a build. Tasks exchange pixels through files, so their messages are small. */
export interface TaskRunner {
  importBlock(task: ImportBlockTask): Promise<boolean>;
  writeOverviewChunk(task: OverviewChunkTask): void | Promise<void>;
  measureTile(task: MeasureTileTask): Promise<number[]>;
  writeTile(task: WriteTileTask): Promise<number>;
  writePicture(task: WritePictureTask): Promise<void>;
}
