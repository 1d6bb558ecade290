import { buildSync } from "esbuild";
import { rmSync } from "node:fs";
import path from "node:path";
import { Piscina } from "piscina";
import { WORKER_COUNT, type TaskRunner } from "./taskRunner";

export interface WorkerPool extends TaskRunner {
  destroy(): Promise<void>;
}

/** A worker does not inherit the TypeScript loader, and one bundle loads faster than a loader in each. */
function bundleTasks(): string {
  const bundlePath = path.join(import.meta.dirname, `../../.cache/tasks-${process.pid}.cjs`);
  buildSync({
    entryPoints: [path.join(import.meta.dirname, "tasks.ts")],
    outfile: bundlePath,
    bundle: true,
    platform: "node",
    external: ["sharp"],
    logLevel: "error",
  });
  return bundlePath;
}

export function createWorkerPool(): WorkerPool {
  const bundlePath = bundleTasks();
  const pool = new Piscina({
    filename: bundlePath,
    minThreads: WORKER_COUNT,
    maxThreads: WORKER_COUNT,
    // geotiff.js imports web-worker, which throws in a thread that has no workerData.
    workerData: {},
  });
  return {
    importBlock: (task) => pool.run(task, { name: "importBlock" }),
    writeOverviewChunk: (task) => pool.run(task, { name: "writeOverviewChunk" }),
    measureTile: (task) => pool.run(task, { name: "measureTile" }),
    writeTile: (task) => pool.run(task, { name: "writeTile" }),
    async destroy() {
      await pool.destroy();
      rmSync(bundlePath);
    },
  };
}
