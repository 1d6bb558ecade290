import { MAX_TRACK_NAME_LENGTH } from "@slipface/shared/schemas";
import { Platform } from "react-native";
import { buildWeatherCache } from "../../../shared/test/weather/builders";
import { setCamp } from "../../src/services/camp/campService";
import { buildGuidanceContent } from "../../src/services/surfaces/buildGuidanceContent";
import { buildWidgetSnapshot } from "../../src/services/surfaces/buildWidgetSnapshot";
import { DARK_COLORS, LIGHT_COLORS } from "../../src/theme/colors";
import { actionsWidget, campWidget, weatherWidget } from "../../src/widgets/homeWidgets";
import { buildLayoutProps } from "../../src/widgets/widgetTheme";
import { createFollowingPhone, leaveTrack } from "../support/following";
import { CAMP_POSITION, createGuidingPhone, createPhoneWithCamp } from "../support/surfaces";
import { INSIDE_WILDERNESS, START_TIME_MS } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import { listUnsupportedParts } from "./nativeSupport";
import { listModifiers, listTexts, listUrls, listViews, renderLayout } from "./widgetRuntime";

jest.mock("expo-widgets", () => require("../support/fakes/fakeSurfaceLibrary"));

const COLOR_SCHEMES = ["light", "dark"];
// Android has no widget families.
const READING_FAMILIES = Platform.select({
  ios: ["systemSmall", "accessoryRectangular", "accessoryInline"],
  android: [undefined],
});
const GUIDANCE_LAYOUT =
  Platform.OS === "ios"
    ? require("../../src/widgets/ios/GuidanceActivity").GuidanceActivity
    : require("../../src/widgets/android/GuidanceNotification").GuidanceNotification;

function renderWidget(widget, content, environment) {
  const defaults = {
    colorScheme: "light",
    widgetRenderingMode: "fullColor",
    timestamp: START_TIME_MS,
  };
  return renderLayout(widget.layout, buildLayoutProps(content), { ...defaults, ...environment });
}

function renderGuidance(content, environment = {}) {
  return renderLayout(GUIDANCE_LAYOUT, buildLayoutProps(content), {
    colorScheme: "light",
    ...environment,
  });
}

/** Returns a function that creates a phone with `createPhone` and then applies `changePhone`. */
function defineState(createPhone, changePhone) {
  return async () => {
    const phone = await createPhone();
    await changePhone(phone);
    return phone;
  };
}

describe.each([
  ["camp", "Mark camp", createTestPhone],
  [
    "camp",
    "Tap to update",
    defineState(createTestPhone, ({ services }) => setCamp(services, CAMP_POSITION)),
  ],
  ["camp", "1.2 mi", createPhoneWithCamp],
  ["weather", "Open with signal", createTestPhone],
  [
    "weather",
    "18 mph W",
    defineState(createTestPhone, ({ services }) =>
      services.stores.weather.setState({ cache: buildWeatherCache() }),
    ),
  ],
])("the %s widget that reads %j", (readingName, expectedText, createPhone) => {
  const widget = { camp: campWidget, weather: weatherWidget }[readingName];
  let reading;

  beforeAll(async () => {
    reading = buildWidgetSnapshot((await createPhone()).services)[readingName];
  });

  test.each(
    READING_FAMILIES.flatMap((widgetFamily) =>
      COLOR_SCHEMES.map((colorScheme) => ({ widgetFamily, colorScheme })),
    ),
  )("renders in %j", (environment) => {
    const tree = renderWidget(widget, reading, environment);

    expect(listTexts(tree).join()).toContain(expectedText);
    expect(listUrls(tree)).toEqual([reading.url]);
    expect(listUnsupportedParts(tree)).toEqual([]);
  });

  test("has only props that a property list can hold", () => {
    const json = JSON.stringify(buildLayoutProps(reading), (_key, value) => value ?? null);

    expect(json).not.toContain(":null");
  });
});

test.each([campWidget, weatherWidget, actionsWidget])(
  "$name asks to open the app before its first run",
  (widget) => {
    const tree = renderWidget(widget, widget.initialProps.content, {});

    expect(listTexts(tree)).toContain("Open Slipface");
    expect(listUnsupportedParts(tree)).toEqual([]);
  },
);

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the actions widget has three buttons in the %s theme", async (colorScheme, colors) => {
  const { buttons } = buildWidgetSnapshot((await createTestPhone()).services);

  const tree = renderWidget(actionsWidget, buttons, { widgetFamily: "systemMedium", colorScheme });

  expect(listTexts(tree)).toEqual(["Mark Camp", "Waypoint", "Record"]);
  expect(listUrls(tree)).toEqual(buttons.map(({ url }) => url));
  expect(JSON.stringify(tree)).toContain(colors.primary);
  expect(listUnsupportedParts(tree)).toEqual([]);
});

