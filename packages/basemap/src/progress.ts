import { Presets, SingleBar } from "cli-progress";

export interface ProgressStage {
  increment(): void;
  stop(): void;
}

export interface Progress {
  startStage(label: string, totalCount: number): ProgressStage;
  logMessage(message: string): void;
}

export const SILENT_PROGRESS: Progress = {
  startStage: () => ({ increment: () => undefined, stop: () => undefined }),
  logMessage: () => undefined,
};

/** Draws a bar on stderr. Where stderr is not a terminal, it prints a line every ten seconds. */
export const TERMINAL_PROGRESS: Progress = {
  startStage(label, totalCount) {
    const bar = new SingleBar(
      {
        format: `${label.padEnd(20)} {bar} {value}/{total}, time left: {eta_formatted}`,
        barsize: 30,
        etaBuffer: 100,
        noTTYOutput: true,
        notTTYSchedule: 10_000,
      },
      Presets.shades_classic,
    );
    bar.start(totalCount, 0);
    return bar;
  },
  logMessage: (message) => console.error(message),
};

interface StageOptions {
  label: string;
  concurrency: number;
  progress: Progress;
}

/**
 * Maps `inputs` with bounded concurrency under a progress bar. The first failure skips the inputs
 * that have not started, and is thrown when the running ones have finished writing their files.
 */
export async function runStage<Input, Result>(
  inputs: readonly Input[],
  processInput: (input: Input) => Result | Promise<Result>,
  { label, concurrency, progress }: StageOptions,
): Promise<Result[]> {
  if (inputs.length === 0) return [];
  const stage = progress.startStage(label, inputs.length);
  const results: Result[] = [];
  const errors: unknown[] = [];
  // The loops share one iterator, so that a large stage does not hold a promise for each input.
  const pendingEntries = inputs.entries();
  async function processPendingInputs(): Promise<void> {
    for (const [index, input] of pendingEntries) {
      if (errors.length > 0) return;
      try {
        results[index] = await processInput(input);
        stage.increment();
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: concurrency }, processPendingInputs));
  stage.stop();
  if (errors.length > 0) throw errors[0];
  return results;
}
