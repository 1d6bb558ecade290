import type { PhoneContext } from "@slipface/shared/watch";

/** A file from the watch. It stays in the inbox, across launches, until it is deleted. */
export interface InboxFile {
  name: string;
  readText: () => Promise<string>;
  deleteFile: () => void;
}

export interface WatchLink {
  listInboxFiles: () => InboxFile[];
  /** Replaces the context, which the system delivers when the watch is next in range. */
  sendContext: (context: PhoneContext) => void;
  /** `listener` is called when a file arrives, and when the watch app is installed. */
  setListener: (listener: () => Promise<void>) => void;
}
