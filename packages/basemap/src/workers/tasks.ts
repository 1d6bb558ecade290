// The functions that a worker runs. The module itself is a TaskRunner for the current thread.
export { writePicture } from "../pictures/writePicture";
export { importBlock, writeOverviewChunk } from "../terrain/writeChunks";
export { measureTile, writeTile } from "../tiles/renderTile";
