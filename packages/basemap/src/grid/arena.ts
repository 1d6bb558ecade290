// A tile needs about 20 MB of intermediate arrays. Taking them from one reused buffer avoids the page
// faults and the garbage collections that new arrays cause.

const arena = new Float32Array(16_000_000);
/** Null outside `runInArena`. */
let usedLength: number | null = null;

/** Returns `length` zeros: from the arena inside `runInArena` while it has room, or else a new array. */
export function allocateValues(length: number): Float32Array {
  if (usedLength === null || usedLength + length > arena.length) return new Float32Array(length);
  usedLength += length;
  return arena.subarray(usedLength - length, usedLength).fill(0);
}

/** `computeResult` must be synchronous, and must not keep or return an array from `allocateValues`. */
export function runInArena<Result>(computeResult: () => Result): Result {
  const previousLength = usedLength;
  usedLength ??= 0;
  try {
    return computeResult();
  } finally {
    usedLength = previousLength;
  }
}
