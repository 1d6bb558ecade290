import { readFileSync } from "node:fs";
import path from "node:path";
import { parseTrackFile } from "../../src/trackFiles";

export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error("REFERENCE_DATA_DIRECTORY is not set");
  return path.resolve(directory, relativePath);
}

export async function readRecordedPoints(fileName: string) {
  const bytes = readFileSync(getReferencePath(`tracks/recordings/${fileName}`));
  return (await parseTrackFile(bytes)).tracks.flatMap(({ points }) => points);
}
