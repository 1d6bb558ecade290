import {
  getWatchMessageId,
  parseWatchMessage,
  type WatchMessageResult,
} from "@slipface/shared/watch";
import { dismissedIdsDocument, listReceivedIds } from "../../db/watchRepository";
import type { UnreadableMessage } from "../../stores/watchStore";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";
import { storeWatchMessage } from "./storeWatchMessage";
import type { InboxFile } from "./watchLink";

async function readMessage(file: InboxFile): Promise<WatchMessageResult> {
  try {
    return parseWatchMessage(await file.readText());
  } catch {
    return { isValid: false, error: "malformed" };
  }
}

/**
 * Stores each readable file, then deletes every file whose message is committed. The others stay
 * for the next scan: a write may succeed by then, or an update may have added their version.
 */
export async function processInbox(services: Services, files: readonly InboxFile[]): Promise<void> {
  const { database, stores } = services;
  const unreadableMessages: UnreadableMessage[] = [];
  for (const file of files) {
    const result = await readMessage(file);
    if (result.isValid) storeWatchMessage(services, result.message);
    else unreadableMessages.push({ id: getWatchMessageId(file.name), error: result.error });
  }

  const receivedIds = new Set(listReceivedIds(database));
  const dismissedIds = new Set(dismissedIdsDocument.read(database));
  stores.watch.setState({
    unreadableMessages: unreadableMessages.filter(
      ({ id }) => !receivedIds.has(id) && !dismissedIds.has(id),
    ),
  });
  for (const file of files) {
    if (receivedIds.has(getWatchMessageId(file.name))) file.deleteFile();
  }
}

/** Hides the banner permanently. The files stay in the inbox. */
export function dismissUnreadableMessages(services: Services): void {
  const { watch } = services.stores;
  const messageIds = watch.getState().unreadableMessages.map(({ id }) => id);
  const isCommitted = commitChanges(services, (transaction) => {
    const earlierIds = dismissedIdsDocument.read(transaction) ?? [];
    dismissedIdsDocument.write(transaction, [...earlierIds, ...messageIds]);
  });
  if (isCommitted) watch.setState({ unreadableMessages: [] });
}
