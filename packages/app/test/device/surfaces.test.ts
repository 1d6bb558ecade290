import { DAY_MS } from "@slipface/shared/units";
import * as Notifications from "expo-notifications";
import { createCustomNotification, createLiveActivity } from "expo-widgets";
import { Platform } from "react-native";
import { createLiveActivitySurface } from "../../src/device/surfaces/liveActivity";
import { createNotificationSurface } from "../../src/device/surfaces/ongoingNotification";
import { createWidgetPublisher } from "../../src/device/surfaces/widgetPublisher";
import { campWidget, weatherWidget } from "../../src/widgets/homeWidgets";
import { buildLayoutProps } from "../../src/widgets/widgetTheme";
import { createFakeClock } from "../support/fakes/fakeClock";

jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("@expo/ui/jetpack-compose", () => ({}));
jest.mock("@expo/ui/jetpack-compose/modifiers", () => ({}));
jest.mock("expo-widgets", () => require("../support/fakes/fakeSurfaceLibrary"));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: "default" },
  AndroidNotificationVisibility: { PUBLIC: "public" },
  setNotificationChannelAsync: jest.fn(),
}));

/** Builds the content for a fix at `fixTimeMs`. The clocks here start at 0. */
function buildContent(fixTimeMs = 0) {
  return {
    title: "Camp",
    distance: "1.2 mi",
    bearing: "0° N",
    url: "slipface://guidance",
    staleAtMs: fixTimeMs + 30_000,
    staleCaption: "No GPS since 10:00 AM",
  };
}

describe("Live Activity", () => {
  async function startSurface() {
    const surface = createLiveActivitySurface();
    await surface.start(buildContent());
    return { surface, factory: createLiveActivity.mock.results[0].value };
  }

  test("starts with a stale date", async () => {
    const { factory } = await startSurface();

    expect(factory.start).toHaveBeenCalledWith(
      buildLayoutProps(buildContent()),
      undefined,
      new Date(30_000),
    );
  });

  test.each(["start", "update"])(
    "%s updates the activity that is already shown",
    async (methodName) => {
      const { surface, factory } = await startSurface();

      await surface[methodName](buildContent(1000));

      expect(factory.instances).toHaveLength(1);
      expect(factory.instances[0].update).toHaveBeenCalledWith(
        buildLayoutProps(buildContent(1000)),
        new Date(31_000),
      );
    },
  );

  test("stays dismissed", async () => {
    const { surface, factory } = await startSurface();
    factory.instances = [];

    await surface.update(buildContent());

    expect(factory.instances).toEqual([]);
  });

  test("ends immediately", async () => {
    const { surface, factory } = await startSurface();

    await surface.stop();

    expect(factory.instances[0].end).toHaveBeenCalledWith("immediate");
  });
});

describe("ongoing notification", () => {
  async function startSurface() {
    const clock = createFakeClock(0);
    const notices = new Map();
    const surface = createNotificationSurface(clock, {
      showNotification: async ({ id, body }, { delayS }) =>
        notices.set(id, { body, dueAtMs: clock.getNowMs() + delayS * 1000 }),
      cancelNotification: async (id) => notices.delete(id),
    });
    await surface.start(buildContent());
    return {
      surface,
      factory: createCustomNotification.mock.results[0].value,
      listNotices: () => [...notices.values()],
      updateAfter(delayMs) {
        clock.advanceTime(delayMs);
        return surface.update(buildContent(clock.getNowMs()));
      },
    };
  }

  test("uses a silent, public channel of default importance", async () => {
    await startSurface();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("guidance", {
      name: "Guidance",
      importance: "default",
      lockscreenVisibility: "public",
      enableVibrate: false,
      showBadge: false,
      sound: null,
    });
  });

  test("is ongoing and times out once it is stale", async () => {
    const { factory } = await startSurface();

    expect(factory.post).toHaveBeenCalledWith(buildLayoutProps(buildContent()), {
      id: "guidance",
      channelId: "guidance",
      title: "Camp",
      text: "1.2 mi 0° N",
      url: "slipface://guidance",
      ongoing: true,
      alertOnlyOnce: true,
      timeoutAfter: 40_000,
    });
  });

  test.each([
    [1000, 40_000],
    [10_000, 50_000],
  ])("after a fix at %i ms, the stale notice is due at %i ms", async (delayMs, dueAtMs) => {
    const { updateAfter, listNotices } = await startSurface();

    await updateAfter(delayMs);

    expect(listNotices()).toEqual([{ body: "No GPS since 10:00 AM", dueAtMs }]);
  });

  test("returns with the first fix after a timeout", async () => {
    const { factory, updateAfter } = await startSurface();
    factory.isShown = false;

    await updateAfter(60_000);

    expect(factory.isShown).toBe(true);
  });

  test("stays dismissed, with no stale notice", async () => {
    const { factory, updateAfter, listNotices } = await startSurface();
    factory.isShown = false;

    await updateAfter(1000);
    await updateAfter(60_000);

    expect(factory.isShown).toBe(false);
    expect(listNotices()).toEqual([]);
  });

  test("stop removes the notification and the stale notice", async () => {
    const { surface, factory, listNotices } = await startSurface();

    await surface.stop();

    expect(factory.isShown).toBe(false);
    expect(listNotices()).toEqual([]);
  });
});

describe("widget publisher", () => {
  const SNAPSHOT = {
    camp: { headline: "0 ft", time: { staleAtMs: 30_000 } },
    weather: { headline: "71°F" },
    buttons: [],
  };

  function listEntryTimesMs(widget) {
    return widget.updateTimeline.mock.lastCall?.[0].map(({ date }) => date.getTime());
  }

  test("adds a timeline entry at the stale time on iOS only", () => {
    createWidgetPublisher(createFakeClock(0)).publishSnapshot(SNAPSHOT);

    expect(listEntryTimesMs(campWidget)).toEqual(
      Platform.select({ ios: [0, 30_000, 30 * DAY_MS] }),
    );
    expect(campWidget.props.content).toEqual(SNAPSHOT.camp);
  });

  test("extends a timeline with no stale time too, so that iOS does not keep reloading it", () => {
    createWidgetPublisher(createFakeClock(0)).publishSnapshot(SNAPSHOT);

    expect(listEntryTimesMs(weatherWidget)).toEqual(Platform.select({ ios: [0, 30 * DAY_MS] }));
  });

  test("does not reload a widget whose content is unchanged", () => {
    const publisher = createWidgetPublisher(createFakeClock(0));

    publisher.publishSnapshot(SNAPSHOT);
    publisher.publishSnapshot({ ...SNAPSHOT, camp: { headline: "1.2 mi" } });

    const methodName = Platform.select({ ios: "updateTimeline", android: "updateSnapshot" });
    expect(weatherWidget[methodName]).toHaveBeenCalledTimes(1);
  });
});
