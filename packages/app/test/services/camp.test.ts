import { offsetPosition } from "@slipface/shared/geo";
import { markCamp, setCamp } from "../../src/services/camp/campService";
import { cancelPositionRequest } from "../../src/services/location/requestPosition";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";

const OTHER_POSITION = offsetPosition(OPEN_DUNES, 500, 0);

function getCampState(phone) {
  return phone.services.stores.camp.getState();
}

/** Starts Mark Camp without a usable fix, and returns once it is waiting. */
async function startWaitingMark(phone) {
  const markPromise = markCamp(phone.services);
  await new Promise(setImmediate);
  return { markPromise };
}

test("marks camp at the first fix within 30 m", async () => {
  const phone = await createTestPhone();
  const { markPromise } = await startWaitingMark(phone);

  await phone.deliverFix({ accuracyM: 31 });
  await phone.deliverFix({ ...OTHER_POSITION, accuracyM: 30 });
  await markPromise;

  expect(getCampState(phone).camp).toMatchObject(OTHER_POSITION);
});

test("does not mark camp from a fix that is 10 s old", async () => {
  const phone = await createTestPhone();
  await phone.deliverFix();
  phone.devices.clock.advanceTime(10_000);

  await startWaitingMark(phone);

  expect(getCampState(phone).camp).toBeNull();
});

test.each([
  ["is canceled", (phone) => cancelPositionRequest(phone.services)],
  ["times out", (phone) => phone.devices.clock.advanceTime(120_000)],
])("a later fix marks nothing after the wait %s", async (_description, endWait) => {
  const phone = await createTestPhone();
  const { markPromise } = await startWaitingMark(phone);

  endWait(phone);
  await phone.deliverFix();
  await markPromise;

  expect(getCampState(phone).camp).toBeNull();
});

test("keeps the last ten replaced camps", async () => {
  const phone = await createTestPhone();
  const positions = Array.from({ length: 13 }, (_, index) =>
    offsetPosition(OPEN_DUNES, 100 * index, 0),
  );

  for (const position of positions) setCamp(phone.services, position);
  await phone.restartProcess();

  expect(getCampState(phone).earlierCamps).toMatchObject(positions.slice(2, 12).reverse());
});

test("Undo brings the replaced camp back", async () => {
  const phone = await createTestPhone();
  setCamp(phone.services, OPEN_DUNES);
  setCamp(phone.services, OTHER_POSITION);

  phone.services.stores.session.getState().pendingToast.action.onPress();

  expect(getCampState(phone)).toMatchObject({ camp: OPEN_DUNES, earlierCamps: [OTHER_POSITION] });
});

test("a failed write keeps the current camp", async () => {
  const phone = await createTestPhone();
  setCamp(phone.services, OPEN_DUNES);
  phone.setStorageFull(true);

  setCamp(phone.services, OTHER_POSITION);

  expect(getCampState(phone).camp).toMatchObject(OPEN_DUNES);
});
