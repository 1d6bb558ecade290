import { allocateValues, runInArena } from "../src/grid/arena";

test("gives each array of a run its own memory", () => {
  const firstValue = runInArena(() => {
    const first = allocateValues(1).fill(1);
    allocateValues(1).fill(2);
    return first[0];
  });

  expect(firstValue).toBe(1);
});

test("returns zeros in the memory that an earlier run filled", () => {
  runInArena(() => allocateValues(2).fill(7).length);

  expect(runInArena(() => [...allocateValues(2)])).toEqual([0, 0]);
});

test("allocates an array that exceeds the arena", () => {
  expect(runInArena(() => allocateValues(20_000_000).length)).toBe(20_000_000);
});

test("does not reuse an array that was allocated after a failed run", () => {
  expect(() => runInArena(() => JSON.parse(""))).toThrow();
  const values = allocateValues(1).fill(1);

  runInArena(() => allocateValues(1).length);

  expect(values[0]).toBe(1);
});
