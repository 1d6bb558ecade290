import { CommanderError } from "commander";
import { getErrorMessage } from "./errors";
import { parseOptions } from "./options";
import { TERMINAL_PROGRESS } from "./progress";
import { createWorkerPool } from "./workers/workerPool";

async function runCommand(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  const pool = createWorkerPool();
  try {
    // Imported after the pool starts, so that this thread and the workers load their modules in parallel.
    const { buildBasemap } = await import("./buildBasemap");
    const { tileCount, sizeMb } = await buildBasemap(options, pool, TERMINAL_PROGRESS);
    const peakMemoryMb = Math.round((process.resourceUsage().maxRSS * 1024) / 1e6);
    console.log(`Wrote ${tileCount} tiles (${sizeMb.toFixed(1)} MB) to ${options.output}`);
    console.log(`Peak memory: ${peakMemoryMb} MB`);
  } finally {
    await pool.destroy();
  }
}

try {
  await runCommand();
} catch (error) {
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  if (process.exitCode !== 0) console.error(getErrorMessage(error));
}
