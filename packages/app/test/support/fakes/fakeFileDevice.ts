import { getFileName } from "../../../src/services/tracks/fileNames";

/** Builds a ReadableFile. Without `text`, reading it fails. */
export function buildReadableFile(name: string, text?: string) {
  return {
    name,
    getSizeBytes: () => text?.length ?? null,
    async readBytes() {
      if (text === undefined) throw new Error(`File ${name} does not exist`);
      return new TextEncoder().encode(text);
    },
  };
}

export function createFakeFileDevice() {
  const device = {
    /** What the picker returns; null is a cancel. */
    pickedFile: null,
    textsByUri: new Map<string, string>(),
    sharedFiles: [],

    pickFile: async () => device.pickedFile,
    getFile: (uri: string) => buildReadableFile(getFileName(uri), device.textsByUri.get(uri)),
    async shareGpxFile(name: string, chunks: Iterable<string>) {
      device.sharedFiles.push({ name, text: [...chunks].join("") });
    },
  };
  return device;
}
