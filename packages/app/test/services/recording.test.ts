import { MINUTE_MS } from "@slipface/shared/units";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { discardRecording, saveRecording } from "../../src/services/recording/finishRecording";
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from "../../src/services/recording/recordingService";
import { computeElapsedMs } from "../../src/services/recording/rideTimer";
import { OPEN_DUNES, START_TIME_MS } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import {
  buildDuneRide,
  createRecordingPhone,
  FIX_TIMES,
  FIXES,
  getRecording,
  listStoredTimes,
} from "../support/recording";
import { getTracks } from "../support/tracks";

describe("start", () => {
  test.each([
    ["location is denied", (phone) => (phone.devices.permissions.state.location = "denied")],
    [
      "location is approximate",
      (phone) => (phone.devices.permissions.state.location = "approximate"),
    ],
    ["the system refuses the task", (phone) => (phone.devices.location.refusedMode = "background")],
    ["storage is full", (phone) => phone.setStorageFull(true)],
  ])("leaves no draft and no task when %s", async (_, arrangeRefusal) => {
    const phone = await createTestPhone();
    arrangeRefusal(phone);

    expect(await startRecording(phone.services)).toBe(false);

    expect(getRecording(phone)).toMatchObject({ status: "idle", trackDraftId: null });
    expect(phone.sqlite.exec("SELECT 1 FROM documents WHERE key = 'rideDraft'")).toEqual([]);
    expect(phone.devices.location.mode).not.toBe("background");
  });

  test("keeps the running ride when started again", async () => {
    const phone = await createRecordingPhone(FIXES);
    const expectedRecording = getRecording(phone);

    await startRecording(phone.services);

    expect(getRecording(phone)).toEqual(expectedRecording);
  });

  test("explains background location only at the first recording", async () => {
    const phone = await createRecordingPhone();
    await discardRecording(phone.services);
    await phone.restartProcess();

    await startRecording(phone.services);

    expect(getRecording(phone).dialog).toBeNull();
  });

  test("ignores a cached position from before the ride", async () => {
    const cachedFix = {
      ...FIXES[0],
      lat: OPEN_DUNES.lat - 0.01,
      t: START_TIME_MS - 20 * MINUTE_MS,
    };

    const phone = await createRecordingPhone([cachedFix, ...FIXES]);

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("skips only the first fix when the clock is ahead of GPS time", async () => {
    const phone = await createRecordingPhone();

    for (const fix of FIXES.slice(0, 10)) await phone.deliverFix({ ...fix, t: fix.t - MINUTE_MS });

    expect(listStoredTimes(phone)).toHaveLength(9);
  });
});

describe("pause", () => {
  test("keeps the location task running", async () => {
    const phone = await createRecordingPhone();

    await pauseRecording(phone.services);

    expect(phone.devices.location.mode).toBe("background");
  });

  test("takes effect between two overlapping deliveries", async () => {
    const phone = await createRecordingPhone();

    await Promise.all([
      phone.deliverFixes(FIXES.slice(0, 20)),
      pauseRecording(phone.services),
      phone.deliverFixes(FIXES.slice(10)),
    ]);

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES.slice(0, 20));
  });

  test("is left out of the elapsed time", async () => {
    const phone = await createRecordingPhone(FIXES.slice(0, 21));
    await pauseRecording(phone.services);
    await phone.deliverFixes(FIXES.slice(21, 51));
    await resumeRecording(phone.services);

    expect(computeElapsedMs(getRecording(phone), START_TIME_MS + 55_000)).toBe(25_000);
  });

  test("lasts when the system refuses the task on resume", async () => {
    const phone = await createRecordingPhone(FIXES.slice(0, 20));
    await stopRecording(phone.services);
    phone.devices.location.refusedMode = "background";

    await resumeRecording(phone.services);
    await phone.deliverFixes(FIXES.slice(20));

    expect(getRecording(phone)).toMatchObject({ status: "paused", dialog: "startRefused" });
    expect(listStoredTimes(phone)).toHaveLength(20);
  });
});

describe("finish", () => {
  test.each([
    ["Stop", stopRecording],
    ["Save", (services) => saveRecording(services, "Ride")],
    ["Discard", discardRecording],
  ])("%s stops the location task", async (_, finishRide) => {
    const phone = await createRecordingPhone(FIXES);

    await finishRide(phone.services);

    expect(phone.devices.location.mode).toBe("foreground");
  });

  test("Save leaves the task running for guidance", async () => {
    const phone = await createRecordingPhone(FIXES);
    await startGuidance(phone.services, { type: "spot", name: "Truck", ...OPEN_DUNES });

    await saveRecording(phone.services, "Ride");

    expect(phone.devices.location.mode).toBe("background");
  });

  test("a double Save makes one track", async () => {
    const phone = await createRecordingPhone(FIXES);

    await Promise.all([
      saveRecording(phone.services, "Ride"),
      saveRecording(phone.services, "Ride"),
    ]);

    expect(getTracks(phone)).toHaveLength(1);
  });

  test("Discard ends Back To Start", async () => {
    const phone = await createRecordingPhone(FIXES);
    await startGuidance(phone.services, {
      type: "track",
      refId: getRecording(phone).trackDraftId,
      direction: "reverse",
    });

    await discardRecording(phone.services);

    expect(phone.services.stores.guidance.getState().target).toBeNull();
  });

  test("earlier rides leak no listener", async () => {
    const phone = await createRecordingPhone();
    const { lifecycle, location } = phone.devices;
    const expectedListeners = [location.listener, ...lifecycle.listeners];

    for (let rideCount = 0; rideCount < 3; rideCount += 1) {
      await discardRecording(phone.services);
      await startRecording(phone.services);
    }
    await phone.deliverFixes(FIXES);

    expect([location.listener, ...lifecycle.listeners]).toEqual(expectedListeners);
    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });
});

describe("signal warning", () => {
  test("is scheduled from the start, before any fix", async () => {
    const phone = await createRecordingPhone();

    expect(phone.devices.alertNotifier.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Your ride isn't being recorded" }),
      { shouldVibrate: true, delayS: 35 },
    );
  });

  test.each([
    { accuracyM: 5, expectedCount: 4 },
    { accuracyM: 65, expectedCount: 0 },
  ])(
    "is postponed $expectedCount times by 20 s of fixes with accuracyM $accuracyM",
    async ({ accuracyM, expectedCount }) => {
      const phone = await createRecordingPhone();
      const showNotification = phone.devices.alertNotifier.showNotification.mockClear();

      for (let fixCount = 0; fixCount < 20; fixCount += 1) await phone.deliverFix({ accuracyM });

      expect(showNotification).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test.each([
    ["the ride is paused", (phone) => pauseRecording(phone.services)],
    ["the ride is discarded", (phone) => discardRecording(phone.services)],
    ["fixes return after it was shown", (phone) => phone.deliverFixes(FIXES.slice(50))],
  ])("is removed when %s", async (_, changeRide) => {
    const phone = await createRecordingPhone();
    const cancelNotification = phone.devices.alertNotifier.cancelNotification.mockClear();

    await changeRide(phone);

    expect(cancelNotification).toHaveBeenCalledWith("recordingSignalLost");
  });

  test("does not stop the ride when the system refuses it", async () => {
    const phone = await createTestPhone();
    phone.devices.alertNotifier.showNotification.mockRejectedValue(new Error("refused"));

    expect(await startRecording(phone.services)).toBe(true);
  });
});

test("a fix runs the same statements at point 3,000 as at point 10", async () => {
  async function listStatementsOfNextFix(pointCount: number): Promise<string[]> {
    const phone = await createRecordingPhone(
      buildDuneRide(pointCount).map((fix) => ({ ...fix, ...OPEN_DUNES })),
    );
    phone.executedStatements.length = 0;
    await phone.deliverFix({ speedMps: 10 });
    return phone.executedStatements;
  }

  expect(await listStatementsOfNextFix(3000)).toEqual(await listStatementsOfNextFix(10));
});
