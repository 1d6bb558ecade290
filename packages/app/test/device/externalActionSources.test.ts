import { requireNativeModule } from "expo";
import * as AppIntents from "expo-app-intents";
import * as Linking from "expo-linking";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createAppIntentSource } from "../../src/device/surfaces/appIntentSource";
import { createRideActionSource } from "../../src/device/surfaces/rideActionSource";
import { createFakeClock } from "../support/fakes/fakeClock";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-app-intents", () => ({
  addAppIntentListener: jest.fn(),
  getPendingInvocationsAsync: jest.fn(async () => []),
  removePendingInvocationAsync: jest.fn(),
  setEntityCatalogAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(() => null),
}));

describe("App Intent source", () => {
  const INVOCATION = { id: "a", name: "navigate", params: { destination: "camp" }, createdAt: 5 };
  const WIDGET_URL = "slipface://widget/mark-camp?token=secret";

  async function collectRequests() {
    const requests = [];
    createAppIntentSource(createFakeClock(7)).subscribe((request) => requests.push(request));
    await flushPromises();
    return requests;
  }

  test("delivers and removes an invocation from before the launch", async () => {
    AppIntents.getPendingInvocationsAsync.mockResolvedValueOnce([INVOCATION]);

    expect(await collectRequests()).toEqual([
      { id: "a", name: "navigate", destination: "camp", createdAtMs: 5, isTrusted: true },
    ]);
    expect(AppIntents.removePendingInvocationAsync).toHaveBeenCalledWith("a");
  });

  test("delivers a live invocation", async () => {
    const requests = await collectRequests();

    AppIntents.addAppIntentListener.mock.lastCall[0](INVOCATION);

    expect(requests).toMatchObject([{ id: "a" }]);
  });

  test("delivers and clears the widget link that launched the app", async () => {
    Linking.getLinkingURL.mockReturnValueOnce(WIDGET_URL);

    expect(await collectRequests()).toEqual([
      { id: "uuid", name: "mark-camp", linkToken: "secret", createdAtMs: 7, isTrusted: false },
    ]);
    expect(Linking.clearInitialURL).toHaveBeenCalled();
  });

  test.each([
    [WIDGET_URL, 1],
    ["slipface://action/mark-camp", 0],
  ])("the live link %s makes %i requests", async (url, expectedCount) => {
    const requests = await collectRequests();

    Linking.addEventListener.mock.lastCall[1]({ url });

    expect(requests).toHaveLength(expectedCount);
  });

  test("publishes destinations under the kind that Swift queries", async () => {
    await createAppIntentSource(createFakeClock(0)).publishDestinations([{ id: "camp" }]);

    expect(AppIntents.setEntityCatalogAsync).toHaveBeenCalledWith("destination", [{ id: "camp" }]);
  });
});

describe("ride action source", () => {
  function subscribeToQueue(queue) {
    const addListener = jest.fn();
    const requests = [];
    requireNativeModule.mockReturnValue({
      activityComponent: "app/app.Activity",
      takeRequests: () => queue.splice(0),
      addListener,
    });
    const source = createRideActionSource();
    source.subscribe((request) => requests.push(request));
    return { source, requests, emitEvent: addListener.mock.lastCall[1] };
  }

  test.each([
    [false, "com.android.launcher3", true],
    [true, "com.google.android.googlequicksearchbox", true],
    [true, "com.example.other", false],
    [true, null, false],
  ])(
    "isExported %j and callerPackage %j give isTrusted %j",
    (isExported, callerPackage, isTrusted) => {
      const { requests } = subscribeToQueue([{ id: "a", isExported, callerPackage }]);

      expect(requests).toEqual([{ id: "a", isTrusted }]);
    },
  );

  test("delivers a request that is queued while the app runs", () => {
    const queue = [];
    const { requests, emitEvent } = subscribeToQueue(queue);

    queue.push({ id: "a" });
    emitEvent();

    expect(requests).toMatchObject([{ id: "a" }]);
  });

  test("points a widget button at the activity that is not exported", () => {
    expect(subscribeToQueue([]).source.buildActionUrl("mark-camp")).toBe(
      "intent:#Intent;action=mark-camp;component=app/app.Activity;end",
    );
  });
});
