import { TrackFileError, type TrackFileErrorCode } from "./TrackFileError";

interface UnsupportedFormat {
  code: TrackFileErrorCode;
  description: string;
  /** Matches the start of the file; absent for a format with no signature. */
  signature?: RegExp;
  extension?: string;
}

const SIGNATURE_LENGTH = 512;

/** In order of precedence: a KMZ is also a ZIP archive. */
const UNSUPPORTED_FORMATS: readonly UnsupportedFormat[] = [
  {
    code: "kmz",
    description: "a KMZ (zipped KML) archive",
    signature: /^PK[\s\S]*\.kml/,
    extension: ".kmz",
  },
  { code: "archive", description: "a ZIP archive", signature: /^PK/, extension: ".zip" },
  { code: "archive", description: "a gzip archive", extension: ".gz" },
  {
    code: "fit",
    description: "a Garmin FIT file",
    signature: /^[\s\S]{4,8}\.FIT/,
    extension: ".fit",
  },
  { code: "gdb", description: "a Garmin GDB file", signature: /^MsRc/, extension: ".gdb" },
  { code: "usr", description: "a Lowrance USR file", extension: ".usr" },
  { code: "json", description: "JSON or GeoJSON", signature: /^[[\s]*\{/ },
];

function createFormatError(code: TrackFileErrorCode, description: string): TrackFileError {
  return new TrackFileError(code, `File is ${description}; expected GPX or KML`);
}

/** Returns the error that names the format of a file whose `text` is not XML. */
export function createNotXmlError(text: string, fileName: string): TrackFileError {
  const header = text.slice(0, SIGNATURE_LENGTH);
  const fileExtension = fileName.slice(fileName.lastIndexOf(".")).toLowerCase();
  const format = UNSUPPORTED_FORMATS.find(
    ({ signature, extension }) => extension === fileExtension || signature?.test(header),
  );
  return createFormatError(format?.code ?? "notXml", format?.description ?? "not XML in UTF-8");
}

/** Returns the error that names the format of XML whose root is neither <gpx> nor <kml>. */
export function createUnknownRootError(rootName: string): TrackFileError {
  if (rootName === "TrainingCenterDatabase") return createFormatError("tcx", "a Garmin TCX file");
  if (rootName.toLowerCase() === "html") return createFormatError("html", "an HTML page");
  return createFormatError("unknownXml", `XML with the root element <${rootName}>`);
}
