import { reverseFollowing } from "../../src/services/following/reverseFollowing";
import { selectFollowReadout } from "../../src/services/following/selectFollowReadout";
import { stopGuidance } from "../../src/services/guidance/guidanceService";
import { discardRecording, saveRecording } from "../../src/services/recording/finishRecording";
import { startRecording, stopRecording } from "../../src/services/recording/recordingService";
import { updateSettings } from "../../src/services/settings/settingsService";
import { deleteTrack } from "../../src/services/tracks/trackService";
import { createTestPhone, getToastMessage } from "../support/testPhone";
import {
  createFollowingPhone,
  followTrack,
  getPosition,
  leaveTrack,
  rideAlongTrack,
  saveTrack,
  TRACK_ID,
} from "../support/following";

function getReadout(phone) {
  return selectFollowReadout(phone.services);
}

describe("starting", () => {
  test.each([
    ["forward", 1500],
    ["reverse", 500],
  ])(
    "in the %s direction matches the current fix at once",
    async (direction, expectedRemainingM) => {
      const phone = await createTestPhone();
      saveTrack(phone);
      await phone.deliverFix(getPosition(500));

      await followTrack(phone, direction);

      expect(getReadout(phone).remainingM).toBeCloseTo(expectedRemainingM, 0);
    },
  );

  test("starts the location task", async () => {
    const phone = await createFollowingPhone();

    expect(phone.devices.location.mode).toBe("background");
  });

  test("rejects a track of one point with a message", async () => {
    const phone = await createFollowingPhone([[0]]);

    expect(getToastMessage(phone)).toBe("This track is too short to follow.");
    expect(phone.devices.location.mode).toBe("foreground");
  });
});

describe("the off-track alert", () => {
  test("notifies with the way back while the phone is locked", async () => {
    const phone = await createFollowingPhone();
    phone.devices.lifecycle.setIsActive(false);

    await leaveTrack(phone, 30);

    expect(phone.devices.alertNotifier.showNotification.mock.calls).toEqual([
      [
        { id: "offTrack", title: "Off track", body: "The track is 262 ft to your south" },
        { shouldVibrate: true },
      ],
    ]);
  });

  test.each([
    ["returns", (phone) => phone.deliverFix(getPosition(500))],
    ["stops following", (phone) => stopGuidance(phone.services)],
  ])("cancels its notification when the rider %s", async (_description, endAlert) => {
    const phone = await createFollowingPhone();
    await leaveTrack(phone);

    await endAlert(phone);

    expect(phone.devices.alertNotifier.cancelNotification).toHaveBeenCalledWith("offTrack");
  });

  test("is not delivered for an excursion that ended within one batch", async () => {
    const phone = await createFollowingPhone();
    const startMs = phone.devices.clock.getNowMs();

    await phone.deliverFixes(
      [80, 80, 0].map((northM, index) =>
        phone.buildFix({ ...getPosition(500, northM), t: startMs + index * 10_000 }),
      ),
    );

    expect(phone.devices.alertNotifier.vibrate).not.toHaveBeenCalled();
  });

  test("uses the threshold from the settings", async () => {
    const phone = await createFollowingPhone();
    updateSettings(phone.services, { offTrackM: 100 });

    await leaveTrack(phone);

    expect(getReadout(phone).isOffTrack).toBe(false);
  });

  test("works on a full disk", async () => {
    const phone = await createTestPhone();
    saveTrack(phone);
    phone.setStorageFull(true);
    await followTrack(phone);

    await leaveTrack(phone);

    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
  });
});

describe("a relaunch", () => {
  test("resumes on the same pass of an out-and-back", async () => {
    const phone = await createFollowingPhone([[0, 600, 0]]);
    await rideAlongTrack(phone, 0, 600);
    await rideAlongTrack(phone, 580, 400);

    await phone.restartProcess();
    await phone.deliverFix(getPosition(380));

    expect(getReadout(phone).remainingM).toBeCloseTo(380, 0);
  });

  test("keeps counting the 10 s in a headless start", async () => {
    const phone = await createFollowingPhone();
    await leaveTrack(phone, 5);

    await phone.restartProcess({ isActive: false });
    await leaveTrack(phone, 4);

    expect(phone.devices.alertNotifier.showNotification).toHaveBeenCalledTimes(1);
  });

  test("does not repeat a delivered alert", async () => {
    const phone = await createFollowingPhone();
    await leaveTrack(phone);

    await phone.restartProcess();
    await leaveTrack(phone);

    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
  });

  test("ends following if the track no longer exists", async () => {
    const phone = await createFollowingPhone();
    phone.sqlite.run("DELETE FROM tracks; DELETE FROM track_points");

    await phone.restartProcess();

    expect(getReadout(phone)).toBeNull();
    expect(phone.devices.location.mode).toBe("foreground");
  });

  test("keeps a reversal", async () => {
    const phone = await createFollowingPhone();
    await phone.deliverFix(getPosition(500));
    await reverseFollowing(phone.services);

    await phone.restartProcess();

    expect(getReadout(phone)).toMatchObject({
      direction: "reverse",
      remainingM: expect.closeTo(500, 0),
    });
  });
});

