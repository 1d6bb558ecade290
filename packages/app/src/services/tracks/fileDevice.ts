export interface ReadableFile {
  name: string;
  /** Null if the file's provider does not report it. */
  getSizeBytes: () => number | null;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileDevice {
  /** Shows the system file picker. Resolves with null if the rider cancels. */
  pickFile: () => Promise<ReadableFile | null>;
  /** Refers to a file that another app passed in. It does no I/O and does not throw. */
  getFile: (uri: string) => ReadableFile;
  /** Writes `chunks` to a temporary file and shows the system share sheet for it. */
  shareGpxFile: (fileName: string, chunks: Iterable<string>) => Promise<void>;
}
