import { startGuidance } from "../../src/services/guidance/guidanceService";
import { refreshLocationAccessIfSilent } from "../../src/services/location/locationAccess";
import { INSIDE_WILDERNESS, OPEN_DUNES, START_TIME_MS } from "../support/positions";
import { createTestPhone } from "../support/testPhone";

function getFix(phone) {
  return phone.services.stores.location.getState().fix;
}

test("ignores a redelivered older fix", async () => {
  const phone = await createTestPhone();
  const olderFix = phone.buildFix(INSIDE_WILDERNESS);
  await phone.deliverFix(OPEN_DUNES);

  await phone.deliverFixes([olderFix]);

  expect(getFix(phone)).toMatchObject(OPEN_DUNES);
});

test("a fix dated a day ahead does not block later fixes", async () => {
  const phone = await createTestPhone();

  await phone.deliverFixes([
    phone.buildFix({ t: START_TIME_MS + 86_400_000 }),
    phone.buildFix({ t: START_TIME_MS + 1000 }),
  ]);

  expect(getFix(phone).t).toBe(START_TIME_MS + 1000);
});

test("an idle fix in the open dunes runs no SQL", async () => {
  const phone = await createTestPhone();
  phone.executedStatements.length = 0;

  await phone.deliverFix();

  expect(phone.executedStatements).toEqual([]);
});

test("fixes resume once access is granted in the system settings", async () => {
  const phone = await createTestPhone({ access: "denied" });

  phone.devices.permissions.state.location = "granted";
  await refreshLocationAccessIfSilent(phone.services);
  await phone.deliverFix();

  expect(getFix(phone)).toMatchObject(OPEN_DUNES);
});

describe("a closure alert", () => {
  test("is a notification, not a haptic, while the phone is locked", async () => {
    const phone = await createTestPhone();
    await startGuidance(phone.services, { type: "place", refId: "oldsmobile-hill" });
    phone.devices.lifecycle.setIsActive(false);

    await phone.deliverFix(INSIDE_WILDERNESS);

    const { showNotification, vibrate } = phone.devices.alertNotifier;
    expect(showNotification).toHaveBeenCalledWith(
      {
        id: "closure",
        title: "You are in a closed area",
        body: "North Algodones Dunes Wilderness",
      },
      { shouldVibrate: true },
    );
    expect(vibrate).not.toHaveBeenCalled();
  });

  test("does not vibrate when vibration is off", async () => {
    const phone = await createTestPhone({ settings: { vibrate: false } });

    await phone.deliverFix(INSIDE_WILDERNESS);

    expect(phone.devices.alertNotifier.vibrate).not.toHaveBeenCalled();
  });

  test("is not repeated after a restart inside the closure", async () => {
    const phone = await createTestPhone();
    await phone.deliverFix(INSIDE_WILDERNESS);

    await phone.restartProcess();
    await phone.deliverFix(INSIDE_WILDERNESS);

    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
  });

  test("fires once on a full disk", async () => {
    const phone = await createTestPhone();
    phone.setStorageFull(true);

    await phone.deliverFix(INSIDE_WILDERNESS);
    await phone.deliverFix(INSIDE_WILDERNESS);

    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
  });

  test("that the system rejects does not stop later fixes", async () => {
    const phone = await createTestPhone();
    phone.devices.alertNotifier.vibrate.mockRejectedValue(new Error("haptics unavailable"));

    await phone.deliverFix(INSIDE_WILDERNESS);
    await phone.deliverFix(OPEN_DUNES);

    expect(getFix(phone)).toMatchObject(OPEN_DUNES);
  });
});
