import { releaseBuffer } from "../src/grid/releaseBuffer";

test("frees the memory of a buffer without a garbage collection", () => {
  const buffer = new ArrayBuffer(50_000_000);
  const allocatedBytes = process.memoryUsage().arrayBuffers;

  releaseBuffer(buffer);

  expect(allocatedBytes - process.memoryUsage().arrayBuffers).toBeGreaterThan(49_000_000);
});
