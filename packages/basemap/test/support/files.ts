import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = mkdtempSync(path.join(tmpdir(), "slipface-basemap-"));

afterAll(() => rmSync(ROOT_DIRECTORY, { recursive: true, force: true }));

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(ROOT_DIRECTORY, "test-"));
}

export function writeTemporaryFile(contents: string | Uint8Array, name = "raster.tif"): string {
  const filePath = path.join(createTemporaryDirectory(), name);
  writeFileSync(filePath, contents);
  return filePath;
}

/** Returns the directory of a basemap whose metadata.json holds the text "earlier". */
export function createEarlierBasemap(): string {
  return path.dirname(writeTemporaryFile("earlier", "metadata.json"));
}

/** Returns the text of each file in `directory`, by name. */
export function readDirectory(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), "utf8")]),
  );
}
