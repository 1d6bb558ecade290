import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import { wrapError } from "./errors";

/** A zoom directory, the metadata, or the file that macOS adds to any directory it shows. */
const BASEMAP_ENTRY_PATTERN = /^(\d{1,2}|metadata\.json|\.DS_Store)$/;

/** A work directory beside the output, on the same file system, so that a rename publishes it. */
export interface StagedOutput {
  tileDirectory: string;
  scratchDirectory: string;
  /** Replaces the output directory with `tileDirectory`. */
  publishTiles(): void;
  removeWorkDirectory(): void;
}

function assertReplaceable(outputDirectory: string): void {
  const entries = existsSync(outputDirectory) ? readdirSync(outputDirectory) : [];
  const hasMetadata = entries.includes("metadata.json");
  const foreignEntry = entries.find((entry) => !hasMetadata || !BASEMAP_ENTRY_PATTERN.test(entry));
  if (foreignEntry !== undefined) {
    throw new Error(
      `expected a basemap or an empty directory to replace, found ${foreignEntry} in it`,
    );
  }
}

/** Prepares to build a basemap. `outputDirectory` keeps its contents until `publishTiles`. */
export function stageOutput(outputDirectory: string): StagedOutput {
  const targetDirectory = path.resolve(outputDirectory);
  const workDirectory = `${targetDirectory}.partial`;
  const tileDirectory = path.join(workDirectory, "tiles");
  const previousDirectory = path.join(workDirectory, "previous");

  function removeWorkDirectory(): void {
    // A run that ended between the two renames of `publishTiles` left the earlier basemap here.
    if (existsSync(previousDirectory) && !existsSync(targetDirectory)) {
      renameSync(previousDirectory, targetDirectory);
    }
    rmSync(workDirectory, { recursive: true, force: true });
  }

  function publishTiles(): void {
    assertReplaceable(targetDirectory);
    if (existsSync(targetDirectory)) renameSync(targetDirectory, previousDirectory);
    renameSync(tileDirectory, targetDirectory);
  }

  try {
    assertReplaceable(targetDirectory);
    removeWorkDirectory();
    mkdirSync(tileDirectory, { recursive: true });
  } catch (error) {
    throw wrapError(`--output ${outputDirectory}`, error);
  }
  return {
    tileDirectory,
    scratchDirectory: path.join(workDirectory, "pyramids"),
    publishTiles,
    removeWorkDirectory,
  };
}
