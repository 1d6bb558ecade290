import {
  getLastContext,
  inboxDirectory,
  receiveFile,
} from "../support/fakes/fakeWatchConnectivity";
import { act, screen } from "@testing-library/react-native";
import campMessage from "../../../shared/test/watch/fixtures/campMessage.json";
import rideMessage from "../../../shared/test/watch/fixtures/rideMessage.json";
import { createWatchLink } from "../../src/device/watchLink";
import { createFakeClock } from "../support/fakes/fakeClock";
import { renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

async function openApp(initialUrl) {
  const phone = await createTestPhone({
    deviceOverrides: { watch: createWatchLink(createFakeClock(0)) },
  });
  return renderApp(phone, { initialUrl });
}

function deliverFile(message, text?: string) {
  return act(async () => {
    await receiveFile(message, text);
    await jest.advanceTimersByTimeAsync(0);
  });
}

test('check 12: a ride stopped out of range appears once, with source "watch", after reconnecting', async () => {
  await openApp("/tracks");

  await deliverFile(rideMessage);
  await deliverFile(rideMessage);

  expect(screen.getAllByRole("button", { name: /^Jan 9, 2027,.* 730 feet, Watch$/ })).toHaveLength(
    1,
  );
  expect(getLastContext().acknowledgedIds).toEqual([rideMessage.id]);
  expect(inboxDirectory.list()).toEqual([]);
});

test("the toast of a received ride opens it", async () => {
  const app = await openApp("/");
  await deliverFile(rideMessage);

  await app.pressButton("View");

  expect(app.getPathname()).toBe(`/track/${rideMessage.id}`);
});

test("a camp marked on the watch appears on the map", async () => {
  await openApp("/");

  await deliverFile(campMessage);

  expect(screen.getByText("Camp marked on your watch")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Camp details/ })).toBeOnTheScreen();
});

test("a banner reports a file of a later version until the rider closes it", async () => {
  const app = await openApp("/tracks");
  await deliverFile({ ...rideMessage, version: 2 });

  await app.pressButton(/Update Slipface on this phone/);

  expect(screen.queryByText("Can't read a file from your watch")).toBeNull();
  expect(inboxDirectory.list()).toHaveLength(1);
});
