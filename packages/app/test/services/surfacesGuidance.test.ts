import { offsetPosition } from "@slipface/shared/geo";
import { setImmediate as flushPromises } from "node:timers/promises";
import { setCamp } from "../../src/services/camp/campService";
import { startGuidance, stopGuidance } from "../../src/services/guidance/guidanceService";
import { startSession } from "../../src/services/startSession";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import { createRecordingPhone, FIX_TIMES, FIXES, listStoredTimes } from "../support/recording";
import {
  CAMP_POSITION,
  createGuidingPhone,
  createPhoneWithCamp,
  getSurface,
  guideToCamp,
} from "../support/surfaces";

const HALFWAY_POSITION = offsetPosition(OPEN_DUNES, 0, 1000);

async function reopenApp({ devices }) {
  devices.lifecycle.setIsActive(false);
  devices.lifecycle.setIsActive(true);
  await flushPromises();
}

describe("updates", () => {
  test("ten fixes in a second make one update", async () => {
    const phone = await createGuidingPhone();
    const startMs = phone.devices.clock.getNowMs() + 1000;

    for (let index = 0; index < 10; index += 1) {
      await phone.deliverFix({
        ...offsetPosition(OPEN_DUNES, 0, index * 100),
        t: startMs + index * 100,
      });
    }

    expect(getSurface(phone).update).toHaveBeenCalledTimes(1);
  });

  test("sends a throttled fix on the next clock tick", async () => {
    const phone = await createGuidingPhone();
    startSession(phone.services);
    await phone.deliverFix({
      ...HALFWAY_POSITION,
      t: phone.devices.clock.getNowMs() + 100,
    });

    phone.devices.clock.advanceTime(900);
    await flushPromises();

    expect(getSurface(phone).content.distance).toBe("0.6 mi");
  });

  test("sends nothing when the content is unchanged", async () => {
    const phone = await createGuidingPhone();
    startSession(phone.services);

    phone.devices.clock.advanceTime(5000);
    await flushPromises();

    expect(getSurface(phone).update).not.toHaveBeenCalled();
  });

  test("postpones the stale time every 10 s at a standstill", async () => {
    const phone = await createGuidingPhone();

    for (let index = 0; index < 30; index += 1) await phone.deliverFix();

    expect(getSurface(phone).update).toHaveBeenCalledTimes(3);
    expect(getSurface(phone).content.staleAtMs).toBe(phone.devices.clock.getNowMs() + 30_000);
  });

  test("finishes the update before a locked phone's delivery resolves", async () => {
    const phone = await createGuidingPhone();
    const onUpdated = jest.fn();
    getSurface(phone).update.mockImplementation(() => flushPromises().then(onUpdated));
    phone.devices.lifecycle.setIsActive(false);

    await phone.deliverFix(HALFWAY_POSITION);

    expect(onUpdated).toHaveBeenCalledTimes(1);
  });

  test("tells the system to treat the content as stale 30 s after its fix", async () => {
    const phone = await createGuidingPhone();

    expect(getSurface(phone).content.staleAtMs).toBe(phone.devices.clock.getNowMs() + 30_000);
  });

  test("goes stale when fixes stop", async () => {
    const phone = await createGuidingPhone();
    startSession(phone.services);

    phone.devices.clock.advanceTime(31_000);
    await flushPromises();

    expect(getSurface(phone).content).toMatchObject({
      isStale: true,
      staleCaption: "No GPS since 10:00 AM",
    });
  });
});

describe("lifecycle", () => {
  test("stops with guidance", async () => {
    const phone = await createGuidingPhone();

    await stopGuidance(phone.services);
    await flushPromises();

    expect(getSurface(phone).content).toBeNull();
  });

  test("starts again for a new target", async () => {
    const phone = await createGuidingPhone();

    await startGuidance(phone.services, { ...CAMP_POSITION, type: "spot", name: "Today's truck" });
    await flushPromises();

    expect(getSurface(phone).start).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: "Today's truck" }),
    );
  });

  test("is recovered after a relaunch without being stopped", async () => {
    const phone = await createGuidingPhone();

    await phone.restartProcess({ isActive: false });
    await flushPromises();

    expect(getSurface(phone).stop).not.toHaveBeenCalled();
    expect(getSurface(phone).content.title).toBe("Camp");
  });

  test("is removed at launch when no guidance is running", async () => {
    const phone = await createTestPhone();
    await flushPromises();

    expect(getSurface(phone).stop).toHaveBeenCalledTimes(1);
  });

  test("does not repeat a refused start on each fix", async () => {
    const phone = await createPhoneWithCamp();
    getSurface(phone).start.mockRejectedValue(new Error("refused"));
    await guideToCamp(phone);

    await phone.deliverFix(HALFWAY_POSITION);

    expect(getSurface(phone).start).toHaveBeenCalledTimes(1);
    expect(getSurface(phone).update).not.toHaveBeenCalled();
  });

  test("retries a refused start when the app is opened", async () => {
    const phone = await createPhoneWithCamp();
    getSurface(phone).start.mockRejectedValueOnce(new Error("refused"));
    await guideToCamp(phone);

    await reopenApp(phone);

    expect(getSurface(phone).content.title).toBe("Camp");
  });

  test("does not restart a dismissed surface when the app is opened", async () => {
    const phone = await createGuidingPhone();
    getSurface(phone).update.mockRejectedValue(new Error("dismissed"));
    await phone.deliverFix(HALFWAY_POSITION);

    await reopenApp(phone);

    expect(getSurface(phone).start).toHaveBeenCalledTimes(1);
  });
});

describe("failures", () => {
  async function createRidingPhone() {
    const phone = await createRecordingPhone();
    setCamp(phone.services, CAMP_POSITION);
    return phone;
  }

  test.each([
    ["guidance", "start"],
    ["guidance", "update"],
    ["widgets", "publishSnapshot"],
  ])("a throwing %s.%s stops neither guidance nor recording", async (deviceName, methodName) => {
    const phone = await createRidingPhone();
    const method = phone.devices.surfaces[deviceName][methodName].mockClear();
    method.mockImplementation(() => {
      throw new Error("native failure");
    });

    await guideToCamp(phone);
    await phone.deliverFixes(FIXES.slice(0, 100));
    await phone.deliverFixes(FIXES.slice(100));

    expect(method).toHaveBeenCalled();
    expect(phone.services.stores.guidance.getState().target).toEqual({ type: "camp" });
    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });

  test("an update that never finishes does not hold up recording", async () => {
    const phone = await createRidingPhone();
    getSurface(phone).update.mockReturnValue(new Promise(() => {}));
    await guideToCamp(phone);

    for (const fixes of [FIXES.slice(0, 100), FIXES.slice(100)]) {
      void phone.deliverFixes(fixes);
      await flushPromises();
    }

    expect(listStoredTimes(phone)).toEqual(FIX_TIMES);
  });
});
