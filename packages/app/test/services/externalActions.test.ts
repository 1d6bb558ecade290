import { PLACES } from "@slipface/catalog";
import { setImmediate as flushPromises } from "node:timers/promises";
import { resolveActionRoute } from "../../src/navigation/actionRoute";
import { parseWidgetLink } from "../../src/services/externalActions/actionLinks";
import { handleExternalAction } from "../../src/services/externalActions/handleExternalAction";
import { matchVoiceDestinations } from "../../src/services/externalActions/voiceDestinations";
import { pauseRecording, stopRecording } from "../../src/services/recording/recordingService";
import { startSession } from "../../src/services/startSession";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone, getToastMessage } from "../support/testPhone";
import { createRecordingPhone, getRecording } from "../support/recording";
import { buildRequest, CAMP_POSITION, createPhoneWithCamp, getCamp } from "../support/surfaces";

function sendRequest(phone, name, overrides?) {
  return handleExternalAction(phone.services, buildRequest(phone, name, overrides));
}

function getSession(phone) {
  return phone.services.stores.session.getState();
}

function getWaypoints(phone) {
  return phone.services.stores.waypoints.getState().waypoints;
}

function getTarget(phone) {
  return phone.services.stores.guidance.getState().target;
}

describe("mark-camp", () => {
  test("replaces camp without asking", async () => {
    const phone = await createPhoneWithCamp();

    await sendRequest(phone, "mark-camp");

    expect(getCamp(phone)).toMatchObject(OPEN_DUNES);
    expect(getToastMessage(phone)).toBe("Camp replaced");
  });

  test("offers Undo", async () => {
    const phone = await createPhoneWithCamp();
    await sendRequest(phone, "mark-camp");

    getSession(phone).pendingToast.action.onPress();

    expect(getCamp(phone)).toMatchObject(CAMP_POSITION);
  });

  test("waits for a good fix after a cold start", async () => {
    const phone = await createTestPhone();
    phone.devices.surfaces.actions.queuedRequests.push(buildRequest(phone, "mark-camp"));
    startSession(phone.services);
    await flushPromises();

    await phone.deliverFix({ ...CAMP_POSITION, accuracyM: 400 });
    await phone.deliverFix();

    expect(getCamp(phone)).toMatchObject(OPEN_DUNES);
  });
});

describe("record-ride", () => {
  test("starts a ride and opens the Record tab", async () => {
    const phone = await createTestPhone();

    await sendRequest(phone, "record-ride");

    expect(getRecording(phone).status).toBe("recording");
    expect(getSession(phone).pendingRoute).toBe("/record");
  });

  test("leaves a ride that is recording alone", async () => {
    const phone = await createRecordingPhone();
    const { trackDraftId } = getRecording(phone);

    await sendRequest(phone, "record-ride");

    expect(getRecording(phone)).toMatchObject({ status: "recording", trackDraftId });
    expect(getToastMessage(phone)).toBe("Already recording");
  });

  test("resumes a paused ride", async () => {
    const phone = await createRecordingPhone();
    await pauseRecording(phone.services);

    await sendRequest(phone, "record-ride");

    expect(getRecording(phone).status).toBe("recording");
  });

  test("leaves a stopped ride waiting to be saved", async () => {
    const phone = await createRecordingPhone();
    await stopRecording(phone.services);

    await sendRequest(phone, "record-ride");

    expect(getRecording(phone)).toMatchObject({ status: "paused", endReason: "stopped" });
  });

  test("starts the location task only once the app is in the foreground", async () => {
    const phone = await createTestPhone({ isActive: false });
    const handledPromise = sendRequest(phone, "record-ride");
    await flushPromises();
    expect(phone.devices.location.mode).toBe("off");

    phone.devices.lifecycle.setIsActive(true);
    await handledPromise;

    expect(phone.devices.location.mode).toBe("background");
  });
});

