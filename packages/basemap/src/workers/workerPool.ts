import { Piscina } from "piscina";
import { WORKER_COUNT, type TaskRunner } from "./taskRunner";

export interface WorkerPool extends TaskRunner {
  destroy(): Promise<void>;
}

export function createWorkerPool(): WorkerPool {
  const pool = new Piscina({
    filename: new URL("./entry.mjs", import.meta.url).href,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
    // entry.mjs registers the loader itself.
    execArgv: [],
    // geotiff.js imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
  });
  return {
    importBlock: (task) => pool.run(task, { name: "importBlock" }),
    writeOverviewChunk: (task) => pool.run(task, { name: "writeOverviewChunk" }),
    measureTile: (task) => pool.run(task, { name: "measureTile" }),
    writeTile: (task) => pool.run(task, { name: "writeTile" }),
    destroy: () => pool.destroy(),
  };
}
