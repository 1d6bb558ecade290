import { GPX_MIME_TYPE } from "@slipface/shared/trackFiles";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileDevice, ReadableFile } from "../services/tracks/fileDevice";
import { getFileName } from "../services/tracks/fileNames";

const GPX_TYPE_IDENTIFIER = "com.topografix.gpx";

/** iOS copies each file from "Open in" to the Inbox directory, and keeps it until the app deletes it. */
function clearInbox(): void {
  try {
    const inbox = new Directory(Paths.document, "Inbox");
    if (inbox.exists) for (const entry of inbox.list()) entry.delete();
  } catch {
    // The import does not depend on this, and the next one tries again.
  }
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const bytes = await new File(uri).bytes();
  clearInbox();
  return bytes;
}

function getFile(uri: string): ReadableFile {
  return {
    name: getFileName(uri),
    getSizeBytes: () => new File(uri).size,
    readBytes: () => readBytes(uri),
  };
}

async function pickFile(): Promise<ReadableFile | null> {
  // Android has no MIME type for GPX, so any filter would gray out valid files.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? { ...getFile(asset.uri), name: asset.name } : null;
}

async function shareGpxFile(fileName: string, chunks: Iterable<string>): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next export deletes it.
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  const file = new File(directory, fileName);
  file.create({ intermediates: true });
  for (const chunk of chunks) await file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: GPX_TYPE_IDENTIFIER });
}

export function createFileDevice(): FileDevice {
  return { getFile, pickFile, shareGpxFile };
}
