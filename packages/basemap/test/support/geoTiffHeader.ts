import type { MercatorGrid } from "../../src/grid/mercator";

type TagValues = Uint8Array | Uint16Array | Uint32Array | Float64Array;

const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
/** TIFF's ASCII, SHORT, LONG and DOUBLE types, by their size in bytes. */
const FIELD_TYPES: Record<number, number> = { 1: 2, 2: 3, 4: 4, 8: 12 };

export const GEO_KEYS = {
  rasterType: 1025,
  geographicCrs: 2048,
  projectedCrs: 3072,
  linearUnit: 3076,
  verticalUnit: 4099,
};

export interface GeoTiffLayout {
  /** The position and pixel size are in the units of the CRS. */
  grid: MercatorGrid;
  geoKeys?: Record<number, number>;
  nodata?: number;
  rowsPerStrip?: number;
}

/**
 * Encodes the header of an uncompressed GeoTIFF, in Web Mercator unless `geoKeys` says otherwise.
 * The samples follow it row by row.
 */
export function encodeGeoTiffHeader(
  pixelType: "float32" | "rgb",
  {
    grid,
    geoKeys = { [GEO_KEYS.projectedCrs]: 3857 },
    nodata = NaN,
    rowsPerStrip = 32,
  }: GeoTiffLayout,
): Buffer {
  const isFloat = pixelType === "float32";
  const bandCount = isFloat ? 1 : 3;
  const keys = Object.entries(geoKeys).map(([key, value]) => [Number(key), 0, 1, value]);
  const stripCount = Math.ceil(grid.height / rowsPerStrip);
  const stripRows = Uint32Array.from({ length: stripCount }, (_, index) => index * rowsPerStrip);
  const rowSizeBytes = grid.width * (isFloat ? 4 : 3);
  const header = Buffer.alloc(1024 + 8 * stripCount);
  const tags: [number, TagValues][] = [
    [256, Uint32Array.of(grid.width)], // ImageWidth
    [257, Uint32Array.of(grid.height)], // ImageLength
    [258, new Uint16Array(bandCount).fill(isFloat ? 32 : 8)], // BitsPerSample
    [262, Uint16Array.of(isFloat ? 1 : 2)], // PhotometricInterpretation
    [273, stripRows.map((row) => header.length + row * rowSizeBytes)], // StripOffsets
    [277, Uint16Array.of(bandCount)], // SamplesPerPixel
    [278, Uint32Array.of(rowsPerStrip)], // RowsPerStrip
    [279, stripRows.map((row) => Math.min(rowsPerStrip, grid.height - row) * rowSizeBytes)], // StripByteCounts
    [339, new Uint16Array(bandCount).fill(isFloat ? 3 : 1)], // SampleFormat
    [33550, Float64Array.of(grid.pixelSize, grid.pixelSize, 0)], // ModelPixelScale
    [33922, Float64Array.of(0, 0, 0, grid.minX, grid.maxY, 0)], // ModelTiepoint
    [34735, Uint16Array.of(1, 1, 0, keys.length, ...keys.flat())], // GeoKeyDirectory
    [42113, new TextEncoder().encode(`${nodata}\0`)], // GDAL_NODATA
  ];

  header.write("49492a0008000000", "hex");
  header.writeUInt16LE(tags.length, HEADER_SIZE);
  let valueOffset = HEADER_SIZE + 2 + tags.length * ENTRY_SIZE + 4;
  for (const [index, [tag, values]] of tags.entries()) {
    const entryOffset = HEADER_SIZE + 2 + index * ENTRY_SIZE;
    const bytes = new Uint8Array(values.buffer);
    header.writeUInt16LE(tag, entryOffset);
    header.writeUInt16LE(FIELD_TYPES[values.BYTES_PER_ELEMENT] ?? 0, entryOffset + 2);
    header.writeUInt32LE(values.length, entryOffset + 4);
    if (bytes.length <= 4) {
      header.set(bytes, entryOffset + 8);
    } else {
      header.writeUInt32LE(valueOffset, entryOffset + 8);
      header.set(bytes, valueOffset);
      valueOffset += bytes.length;
    }
  }
  return header;
}
