import type { Bounds } from "@slipface/shared/geo";
import { execFile } from "node:child_process";
import path from "node:path";

const CLI_PATH = path.join(__dirname, "../../dist/cli.js");

export const COMMAND_TIMEOUT_MS = 120_000;

export interface CommandResult {
  exitCode: number | null;
  stderr: string;
}

export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join(",");
}

/** Runs the command in a child process, with `--name value` for each option. `signal` kills it. */
export function runCommand(
  options: Record<string, string>,
  signal?: AbortSignal,
): Promise<CommandResult> {
  const commandArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [CLI_PATH, ...commandArguments],
      (_error, _stdout, stderr) => resolve({ exitCode: child.exitCode, stderr }),
    );
    signal?.addEventListener("abort", () => child.kill("SIGKILL"));
  });
}
