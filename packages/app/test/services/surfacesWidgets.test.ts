import { offsetPosition } from "@slipface/shared/geo";
import { HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import { setImmediate as flushPromises } from "node:timers/promises";
import { buildWeatherCache, FETCHED_AT_MS } from "../../../shared/test/weather/builders";
import { setCamp } from "../../src/services/camp/campService";
import { updateSettings } from "../../src/services/settings/settingsService";
import { refreshWeather } from "../../src/services/weather/refreshWeather";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import { CAMP_POSITION, createGuidingPhone, createPhoneWithCamp } from "../support/surfaces";

const HALFWAY_POSITION = offsetPosition(OPEN_DUNES, 0, 1000);

async function getSnapshot(phone) {
  await flushPromises();
  return phone.devices.surfaces.widgets.snapshot;
}

async function createLockedPhone() {
  const phone = await createGuidingPhone();
  phone.devices.lifecycle.setIsActive(false);
  await flushPromises();
  phone.devices.surfaces.widgets.publishSnapshot.mockClear();
  return phone;
}

async function deliverFixEachMinute(phone, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await phone.deliverFix({ ...HALFWAY_POSITION, t: phone.devices.clock.getNowMs() + MINUTE_MS });
  }
}

describe("snapshot", () => {
  test("offers to mark camp when there is none", async () => {
    const { camp, buttons } = await getSnapshot(await createTestPhone());

    expect(camp).toMatchObject({ headline: "Mark camp", url: buttons[0].url });
  });

  test("gives the distance, compass point and time of the camp reading", async () => {
    const phone = await createPhoneWithCamp();

    expect((await getSnapshot(phone)).camp).toMatchObject({
      summary: "1.2 mi N",
      time: { measuredAtMs: phone.devices.clock.getNowMs(), text: "Jan 9, 2027 · 10:00 AM" },
    });
  });

  test("never replaces camp on a tap when there is a camp but no fix", async () => {
    const phone = await createTestPhone();

    setCamp(phone.services, CAMP_POSITION);

    expect((await getSnapshot(phone)).camp).toMatchObject({
      headline: "Tap to update",
      url: "slipface://camp",
    });
  });

  test("gives the temperature, wind and sunset", async () => {
    const phone = await createTestPhone();
    phone.devices.weather.source.fetchWeather.mockResolvedValue(buildWeatherCache());

    await refreshWeather(phone.services);

    expect((await getSnapshot(phone)).weather).toMatchObject({
      headline: "71°F",
      details: [{ text: "18 mph W" }, { text: expect.stringMatching(/^Sunset 4:[45]\d PM$/) }],
    });
  });

  test("replaces an old reading with the saved forecast for the current hour", async () => {
    const phone = await createTestPhone();
    const { clock, weather } = phone.devices;
    clock.advanceTime(FETCHED_AT_MS + 2 * HOUR_MS - clock.getNowMs());
    weather.source.fetchWeather.mockResolvedValue(buildWeatherCache());

    await refreshWeather(phone.services);

    expect((await getSnapshot(phone)).weather).toMatchObject({
      headline: "63°F",
      time: { measuredAtMs: FETCHED_AT_MS },
    });
  });

  test("gives the sunset without a forecast", async () => {
    const { weather } = await getSnapshot(await createTestPhone());

    expect(weather).toMatchObject({ headline: "Open with signal", details: [{ icon: "sunset" }] });
  });

  test("keeps the button links across a relaunch", async () => {
    const phone = await createTestPhone();
    const { buttons } = await getSnapshot(phone);

    await phone.restartProcess();

    expect((await getSnapshot(phone)).buttons).toEqual(buttons);
  });
});

describe("reload budget", () => {
  test("publishes a change of units at once", async () => {
    const phone = await createPhoneWithCamp();

    updateSettings(phone.services, { units: "metric" });

    expect((await getSnapshot(phone)).camp.headline).toBe("2.0 km");
  });

  test("publishes no position while the app covers the widgets", async () => {
    const phone = await createPhoneWithCamp();

    await deliverFixEachMinute(phone, 30);

    expect((await getSnapshot(phone)).camp.headline).toBe("1.2 mi");
  });

  test("publishes the latest position when the rider leaves the app", async () => {
    const phone = await createPhoneWithCamp();
    await phone.deliverFix(HALFWAY_POSITION);

    phone.devices.lifecycle.setIsActive(false);

    expect((await getSnapshot(phone)).camp.headline).toBe("0.6 mi");
  });

  test("refreshes the position every 15 minutes of a locked 8-hour ride", async () => {
    const phone = await createLockedPhone();

    await deliverFixEachMinute(phone, 8 * 60);

    expect(phone.devices.surfaces.widgets.publishSnapshot).toHaveBeenCalledTimes(32);
  });

  test("stays within 40 reloads over a whole locked day", async () => {
    const phone = await createLockedPhone();

    await deliverFixEachMinute(phone, 24 * 60);

    expect(phone.devices.surfaces.widgets.publishSnapshot.mock.calls.length).toBeLessThanOrEqual(
      40,
    );
  });
});
