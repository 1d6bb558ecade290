import type { InboxFile, WatchLink } from "@slipface/app/src/services/watch/watchLink";
import type { WatchMessage } from "@slipface/shared/watch";
import { randomUUID } from "expo-crypto";

const inboxFiles = new Set<InboxFile>();
const unacknowledgedIds = new Set<string>();
let inboxListener: (() => Promise<void>) | null = null;

/** Delivers `text` as the file of `message`, as the watch does when it comes into range. */
export function deliverWatchFile(message: WatchMessage, text = JSON.stringify(message)): void {
  const file: InboxFile = {
    name: `${message.id}_${randomUUID()}.json`,
    readText: () => Promise.resolve(text),
    deleteFile: () => void inboxFiles.delete(file),
  };
  inboxFiles.add(file);
  unacknowledgedIds.add(message.id);
  void inboxListener?.();
}

export function createWatchStandIn(appendLog: (line: string) => void): WatchLink {
  return {
    listInboxFiles: () => [...inboxFiles],
    sendContext({ acknowledgedIds }) {
      for (const id of acknowledgedIds) {
        if (unacknowledgedIds.delete(id)) appendLog(`Watch message acknowledged: ${id}`);
      }
    },
    setListener(listener) {
      inboxListener = listener;
    },
  };
}
