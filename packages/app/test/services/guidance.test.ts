import { offsetPosition } from "@slipface/shared/geo";
import { startGuidance, stopGuidance } from "../../src/services/guidance/guidanceService";
import { refreshLocationAccessIfSilent } from "../../src/services/location/locationAccess";
import { createWaypoint, deleteWaypoint } from "../../src/services/waypoints/waypointService";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";

const DESTINATION = offsetPosition(OPEN_DUNES, 0, 1000);
const TARGET = { type: "spot", name: "Lunch", ...DESTINATION };

async function createGuidedPhone(target = TARGET) {
  const phone = await createTestPhone();
  await startGuidance(phone.services, target);
  return phone;
}

function getGuidance(phone) {
  return phone.services.stores.guidance.getState();
}

test("starts the location task", async () => {
  const phone = await createGuidedPhone();

  expect(phone.devices.location.mode).toBe("background");
});

test("asks for notifications at the first start only", async () => {
  const phone = await createGuidedPhone();

  await startGuidance(phone.services, TARGET);

  expect(phone.devices.permissions.requestNotifications).toHaveBeenCalledTimes(1);
});

test("Stop returns to the position subscription", async () => {
  const phone = await createGuidedPhone();

  await stopGuidance(phone.services);

  expect(phone.devices.location.mode).toBe("foreground");
});

test("guides in the foreground when the system refuses the task", async () => {
  const phone = await createTestPhone();
  phone.devices.location.refusedMode = "background";

  await startGuidance(phone.services, TARGET);

  expect(getGuidance(phone).target).toEqual(TARGET);
  expect(phone.devices.location.mode).toBe("foreground");
});

test("restarts the task when revoked access is granted again", async () => {
  const phone = await createGuidedPhone();
  const modes = [];

  for (const access of ["denied", "granted"]) {
    phone.devices.permissions.state.location = access;
    await refreshLocationAccessIfSilent(phone.services);
    modes.push(phone.devices.location.mode);
  }

  expect(modes).toEqual(["off", "background"]);
});

test("starts on a full disk", async () => {
  const phone = await createTestPhone();
  phone.setStorageFull(true);

  await startGuidance(phone.services, TARGET);

  expect(getGuidance(phone).target).toEqual(TARGET);
});

test("vibrates once on arrival", async () => {
  const phone = await createGuidedPhone();

  for (const northM of [-25, -40, -20])
    await phone.deliverFix(offsetPosition(DESTINATION, 0, northM));

  expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
});

test("does not arrive on a fix worse than 30 m", async () => {
  const phone = await createGuidedPhone();

  await phone.deliverFix({ ...DESTINATION, accuracyM: 200 });

  expect(getGuidance(phone).arrivedAtMs).toBeNull();
});

test("guides again when the rider overshoots", async () => {
  const phone = await createGuidedPhone();
  await phone.deliverFix(DESTINATION);

  await phone.deliverFix(offsetPosition(DESTINATION, 0, 100));

  expect(getGuidance(phone)).toEqual({ target: TARGET, arrivedAtMs: null });
});

test("turns the GPS off two minutes after arriving with the phone locked", async () => {
  const phone = await createGuidedPhone();
  phone.devices.lifecycle.setIsActive(false);
  await phone.deliverFix(DESTINATION);

  phone.devices.clock.advanceTime(120_000);
  await phone.deliverFix(DESTINATION);

  expect(phone.devices.location.mode).toBe("off");
});

test("ends when its waypoint is deleted", async () => {
  const phone = await createTestPhone();
  const { id } = createWaypoint(phone.services, DESTINATION, {
    name: "Lunch",
    note: "",
    color: "red",
  });
  await startGuidance(phone.services, { type: "waypoint", refId: id });

  deleteWaypoint(phone.services, id);
  await phone.deliverFix();

  expect(getGuidance(phone).target).toBeNull();
});

test("drops a stored target that is no longer in the catalog", async () => {
  const phone = await createGuidedPhone({ type: "place", refId: "removed-place" });

  await phone.restartProcess();

  expect(getGuidance(phone).target).toBeNull();
});
