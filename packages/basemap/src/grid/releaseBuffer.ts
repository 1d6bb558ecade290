// V8 lets each worker accumulate up to 64 MB of unreachable ArrayBuffers before it collects them, and
// malloc keeps those pages afterward. Only a large area reaches that limit, so its peak would be higher.

import { MessageChannel } from "node:worker_threads";

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Frees `buffer` now, which empties every view of it. A closed port detaches the buffers that are
 * transferred to it and discards them; from Node 21, `buffer.transfer(0)` does the same.
 */
export function releaseBuffer(buffer: ArrayBufferLike): void {
  if (!(buffer instanceof SharedArrayBuffer)) closedPort.postMessage(null, [buffer]);
}
