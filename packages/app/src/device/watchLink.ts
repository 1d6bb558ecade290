// The iOS adapter. Android resolves watchLink.android.ts.
import { Directory, File, Paths } from "expo-file-system";
import { updateApplicationContext, watchEvents } from "react-native-watch-connectivity";
import type { Clock } from "../services/devices";
import type { InboxFile, WatchLink } from "../services/watch/watchLink";

/** The library copies each received file here. Its own queue is in memory, so a kill empties it. */
const INBOX_DIRECTORY_NAME = "FilesReceived";
const CONTEXT_RETRY_DELAY_MS = 2000;
const MAX_CONTEXT_RETRY_COUNT = 3;

function listInboxFiles(): InboxFile[] {
  const directory = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => ({
      name: file.name,
      readText: () => file.text(),
      deleteFile: () => file.delete(),
    }));
}

export function createWatchLink(clock: Clock): WatchLink | null {
  // A context must be a property list, which has no null, so it travels as one JSON string.
  let json = "";
  let retryCount = 0;

  // The session refuses a context until it has activated, and the library has no event for that.
  watchEvents.addListener("application-context-error", () => {
    if (retryCount >= MAX_CONTEXT_RETRY_COUNT) return;
    retryCount += 1;
    clock.startTimer(() => updateApplicationContext({ json }), CONTEXT_RETRY_DELAY_MS);
  });

  return {
    listInboxFiles,
    sendContext(context) {
      json = JSON.stringify(context);
      retryCount = 0;
      updateApplicationContext({ json });
    },
    setListener(listener) {
      watchEvents.addListener("file-received", () => void listener());
      watchEvents.addListener("installed", () => void listener());
    },
  };
}
