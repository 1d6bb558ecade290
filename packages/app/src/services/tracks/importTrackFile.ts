import { trackNameSchema, type Track } from "@slipface/shared/schemas";
import {
  assertTrackFileSize,
  measureTrack,
  parseTrackFile,
  TrackFileError,
} from "@slipface/shared/trackFiles";
import type { ImportFailure, ImportPhase } from "../../stores/trackStore";
import { showToast } from "../toasts";
import type { Services } from "../types";
import type { ReadableFile } from "./fileDevice";
import { removeExtension } from "./fileNames";
import { saveImport, type MeasuredFile } from "./saveImport";

/** The parts of the progress bar for parsing and for measuring; the rest is for the transaction. */
const PARSING_FRACTION = 0.6;
const MEASURING_FRACTION = 0.25;

/** Names an unnamed track after its file, with a number if the file has several tracks. */
function getDefaultTrackName(
  { t }: Services,
  fileName: string,
  trackIndex: number,
  trackCount: number,
): string {
  const name = removeExtension(fileName) + (trackCount > 1 ? ` ${trackIndex + 1}` : "");
  return trackNameSchema.safeParse(name).data ?? t("tracks.import.defaultName");
}

async function readMeasuredFile(
  services: Services,
  file: ReadableFile,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<MeasuredFile> {
  assertTrackFileSize(file.getSizeBytes() ?? 0);
  const content = await parseTrackFile(await file.readBytes(), {
    fileName: file.name,
    onProgress: (fraction) => reportProgress(PARSING_FRACTION * fraction),
  });

  const trackCount = content.tracks.length;
  const tracks: Track[] = [];
  for (const { name, points, measurements } of content.tracks) {
    tracks.push({
      ...(measurements ?? measureTrack(points)),
      id: services.devices.createUuid(),
      name: name ?? getDefaultTrackName(services, file.name, tracks.length, trackCount),
      source: "imported",
      points,
    });
    await reportProgress(PARSING_FRACTION + (MEASURING_FRACTION * tracks.length) / trackCount);
  }
  return { ...content, tracks };
}

function describeFailure(error: unknown): ImportFailure {
  return error instanceof TrackFileError
    ? { code: error.code, lineNumber: error.lineNumber }
    : { code: "unreadable", lineNumber: null };
}

/** Imports `file`, publishing its progress and result as the store's `importJob`. It never rejects. */
export async function importTrackFile(services: Services, file: ReadableFile): Promise<void> {
  const store = services.stores.tracks;
  const id = services.devices.createUuid();

  function isCurrentJob(): boolean {
    return store.getState().importJob?.id === id;
  }

  function setPhase(phase: ImportPhase): void {
    store.setState({ importJob: { ...phase, id, fileName: file.name } });
  }

  async function reportProgress(fraction: number): Promise<void> {
    // Yielding lets the screen draw, and lets fixes and a press on Cancel through.
    await new Promise((resolve) => setTimeout(resolve));
    if (!isCurrentJob()) throw new Error(`Import ${id} was canceled`);
    setPhase({ status: "running", fraction });
  }

  setPhase({ status: "running", fraction: 0 });
  try {
    setPhase(saveImport(services, await readMeasuredFile(services, file, reportProgress)));
  } catch (error) {
    if (isCurrentJob()) setPhase({ status: "failed", failure: describeFailure(error) });
  }
}

/** Shows the file picker and starts importing the chosen file. Returns whether an import started. */
export async function startImportFromPicker(services: Services): Promise<boolean> {
  try {
    const file = await services.devices.files.pickFile();
    if (file) void importTrackFile(services, file);
    return file !== null;
  } catch {
    showToast(services, { message: services.t("tracks.import.errors.unreadable.title") });
    return false;
  }
}

/** Clears the result of an import, or cancels one that is running, which then saves nothing. */
export function clearImportJob({ stores }: Services): void {
  stores.tracks.setState({ importJob: null });
}
