import { randomUUID } from "node:crypto";

/** Returns the name under which the watch transfers `message`. */
export function buildTransferName(message: { id: string }): string {
  return `${message.id}_${randomUUID()}.json`;
}

/** Pass it in `deviceOverrides`, so that its inbox persists across a restart. */
export function createFakeWatchLink() {
  let resolveContextPromise: (() => void) | undefined;
  const link = {
    textsByFileName: new Map<string, string>(),
    context: null,
    listener: null,

    listInboxFiles: () =>
      [...link.textsByFileName].map(([name, text]) => ({
        name,
        readText: async () => text,
        deleteFile: () => void link.textsByFileName.delete(name),
      })),
    sendContext(context) {
      link.context = context;
      resolveContextPromise?.();
    },
    setListener: (listener) => void (link.listener = listener),

    /** Resolves when the next context is sent, which is the last step of a sync. */
    waitForContext: () => new Promise<void>((resolve) => (resolveContextPromise = resolve)),

    /** Puts a file in the inbox without an event, as when the app is killed on its arrival. */
    addFile(message, text = JSON.stringify(message)) {
      link.textsByFileName.set(buildTransferName(message), text);
    },

    async deliverFile(message, text?: string) {
      link.addFile(message, text);
      await link.listener();
    },
  };
  return link;
}
