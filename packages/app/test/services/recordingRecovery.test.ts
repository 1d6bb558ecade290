import { buildLiveLines } from "@slipface/shared/recording";
import { HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import fc from "fast-check";
import { listTrackPoints } from "../../src/db/trackPointRepository";
import { saveRecording } from "../../src/services/recording/finishRecording";
import {
  pauseRecording,
  resumeRecording,
  stopRecording,
} from "../../src/services/recording/recordingService";
import {
  buildDuneRide,
  createRecordingPhone,
  FIX_TIMES,
  FIXES,
  getRecording,
  listStoredTimes,
} from "../support/recording";
import { getTracks } from "../support/tracks";

describe("after a kill", () => {
  test("a ride continues automatically in a headless start", async () => {
    const phone = await createRecordingPhone(FIXES.slice(0, 100));

    await phone.restartProcess({ isActive: false });
    await phone.deliverFixes(FIXES.slice(95));

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("a paused ride is still paused", async () => {
    const phone = await createRecordingPhone(FIXES.slice(0, 100));
    await pauseRecording(phone.services);

    await phone.restartProcess();
    await phone.deliverFixes(FIXES.slice(100));

    expect(getRecording(phone).status).toBe("paused");
    expect(listStoredTimes(phone)).toEqual(FIX_TIMES.slice(0, 100));
  });
});

describe("after a 25-minute outage", () => {
  const fixes = buildDuneRide(1699);

  async function createContinuedPhone() {
    const phone = await createRecordingPhone(fixes.slice(0, 100));
    phone.devices.clock.advanceTime(25 * MINUTE_MS);
    await phone.restartProcess();
    await phone.deliverFixes(fixes.slice(-100));
    return phone;
  }

  test("the ride continues automatically", async () => {
    expect(listStoredTimes(await createContinuedPhone())).toHaveLength(200);
  });

  test("the map draws the outage as a gap", async () => {
    const { liveLine } = getRecording(await createContinuedPhone());

    expect(buildLiveLines(liveLine).map(({ kind }) => kind)).toEqual(["ridden", "gap", "ridden"]);
  });
});

describe("after an outage of over 30 minutes", () => {
  async function createRecoveredPhone() {
    const phone = await createRecordingPhone(FIXES);
    phone.devices.clock.advanceTime(9 * HOUR_MS);
    await phone.restartProcess();
    return phone;
  }

  test("nothing is recorded until the rider answers", async () => {
    const phone = await createRecoveredPhone();

    await phone.deliverFix({ speedMps: 10 });

    expect(phone.devices.location.mode).toBe("foreground");
    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("the saved ride ends at its last fix", async () => {
    const phone = await createRecoveredPhone();

    await saveRecording(phone.services, "Ride");

    expect(getTracks(phone)).toMatchObject([{ endedAt: "2027-01-09T18:03:19.000Z" }]);
  });

  test("the continued ride ignores a position cached during the outage", async () => {
    const phone = await createRecoveredPhone();
    await resumeRecording(phone.services);

    await phone.deliverFix({ lat: FIXES[0].lat - 0.05, t: FIX_TIMES[0] + 8 * HOUR_MS });
    await phone.deliverFix();

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("the continued ride leaves the outage out of its elapsed time", async () => {
    const phone = await createRecoveredPhone();

    await resumeRecording(phone.services);

    expect(getRecording(phone)).toMatchObject({
      status: "recording",
      timer: { elapsedMs: 199_000 },
    });
  });
});

describe("after a failed write", () => {
  async function createFullPhone() {
    const phone = await createRecordingPhone(FIXES.slice(0, 100));
    phone.setStorageFull(true);
    await phone.deliverFixes(FIXES.slice(100, 150));
    return phone;
  }

  test("the error is reported and the saved points remain", async () => {
    const phone = await createFullPhone();

    expect(phone.services.stores.session.getState().writeError).not.toBeNull();
    expect(listStoredTimes(phone)).toEqual(FIX_TIMES.slice(0, 100));
  });

  test("the next write stores the missed points", async () => {
    const phone = await createFullPhone();
    phone.setStorageFull(false);

    await phone.deliverFixes(FIXES.slice(150));

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("Save stores the missed points", async () => {
    const phone = await createFullPhone();
    phone.setStorageFull(false);

    await saveRecording(phone.services, "Ride");

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES.slice(0, 150));
  });
});

describe("random kills", () => {
  const ACTIONS = {
    pause: pauseRecording,
    resume: resumeRecording,
    stop: stopRecording,
    save: (services) => saveRecording(services, "Ride"),
  };
  const killArbitrary = fc.constantFrom("never", "beforeCommit", "afterCommit");
  const stepArbitrary = fc.record({
    action: fc.constantFrom("deliver", "deliver", "deliver", "pause", "resume", "resume", "stop"),
    fixCount: fc.integer({ min: 1, max: 6 }),
    kill: killArbitrary,
  });
  // Position jumps leave rejected fixes pending in the recorder, which a kill must not lose either.
  const JUMPING_FIXES = FIXES.map((fix, index) =>
    index % 16 < 11 ? fix : { ...fix, lat: fix.lat - 0.02 },
  );

  /** Runs `runStep` with every transaction ending after its last statement and before its commit. */
  async function runWithoutCommit(phone, runStep) {
    const { database } = phone.services;
    const runTransaction = database.transaction.bind(database);
    const transactionSpy = jest.spyOn(database, "transaction").mockImplementation((writeChanges) =>
      runTransaction((transaction) => {
        writeChanges(transaction);
        throw new Error("process killed");
      }),
    );
    await runStep();
    transactionSpy.mockRestore();
  }

  async function recordTrack(steps) {
    const remainingFixes = [...JUMPING_FIXES];
    const phone = await createRecordingPhone(remainingFixes.splice(0, 2));
    for (const { action, fixCount, kill } of steps) {
      const fixes = remainingFixes.splice(0, action === "deliver" ? fixCount : 0);
      const runStep = () =>
        action === "deliver" ? phone.deliverFixes(fixes) : ACTIONS[action](phone.services);
      if (kill !== "never") {
        await (kill === "beforeCommit" ? runWithoutCommit(phone, runStep) : runStep());
        await phone.restartProcess();
      }
      // After a kill, the system repeats its delivery and the rider repeats the press.
      await runStep();
    }
    return getTracks(phone).map(({ id, ...track }) => ({
      ...track,
      points: listTrackPoints(phone.services.database, id),
    }));
  }

  test("give the same points and statistics as an uninterrupted ride", async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, killArbitrary, async (rideSteps, kill) => {
        const steps = [...rideSteps, { action: "stop", kill }, { action: "save", kill }];
        const [expectedTrack] = await recordTrack(
          steps.map((step) => ({ ...step, kill: "never" })),
        );

        expect(await recordTrack(steps)).toEqual([expectedTrack]);
      }),
      { seed: 20270109, numRuns: 20 },
    );
  });
});
