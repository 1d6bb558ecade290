export const MAX_TRACK_FILE_SIZE_MB = 50;
const MAX_TRACK_FILE_SIZE_BYTES = MAX_TRACK_FILE_SIZE_MB * 1024 * 1024;

export type TrackFileErrorCode =
  | "empty"
  | "tooLarge"
  | "kmz"
  | "archive"
  | "fit"
  | "tcx"
  | "gdb"
  | "usr"
  | "json"
  | "html"
  | "notXml"
  | "unknownXml"
  | "truncated"
  | "malformed"
  | "networkLink"
  | "noValidPoints"
  | "noContent";

/** A file that cannot be imported. `code` selects the text that the rider sees. */
export class TrackFileError extends Error {
  override readonly name = "TrackFileError";
  readonly code: TrackFileErrorCode;
  /** One-based line of a syntax error; null for every other code. */
  readonly lineNumber: number | null;

  constructor(code: TrackFileErrorCode, message: string, lineNumber: number | null = null) {
    super(message);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}

/** Throws if `sizeBytes` is over the limit. Call it before reading a file into memory. */
export function assertTrackFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TRACK_FILE_SIZE_BYTES) {
    throw new TrackFileError(
      "tooLarge",
      `File is too large: the limit is ${MAX_TRACK_FILE_SIZE_MB} MB, received ${sizeBytes} bytes`,
    );
  }
}
