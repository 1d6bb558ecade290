import { addDecoder, BaseDecoder, fromFile, type GeoTIFFImage } from "geotiff";
import { stat } from "node:fs/promises";
import { constants, inflateSync } from "node:zlib";
import { releaseBuffer } from "../grid/releaseBuffer";

const DEFLATE_COMPRESSION_CODES = [8, 32946];
const MAX_STRIP_SIZE_MB = 100;

/** Replaces the JavaScript inflate of geotiff.js with the faster native one. */
class ZlibDecoder extends BaseDecoder {
  override decodeBlock(buffer: ArrayBufferLike): ArrayBufferLike {
    // An output chunk that is larger than a Float32 tile leaves no intermediate chunks to collect.
    const { tileWidth, tileHeight } = this.parameters;
    const tileSizeBytes = tileWidth * tileHeight * Float32Array.BYTES_PER_ELEMENT;
    const chunkSize = Math.min(tileSizeBytes, MAX_STRIP_SIZE_MB * 1e6) + constants.Z_DEFAULT_CHUNK;
    const inflated = inflateSync(new Uint8Array(buffer), { chunkSize });
    const tile = new Uint8Array(inflated);
    releaseBuffer(inflated.buffer);
    return tile.buffer;
  }
}
addDecoder(DEFLATE_COMPRESSION_CODES, () => Promise.resolve(ZlibDecoder));

/** geotiff.js reads zeros past the end of a file, which would pass for ground at sea level. */
async function assertComplete(image: GeoTIFFImage, fileSizeBytes: number): Promise<void> {
  const { fileDirectory, isTiled } = image;
  const offsets = await fileDirectory.loadValue(isTiled ? "TileOffsets" : "StripOffsets");
  const byteCounts = await fileDirectory.loadValue(isTiled ? "TileByteCounts" : "StripByteCounts");
  if (offsets === undefined || byteCounts === undefined) {
    throw new Error("the file is truncated or has no pixel data");
  }
  const expectedSizeBytes = Array.from(offsets, Number).reduce(
    (max, offset, index) => Math.max(max, offset + Number(byteCounts[index])),
    0,
  );
  if (fileSizeBytes < expectedSizeBytes) {
    throw new Error(`the file is truncated at ${fileSizeBytes} of ${expectedSizeBytes} bytes`);
  }
}

/** Each worker holds a whole strip or tile in memory, and some writers store an image as one strip. */
function assertStripSize(image: GeoTIFFImage): void {
  const sizeMb = (image.getTileWidth() * image.getTileHeight() * image.getBytesPerPixel()) / 1e6;
  if (sizeMb > MAX_STRIP_SIZE_MB) {
    throw new Error(
      `one strip holds ${Math.round(sizeMb)} MB, above the limit of ${MAX_STRIP_SIZE_MB} MB; ` +
        "convert the file with gdal_translate -co TILED=YES",
    );
  }
}

/** Passes the first image of a complete TIFF file to `readImage`, then closes the file. */
export async function readTiff<Result>(
  filePath: string,
  readImage: (image: GeoTIFFImage) => Result | Promise<Result>,
): Promise<Result> {
  const { size } = await stat(filePath);
  const tiff = await fromFile(filePath).catch((cause: unknown) => {
    throw new Error("the file is not a readable TIFF", { cause });
  });
  try {
    const image = await tiff.getImage();
    assertStripSize(image);
    await assertComplete(image, size);
    return await readImage(image);
  } finally {
    await tiff.close();
  }
}
