import path from "node:path";

export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error("REFERENCE_DATA_DIRECTORY is not set");
  return path.resolve(directory, relativePath);
}
