import { getDecoder, type DecoderWorker, type GeoTIFFImage } from "geotiff";
import { getCellWindow, intersectWindows, listCells, type PixelWindow } from "../grid/pixelWindow";
import { releaseBuffer } from "../grid/releaseBuffer";

const NO_COMPRESSION = 1;
const NO_PREDICTOR = 1;
const FLOAT_SAMPLE_FORMAT = 3;
const SEPARATE_PLANES = 2;

/** Returns a decoder for the tiles of `image`, which releases each compressed tile. */
async function createTileDecoder(image: GeoTIFFImage): Promise<DecoderWorker> {
  const { fileDirectory, planarConfiguration } = image;
  const lercParameters: unknown = await fileDirectory.loadValue("LercParameters");
  const parameters = {
    tileWidth: image.getTileWidth(),
    tileHeight: image.getTileHeight(),
    planarConfiguration,
    bitsPerSample: (await fileDirectory.loadValue("BitsPerSample")) ?? [],
    predictor: (await fileDirectory.loadValue("Predictor")) ?? NO_PREDICTOR,
    JPEGTables: await fileDirectory.loadValue("JPEGTables"),
    LercParameters: lercParameters,
  };
  const compression = fileDirectory.getValue("Compression") ?? NO_COMPRESSION;
  const decoder = await getDecoder(compression, parameters);
  return {
    async decode(encoded) {
      const decoded = await decoder.decode(encoded);
      if (decoded !== encoded) releaseBuffer(encoded);
      return decoded;
    },
  };
}

/** Copies the first sample of each pixel that `tileWindow` and `bandWindow` share. */
function copySamples(
  image: GeoTIFFImage,
  tile: DataView,
  tileWindow: PixelWindow,
  band: Float32Array,
  bandWindow: PixelWindow,
): void {
  const overlap = intersectWindows(tileWindow, bandWindow);
  if (overlap === null) return;
  const { littleEndian, planarConfiguration } = image;
  const pixelSizeBytes =
    planarConfiguration === SEPARATE_PLANES ? image.getSampleByteSize(0) : image.getBytesPerPixel();
  const readSample = image.getReaderForSample(0);
  // V8 inlines a direct call of getFloat32, which makes it several times faster than `readSample`.
  const isFloat32 =
    image.getSampleFormat() === FLOAT_SAMPLE_FORMAT && image.getBitsPerSample() === 32;
  for (let row = overlap.top; row < overlap.top + overlap.height; row++) {
    const tileStart = (row - tileWindow.top) * tileWindow.width - tileWindow.left;
    const bandStart = (row - bandWindow.top) * bandWindow.width - bandWindow.left;
    for (let column = overlap.left; column < overlap.left + overlap.width; column++) {
      const offset = (tileStart + column) * pixelSizeBytes;
      band[bandStart + column] = isFloat32
        ? tile.getFloat32(offset, littleEndian)
        : readSample.call(tile, offset, littleEndian);
    }
  }
}

/**
 * Returns the first band in `window`. It holds one tile at a time, where a strip is a tile of the
 * image's full width; `image.readRasters` holds every tile that the window touches.
 */
export async function readFirstBand(
  image: GeoTIFFImage,
  window: PixelWindow,
): Promise<Float32Array> {
  const decoder = await createTileDecoder(image);
  const tileWidth = image.getTileWidth();
  const tileHeight = image.getTileHeight();
  const band = new Float32Array(window.width * window.height);
  for (const cell of listCells(window, tileWidth, tileHeight)) {
    const { data } = await image.getTileOrStrip(cell.column, cell.row, 0, decoder);
    const tileWindow = getCellWindow(cell, tileWidth, tileHeight);
    copySamples(image, new DataView(data), tileWindow, band, window);
    releaseBuffer(data);
  }
  return band;
}
