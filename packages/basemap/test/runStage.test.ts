import { setImmediate } from "node:timers/promises";
import { runStage, SILENT_PROGRESS } from "../src/progress";

const OPTIONS = { label: "Test", concurrency: 2, progress: SILENT_PROGRESS };

test("runs no more inputs at once than the concurrency", async () => {
  let runningCount = 0;
  async function countRunningInputs(): Promise<number> {
    runningCount++;
    await setImmediate();
    return runningCount--;
  }

  const runningCounts = await runStage([1, 2, 3, 4, 5], countRunningInputs, OPTIONS);

  expect(Math.max(...runningCounts)).toBe(2);
});

test("finishes the running input and starts no other after a failure", async () => {
  const finishedInputs: number[] = [];
  async function failFirstInput(input: number): Promise<void> {
    if (input === 1) throw new Error("input 1 failed");
    await setImmediate();
    finishedInputs.push(input);
  }

  await expect(runStage([1, 2, 3, 4], failFirstInput, OPTIONS)).rejects.toThrow("input 1 failed");
  expect(finishedInputs).toEqual([2]);
});
