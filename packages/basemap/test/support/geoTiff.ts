import type { MercatorGrid } from "../../src/grid/mercator";
import { writeTemporaryFile } from "./files";
import { encodeGeoTiffHeader, type GeoTiffLayout } from "./geoTiffHeader";
import { sampleGrid, type Surface } from "./terrain";

export { GEO_KEYS } from "./geoTiffHeader";

/** `samples` is one Float32 band, or interleaved 8-bit RGB. */
export function encodeGeoTiff({
  samples,
  ...layout
}: GeoTiffLayout & { samples: Float32Array | Uint8Array }): Buffer {
  const header = encodeGeoTiffHeader(samples instanceof Float32Array ? "float32" : "rgb", layout);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

export function writeSurface(
  grid: MercatorGrid,
  getValue: Surface,
  overrides: Partial<GeoTiffLayout> = {},
): string {
  return writeTemporaryFile(
    encodeGeoTiff({ samples: sampleGrid(grid, getValue), grid, ...overrides }),
  );
}
