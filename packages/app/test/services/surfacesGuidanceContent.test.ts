import { offsetPosition } from "@slipface/shared/geo";
import { setImmediate as flushPromises } from "node:timers/promises";
import { setCamp } from "../../src/services/camp/campService";
import { updateSettings } from "../../src/services/settings/settingsService";
import { INSIDE_WILDERNESS, OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import { createFollowingPhone, getPosition, leaveTrack } from "../support/following";
import { CAMP_POSITION, createGuidingPhone, getSurface, guideToCamp } from "../support/surfaces";

describe("content", () => {
  test("names the target, distance and direction", async () => {
    const phone = await createGuidingPhone();

    expect(getSurface(phone).content).toMatchObject({
      title: "Camp",
      distance: "1.2 mi",
      bearing: "0° N",
      url: "slipface://guidance",
    });
  });

  test("uses the rider's units", async () => {
    const phone = await createGuidingPhone();

    updateSettings(phone.services, { units: "metric" });
    await phone.deliverFix();

    expect(getSurface(phone).content.distance).toBe("2.0 km");
  });

  test("turns the arrow against the course while moving", async () => {
    const phone = await createGuidingPhone(CAMP_POSITION, { speedMps: 10, courseDeg: 90 });

    expect(getSurface(phone).content).toMatchObject({ arrowDeg: 270, caption: "Straight line" });
  });

  test("says that north is up while stopped", async () => {
    const phone = await createGuidingPhone(offsetPosition(OPEN_DUNES, 1000, 0), { courseDeg: 45 });

    expect(getSurface(phone).content).toMatchObject({
      arrowDeg: 90,
      caption: "Straight line · North is up",
    });
  });

  test("waits for the first fix", async () => {
    const phone = await createTestPhone();
    setCamp(phone.services, CAMP_POSITION);

    await guideToCamp(phone);

    expect(getSurface(phone).content).toMatchObject({
      icon: "waiting",
      distance: "—",
      caption: "Waiting for GPS",
    });
  });

  test("announces the arrival", async () => {
    const phone = await createGuidingPhone();

    await phone.deliverFix(CAMP_POSITION);

    expect(getSurface(phone).content).toMatchObject({
      icon: "arrived",
      bearing: "",
      caption: "You have arrived",
    });
  });

  test("warns of a closure on the line before a hazard", async () => {
    const phone = await createGuidingPhone(INSIDE_WILDERNESS);

    expect(getSurface(phone).content.warnings).toEqual([
      { kind: "closure", text: "This line crosses a closed area" },
      { kind: "warning", text: expect.stringContaining("78") },
    ]);
  });

  test("warns once inside a closure", async () => {
    const phone = await createGuidingPhone(
      offsetPosition(INSIDE_WILDERNESS, 0, 500),
      INSIDE_WILDERNESS,
    );

    expect(getSurface(phone).content.warnings).toEqual([
      { kind: "closure", text: "You are in a closed area" },
    ]);
  });

  test("shows the remaining distance of a followed track", async () => {
    const phone = await createFollowingPhone();
    await flushPromises();

    await phone.deliverFix(getPosition(0));

    expect(getSurface(phone).content).toMatchObject({
      title: "Ridge run",
      distance: "1.2 mi",
      bearing: "90° E",
      url: "slipface://follow",
    });
  });

  test("points back to the track when off it", async () => {
    const phone = await createFollowingPhone();

    await leaveTrack(phone);

    expect(getSurface(phone).content).toMatchObject({
      bearing: "180° S",
      warnings: [
        { kind: "warning", text: expect.stringMatching(/^Off track · 26\d ft S to rejoin$/) },
      ],
    });
  });
});
