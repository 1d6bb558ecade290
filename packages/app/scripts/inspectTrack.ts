// Prints what the app's importer reads from a GPX or KML file, for a rider's bug report.
import { assertTrackFileSize, inspectTrackFile, parseTrackFile } from "@slipface/shared/trackFiles";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

const USAGE = "Usage: npm run -s inspect-track -- FILE";

async function printReport(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { help: { type: "boolean", short: "h" } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the repository root; INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName);
  assertTrackFileSize((await stat(filePath)).size);
  const file = await parseTrackFile(await readFile(filePath), { fileName });
  if (file.skippedPointCount > 0)
    console.error(`Invalid points skipped: ${file.skippedPointCount}`);
  console.log(JSON.stringify(inspectTrackFile(file), null, 2));
}

printReport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
