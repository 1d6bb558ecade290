import path from "node:path";
import { Piscina } from "piscina";
import { WORKER_COUNT, type TaskRunner } from "./taskRunner";

export interface WorkerPool extends TaskRunner {
  destroy(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    // The build script writes the bundle of tasks.ts beside the bundle of the command.
    filename: path.join(import.meta.dirname, "tasks.cjs"),
    // A worker that does not find its default task parses the bundle again, as an ES module.
    name: "writeTile",
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
    // Without a limit, V8 keeps enlarging the young generation of each worker during a long run.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
    // geotiff.js imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
  });
  return {
    importBlock: (task) => pool.run(task, { name: "importBlock" }),
    writeOverviewChunk: (task) => pool.run(task, { name: "writeOverviewChunk" }),
    measureTile: (task) => pool.run(task, { name: "measureTile" }),
    writeTile: (task) => pool.run(task, { name: "writeTile" }),
    writePicture: (task) => pool.run(task, { name: "writePicture" }),
    destroy: () => pool.destroy(),
  };
}