describe("navigate", () => {
  test.each([
    ["camp", { type: "camp" }],
    [" My Camp ", { type: "camp" }],
    ["oldsmobile-hill", { type: "place", refId: "oldsmobile-hill" }],
    ["the Oldsmobile", { type: "place", refId: "oldsmobile-hill" }],
  ])("guides to %j", async (destination, expectedTarget) => {
    const phone = await createPhoneWithCamp();

    await sendRequest(phone, "navigate", { destination });

    expect(getTarget(phone)).toEqual(expectedTarget);
    expect(getSession(phone).pendingRoute).toBe("/guidance");
  });

  test.each([
    ["there is no camp", "camp", "/camp"],
    [
      "the place is inside a closure",
      "north-algodones-dunes-wilderness",
      "/place/north-algodones-dunes-wilderness",
    ],
    ["no place matches", "Paris", "/places"],
    ["no destination was spoken", undefined, "/places"],
  ])("opens a screen instead when %s", async (_condition, destination, expectedRoute) => {
    const phone = await createTestPhone();

    await sendRequest(phone, "navigate", { destination });

    expect(getTarget(phone)).toBeNull();
    expect(getSession(phone).pendingRoute).toBe(expectedRoute);
  });

  test("finds every catalog place by its spoken name", () => {
    expect(PLACES.flatMap(({ name }) => matchVoiceDestinations(name))).toEqual(PLACES);
  });

  test.each(["Camp.", "my campsite"])("resolves %j to the rider's camp", (name) => {
    expect(matchVoiceDestinations(name)).toEqual(["camp"]);
  });

  test.each(["the ranger station", "medical aid"])(
    "asks the rider to pick when %j is ambiguous",
    async (destination) => {
      const phone = await createTestPhone();

      await sendRequest(phone, "navigate", { destination });

      expect(getTarget(phone)).toBeNull();
      expect(getSession(phone)).toMatchObject({
        pendingRoute: "/places",
        pendingToast: { message: `More than one place matches “${destination}”. Pick one.` },
      });
    },
  );

  test("gives the assistant camp and the whole catalog at launch", async () => {
    const phone = await createTestPhone();

    startSession(phone.services);

    const [destinations] = phone.devices.surfaces.actions.publishDestinations.mock.lastCall;
    expect(destinations.map(({ id }) => id)).toEqual(["camp", ...PLACES.map(({ id }) => id)]);
  });
});

describe("guards", () => {
  test("ignores a request that is delivered again after a relaunch", async () => {
    const phone = await createPhoneWithCamp();
    const request = buildRequest(phone, "drop-waypoint");
    await handleExternalAction(phone.services, request);
    await phone.restartProcess();
    await phone.deliverFix();

    await handleExternalAction(phone.services, request);

    expect(getWaypoints(phone)).toHaveLength(1);
  });

  test.each([
    [500, 1],
    [3000, 2],
  ])("two presses %i ms apart drop %i waypoints", async (intervalMs, expectedCount) => {
    const phone = await createPhoneWithCamp();

    await sendRequest(phone, "drop-waypoint");
    phone.devices.clock.advanceTime(intervalMs);
    await sendRequest(phone, "drop-waypoint");

    expect(getWaypoints(phone)).toHaveLength(expectedCount);
  });

  test("reports a request older than a minute without running it", async () => {
    const phone = await createPhoneWithCamp();

    await sendRequest(phone, "mark-camp", { createdAtMs: phone.devices.clock.getNowMs() - 61_000 });

    expect(getCamp(phone)).toMatchObject(CAMP_POSITION);
    expect(getToastMessage(phone)).toMatch(/timed out/);
  });

  test("ignores an unknown action", async () => {
    const phone = await createTestPhone();

    await sendRequest(phone, "delete-tracks");

    expect(getSession(phone)).toMatchObject({ pendingRoute: null, pendingToast: null });
  });

  test.each(["mark-camp", "drop-waypoint", "record-ride", "navigate"])(
    "%s prompts for the settings when location is denied",
    async (name) => {
      const phone = await createTestPhone({ access: "denied" });

      await sendRequest(phone, name, { destination: "oldsmobile-hill" });

      expect(phone.services.stores.location.getState().isAccessPromptVisible).toBe(true);
    },
  );

  test("runs a link with the token of the app's widgets", async () => {
    const phone = await createPhoneWithCamp();
    const { name, linkToken } = parseWidgetLink(
      phone.devices.surfaces.widgets.snapshot.buttons[0].url,
    );

    await sendRequest(phone, name, { isTrusted: false, linkToken });

    expect(getCamp(phone)).toMatchObject(OPEN_DUNES);
  });

  test.each([undefined, "", "other-token"])(
    "asks about an untrusted request with linkToken %j",
    async (linkToken) => {
      const phone = await createPhoneWithCamp();

      await sendRequest(phone, "mark-camp", { isTrusted: false, linkToken });

      expect(getCamp(phone)).toMatchObject(CAMP_POSITION);
      expect(getSession(phone).pendingRoute).toBe("/confirm-action?name=mark-camp");
    },
  );
});

test.each([
  ["slipface://action/mark-camp", false, "/confirm-action?name=mark-camp"],
  ["slipface:///action/record-ride/", true, "/confirm-action?name=record-ride"],
  [
    "slipface://action/navigate?destination=camp",
    false,
    "/confirm-action?name=navigate&destination=camp",
  ],
  ["slipface://widget/mark-camp?token=abc", true, "/"],
  ["slipface://widget/mark-camp?token=abc", false, ""],
  ["slipface://weather", false, null],
])("resolveActionRoute(%j, %j) returns %j", (url, isInitial, expectedRoute) => {
  expect(resolveActionRoute(url, isInitial)).toBe(expectedRoute);
});
