import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";

export interface ServerProcess {
  baseUrl: string;
  /** Returns everything written to stdout and stderr. */
  getOutput(): string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs Node with `nodeArguments` and waits until the process prints "localhost:<port>". */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { NODE_ENV: "production", ...environment },
  });
  const closed = once(child, "close");
  let output = "";
  const port = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      const printedPort = /localhost:(\d+)\n/.exec(output)?.[1];
      if (printedPort) resolve(printedPort);
    }
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    child.on("close", (exitCode) => reject(new Error(`Exit code ${exitCode}: ${output}`)));
  });

  return {
    baseUrl: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    async stop() {
      child.kill("SIGTERM");
      await closed;
      return child.exitCode;
    },
  };
}

/** Builds the API into a temporary directory and runs that bundle on a free port. */
export async function startApiProcess(
  environment: { NWS_BASE_URL: string } & Record<string, string>,
): Promise<ServerProcess> {
  // Jest, Playwright and the benchmark bundle share neither __dirname nor import.meta.
  const buildScript = createRequire(path.resolve("package.json")).resolve(
    "@slipface/api/scripts/build.mjs",
  );
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "slipface-api-"));
  function removeOutput(): void {
    rmSync(outputDirectory, { recursive: true, force: true });
  }

  try {
    execFileSync(process.execPath, [buildScript, outputDirectory]);
    const server = await startServerProcess([path.join(outputDirectory, "server.mjs")], {
      PORT: "0",
      ...environment,
    });
    return { ...server, stop: () => server.stop().finally(removeOutput) };
  } catch (error) {
    removeOutput();
    throw error;
  }
}