describe("the finish", () => {
  test("notifies once while the phone is locked", async () => {
    const phone = await createFollowingPhone();
    phone.devices.lifecycle.setIsActive(false);

    await rideAlongTrack(phone, 1900, 2000);

    expect(phone.devices.alertNotifier.showNotification.mock.calls).toEqual([
      [{ id: "arrival", title: "End of the track", body: "Ridge run" }, { shouldVibrate: true }],
    ]);
  });

  test("stops the location task two minutes later", async () => {
    const phone = await createFollowingPhone();
    await rideAlongTrack(phone, 1900, 2000);

    phone.devices.clock.advanceTime(120_000);
    await phone.deliverFix(getPosition(2000));

    expect(getReadout(phone)).toBeNull();
    expect(phone.devices.location.mode).toBe("foreground");
  });
});

test("deleting the followed track ends following", async () => {
  const phone = await createFollowingPhone();

  await deleteTrack(phone.services, TRACK_ID);

  expect(getReadout(phone)).toBeNull();
  expect(phone.devices.location.mode).toBe("foreground");
});

test("a fix reads no track points", async () => {
  const phone = await createFollowingPhone();
  phone.executedStatements.length = 0;

  await phone.deliverFix(getPosition(500));

  expect(phone.executedStatements.filter((sql) => sql.includes("track_points"))).toEqual([]);
});

describe("Back To Start", () => {
  function followRideInReverse(phone) {
    return followTrack(phone, "reverse", phone.services.stores.recording.getState().trackDraftId);
  }

  async function createReturningPhone(rideLengthM = 600) {
    const phone = await createTestPhone();
    await startRecording(phone.services);
    await rideAlongTrack(phone, 0, rideLengthM);
    await followRideInReverse(phone);
    return phone;
  }

  test("follows the ride in progress in reverse", async () => {
    const phone = await createReturningPhone();

    await rideAlongTrack(phone, 580, 400);

    expect(getReadout(phone)).toMatchObject({
      name: "Back To Start",
      remainingM: expect.closeTo(400, 0),
      steeringTarget: { bearingDeg: expect.closeTo(270, 0) },
    });
  });

  test("keeps recording", async () => {
    const phone = await createReturningPhone();

    await rideAlongTrack(phone, 580, 0);
    await stopRecording(phone.services);
    await saveRecording(phone.services, "Out and back");

    expect(phone.services.stores.tracks.getState().tracks[0].distanceM).toBeCloseTo(1200, -1);
  });

  test("excludes the points of the ride home after a relaunch", async () => {
    const phone = await createReturningPhone();
    await rideAlongTrack(phone, 580, 300);

    await phone.restartProcess();

    expect(getReadout(phone).remainingM).toBeCloseTo(300, 0);
  });

  test("includes the points that a full disk has not stored", async () => {
    const phone = await createTestPhone();
    await startRecording(phone.services);
    phone.setStorageFull(true);
    await rideAlongTrack(phone, 0, 600);

    await followRideInReverse(phone);

    expect(getReadout(phone).remainingM).toBeCloseTo(600, 0);
  });

  test("continues under the track's name when the ride is saved", async () => {
    const phone = await createReturningPhone();
    await rideAlongTrack(phone, 580, 300);

    await stopRecording(phone.services);
    await saveRecording(phone.services, "Morning ride");

    expect(getReadout(phone)).toMatchObject({
      name: "Morning ride",
      remainingM: expect.closeTo(300, 0),
    });
  });

  test("ends when the ride is discarded", async () => {
    const phone = await createReturningPhone();

    await stopRecording(phone.services);
    await discardRecording(phone.services);

    expect(getReadout(phone)).toBeNull();
  });

  test("is rejected with a message before the rider has moved", async () => {
    const phone = await createReturningPhone(0);

    expect(getToastMessage(phone)).toBe("You're still at the start of this ride.");
    expect(getReadout(phone)).toBeNull();
  });
});