describe.each([
  ["Straight line", () => createGuidingPhone(CAMP_POSITION, { speedMps: 10, courseDeg: 2 })],
  ["Straight line · North is up", createGuidingPhone],
  ["Waiting for GPS", createFollowingPhone],
  ["You have arrived", defineState(createGuidingPhone, (phone) => phone.deliverFix(CAMP_POSITION))],
  [
    "No GPS since 10:00 AM",
    defineState(createGuidingPhone, ({ devices }) => devices.clock.advanceTime(31_000)),
  ],
  ["This line crosses a closed area", () => createGuidingPhone(INSIDE_WILDERNESS)],
  ["You are in a closed area", () => createGuidingPhone(CAMP_POSITION, INSIDE_WILDERNESS)],
  ["Off track", defineState(createFollowingPhone, leaveTrack)],
])("guidance that reads %j", (expectedText, createPhone) => {
  test.each(COLOR_SCHEMES)("renders in the %s theme", async (colorScheme) => {
    const content = buildGuidanceContent((await createPhone()).services);

    const sections = renderGuidance(content, { colorScheme });

    for (const sectionName of Platform.select({
      ios: ["banner"],
      android: ["collapsed", "expanded"],
    })) {
      for (const text of [expectedText, content.title, content.distance, content.bearing]) {
        expect(listTexts(sections[sectionName]).join()).toContain(text);
      }
    }
    expect(listUnsupportedParts(sections)).toEqual([]);
  });
});

test("the guidance arrow points at the target", async () => {
  const phone = await createGuidingPhone(CAMP_POSITION, { speedMps: 10, courseDeg: 92 });

  const json = JSON.stringify(renderGuidance(buildGuidanceContent(phone.services)));

  expect(json).toContain(Platform.select({ ios: '"angle":268', android: "surface_arrow_270" }));
});

if (Platform.OS === "ios") {
  test("the lock-screen actions widget marks camp", async () => {
    const { buttons } = buildWidgetSnapshot((await createTestPhone()).services);

    const tree = renderWidget(actionsWidget, buttons, { widgetFamily: "accessoryCircular" });

    expect(listUrls(tree)).toEqual([expect.stringContaining("mark-camp")]);
    expect(listUnsupportedParts(tree)).toEqual([]);
  });

  test("the actions widget drops its fills on a tinted home screen", async () => {
    const { buttons } = buildWidgetSnapshot((await createTestPhone()).services);

    const tree = renderWidget(actionsWidget, buttons, { widgetRenderingMode: "accented" });

    const fills = listModifiers(tree).filter(({ $type }) => $type === "background");
    expect(fills.map(({ style }) => style.color)).toEqual(["clear", "clear", "clear"]);
  });

  test.each(READING_FAMILIES)(
    "the %s camp widget lets the system count the reading's age",
    async (widgetFamily) => {
      const { camp } = buildWidgetSnapshot((await createPhoneWithCamp()).services);

      const views = listViews(renderWidget(campWidget, camp, { widgetFamily }));

      expect(views.find(({ props }) => props.dateStyle === "relative").props.date).toBe(
        camp.time.measuredAtMs,
      );
    },
  );

  test("the camp widget grays a stale distance", async () => {
    const { camp } = buildWidgetSnapshot((await createPhoneWithCamp()).services);

    const views = listViews(renderWidget(campWidget, camp, { timestamp: camp.time.staleAtMs }));

    expect(JSON.stringify(views.find(({ props }) => props.text === "1.2 mi"))).toContain(
      LIGHT_COLORS.mutedText,
    );
  });

  test("the Live Activity goes stale on the system's signal alone", async () => {
    const content = buildGuidanceContent((await createGuidingPhone()).services);

    const { banner } = renderGuidance(content, { isStale: true });

    expect(listTexts(banner)).toContain("No GPS since 10:00 AM");
  });

  test("the compact Dynamic Island shows a closure beside the distance", async () => {
    const content = buildGuidanceContent((await createGuidingPhone(INSIDE_WILDERNESS)).services);

    const { compactLeading, compactTrailing } = renderGuidance(content);

    expect(JSON.stringify(compactLeading)).toContain("nosign");
    expect(listTexts(compactTrailing)).toEqual([content.distance]);
  });

  test.each(["compactLeading", "bannerSmall"])(
    "%s keeps the arrow beside a warning",
    async (sectionName) => {
      const content = buildGuidanceContent((await createGuidingPhone(INSIDE_WILDERNESS)).services);

      const views = listViews(renderGuidance(content)[sectionName]);

      expect(views.flatMap(({ props }) => props.systemName ?? [])).toEqual([
        "location.north.fill",
        "nosign",
      ]);
    },
  );

  test.each([campWidget, actionsWidget])(
    "$name adds margins only where iOS adds none",
    (widget) => {
      function getPadding(environment) {
        const tree = renderWidget(widget, widget.initialProps.content, environment);
        return listModifiers(tree).find(({ $type }) => $type === "padding").all;
      }

      expect(getPadding({})).toBe(16);
      expect(
        getPadding({ widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 } }),
      ).toBe(0);
    },
  );

  test("the largest content fits the 4 KB that ActivityKit allows", async () => {
    const content = buildGuidanceContent((await createGuidingPhone(INSIDE_WILDERNESS)).services);

    const props = JSON.stringify(
      buildLayoutProps({ ...content, title: "砂".repeat(MAX_TRACK_NAME_LENGTH) }),
    );

    expect(Buffer.byteLength(JSON.stringify({ name: "GuidanceActivity", props }))).toBeLessThan(
      4096,
    );
  });
}
