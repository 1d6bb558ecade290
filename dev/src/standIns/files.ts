import { createFileDevice } from "@slipface/app/src/device/fileDevice";
import type { FileDevice, ReadableFile } from "@slipface/app/src/services/tracks/fileDevice";
import { getFileName } from "@slipface/app/src/services/tracks/fileNames";
import { GPX_MIME_TYPE } from "@slipface/shared/trackFiles";
import { Platform } from "react-native";

function convertBrowserFile(file: File): ReadableFile {
  return {
    name: file.name,
    getSizeBytes: () => file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickBrowserFile(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? convertBrowserFile(file) : null);
    });
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

function getUnreadableFile(uri: string): ReadableFile {
  return {
    name: getFileName(uri),
    getSizeBytes: () => null,
    readBytes: () => Promise.reject(new Error(`A browser cannot read ${uri}`)),
  };
}

function downloadGpxFile(fileName: string, chunks: Iterable<string>): Promise<void> {
  const href = URL.createObjectURL(new Blob([...chunks], { type: GPX_MIME_TYPE }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

/** A browser gets a file input and a download; a phone keeps its real picker and share sheet. */
export function createFileStandIn(): FileDevice {
  if (Platform.OS !== "web") return createFileDevice();
  return { pickFile: pickBrowserFile, getFile: getUnreadableFile, shareGpxFile: downloadGpxFile };
}
