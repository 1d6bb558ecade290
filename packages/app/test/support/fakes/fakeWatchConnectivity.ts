// Stands in for the native half of react-native-watch-connectivity. Import it before the adapter.
import { Directory, File, Paths } from "expo-file-system";
import { DeviceEventEmitter, NativeModules } from "react-native";
import { buildTransferName } from "./fakeWatchLink";

export const inboxDirectory = new Directory(Paths.document, "FilesReceived");

export const nativeWatchModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueFile: jest.fn(),
  getQueuedFiles: async () => ({}),
  updateApplicationContext: jest.fn(),
};

NativeModules.WatchConnectivity = nativeWatchModule;

/** Does what `session:didReceiveFile:` does: copies the file to the inbox, then emits an event. */
export async function receiveFile(message, text = JSON.stringify(message)) {
  const file = new File(inboxDirectory, buildTransferName(message));
  file.create({ intermediates: true });
  await file.write(text);
  DeviceEventEmitter.emit("WatchFileReceived", { id: file.name, url: file.uri });
}

export function getLastContext() {
  return JSON.parse(nativeWatchModule.updateApplicationContext.mock.lastCall[0].json);
}

afterEach(() => {
  if (inboxDirectory.exists) inboxDirectory.delete();
  for (const eventName of [
    "WatchFileReceived",
    "WatchInstallStatusChanged",
    "WatchApplicationContextError",
  ]) {
    DeviceEventEmitter.removeAllListeners(eventName);
  }
});
