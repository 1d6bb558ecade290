import { GpxHandler } from "./GpxHandler";
import { KmlHandler } from "./KmlHandler";
import { readXml, type ElementHandler, type ProgressListener } from "./readXml";
import { TrackFileBuilder } from "./TrackFileBuilder";
import { assertTrackFileSize, TrackFileError } from "./TrackFileError";
import type { TrackFile } from "./types";
import { createNotXmlError, createUnknownRootError } from "./unsupportedFormats";

export interface ParseTrackFileOptions {
  /** Used only to name an unsupported format; the content decides between GPX and KML. */
  fileName?: string;
  onProgress?: ProgressListener;
}

function createFormatHandler(rootName: string, builder: TrackFileBuilder): ElementHandler {
  if (rootName === "gpx") return new GpxHandler(builder);
  // Google Earth also opens KML that lacks the <kml> wrapper.
  if (["kml", "Document", "Folder", "Placemark"].includes(rootName)) return new KmlHandler(builder);
  throw createUnknownRootError(rootName);
}

/** Returns a handler that delegates to the handler for the root element's format. */
function createDocumentHandler(builder: TrackFileBuilder): ElementHandler {
  let formatHandler: ElementHandler | undefined;
  return {
    openElement(name, parentName, getAttributes) {
      formatHandler ??= createFormatHandler(name, builder);
      formatHandler.openElement(name, parentName, getAttributes);
    },
    closeElement(name, parentName, text) {
      formatHandler?.closeElement(name, parentName, text);
    },
  };
}

function assertHasContent({ file, hasNetworkLink }: TrackFileBuilder): void {
  if (file.tracks.length > 0 || file.waypoints.length > 0) return;
  if (file.skippedPointCount > 0) {
    throw new TrackFileError(
      "noValidPoints",
      `File has no point with a valid latitude and longitude; ${file.skippedPointCount} skipped`,
    );
  }
  if (hasNetworkLink) {
    throw new TrackFileError("networkLink", "File has only a KML NetworkLink to online data");
  }
  throw new TrackFileError("noContent", "File has no tracks, routes or waypoints");
}

/** Parses a UTF-8 GPX or KML file. Rejects with a TrackFileError that names the cause. */
export async function parseTrackFile(
  bytes: Uint8Array,
  { fileName = "", onProgress }: ParseTrackFileOptions = {},
): Promise<TrackFile> {
  assertTrackFileSize(bytes.length);
  const text = new TextDecoder().decode(bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new TrackFileError("empty", "File is empty");
  if (firstCharacter !== "<") throw createNotXmlError(text, fileName);

  const builder = new TrackFileBuilder();
  await readXml(text, createDocumentHandler(builder), onProgress);
  assertHasContent(builder);
  return builder.file;
}
