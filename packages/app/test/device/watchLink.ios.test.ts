import {
  getLastContext,
  nativeWatchModule,
  receiveFile,
} from "../support/fakes/fakeWatchConnectivity";
import { DeviceEventEmitter } from "react-native";
import { createWatchLink } from "../../src/device/watchLink";
import { createFakeClock } from "../support/fakes/fakeClock";

const clock = createFakeClock(0);

function refuseContext() {
  DeviceEventEmitter.emit("WatchApplicationContextError", {});
  clock.advanceTime(2000);
}

test("lists no files before the library has created its directory", () => {
  expect(createWatchLink(clock).listInboxFiles()).toEqual([]);
});

test("lists a file that an earlier process received", async () => {
  await receiveFile({ id: "ride" }, "content");

  const [file] = createWatchLink(clock).listInboxFiles();

  expect([file.name, await file.readText()]).toEqual([expect.stringMatching(/^ride_/), "content"]);
});

test("sends the context as one JSON string", () => {
  createWatchLink(clock).sendContext({ camp: null });

  expect(nativeWatchModule.updateApplicationContext.mock.calls).toEqual([
    [{ json: '{"camp":null}' }],
  ]);
});

test("resends the latest context after a refusal, at most three times", () => {
  const link = createWatchLink(clock);
  link.sendContext({ sentAtMs: 1 });
  link.sendContext({ sentAtMs: 2 });
  nativeWatchModule.updateApplicationContext.mockClear();

  for (let refusalIndex = 0; refusalIndex < 5; refusalIndex += 1) refuseContext();

  expect(nativeWatchModule.updateApplicationContext).toHaveBeenCalledTimes(3);
  expect(getLastContext()).toEqual({ sentAtMs: 2 });
});

test("calls the listener when the watch app is installed", () => {
  const listener = jest.fn();
  createWatchLink(clock).setListener(listener);

  DeviceEventEmitter.emit("WatchInstallStatusChanged", { installed: true });

  expect(listener).toHaveBeenCalledTimes(1);
});
