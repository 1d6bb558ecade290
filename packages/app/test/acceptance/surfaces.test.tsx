import { act, screen } from "@testing-library/react-native";
import { redirectSystemPath } from "../../app/+native-intent";
import { createWidgetPublisher } from "../../src/device/surfaces/widgetPublisher";
import { campWidget } from "../../src/widgets/homeWidgets";
import { buildRequest, CAMP_POSITION, createPhoneWithCamp, getCamp } from "../support/surfaces";
import { OPEN_DUNES } from "../support/positions";
import { renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";
import { listTexts, renderLayout } from "../widgets/widgetRuntime";

jest.mock("expo-widgets", () => require("../support/fakes/fakeSurfaceLibrary"));

async function openLink(url) {
  const phone = await createPhoneWithCamp();
  const app = await renderApp(phone, {
    initialUrl: redirectSystemPath({ path: url, initial: true }),
  });
  return { phone, app };
}

function emitRequest(phone, name, overrides?) {
  return act(async () =>
    phone.devices.surfaces.actions.emitEvent(buildRequest(phone, name, overrides)),
  );
}

test('check 2: after Mark Camp, the camp widget reads "0 ft"', async () => {
  const phone = await createTestPhone();
  phone.devices.surfaces.widgets = createWidgetPublisher(phone.devices.clock);
  const app = await renderApp(phone);
  await app.deliverFix();

  await app.pressButton("Mark Camp");

  const tree = renderLayout(campWidget.layout, campWidget.props, { widgetFamily: "systemSmall" });
  expect(listTexts(tree)).toContain("0 ft");
});

test("Mark Camp from a control can be undone from its toast", async () => {
  const phone = await createPhoneWithCamp();
  const app = await renderApp(phone);
  await emitRequest(phone, "mark-camp");
  expect(getCamp(phone)).toMatchObject(OPEN_DUNES);

  await app.pressButton("Undo");

  expect(getCamp(phone)).toMatchObject(CAMP_POSITION);
});

test("a voice command opens guidance from a cold start", async () => {
  const phone = await createPhoneWithCamp();
  await phone.restartProcess();
  phone.devices.surfaces.actions.queuedRequests.push(
    buildRequest(phone, "navigate", { destination: "camp" }),
  );

  const app = await renderApp(phone);

  await screen.findByText(/straight line to/i);
  expect(app.getPathname()).toBe("/guidance");
});

test("an action before the disclaimer is accepted is asked about afterwards", async () => {
  const phone = await createTestPhone({ settings: {} });
  const app = await renderApp(phone);
  await emitRequest(phone, "record-ride");

  await app.pressButton(phone.services.t("firstLaunch.accept"));

  expect(await screen.findByText("Record a ride?")).toBeOnTheScreen();
  expect(phone.services.stores.recording.getState().status).toBe("idle");
});

describe("a link from another app", () => {
  test.each([
    ["Cancel", CAMP_POSITION],
    ["Replace", OPEN_DUNES],
  ])("answered with %s leaves camp at %j", async (answer, expectedPosition) => {
    const { phone, app } = await openLink("slipface://action/mark-camp");

    await app.pressButton(answer);

    expect(getCamp(phone)).toMatchObject(expectedPosition);
    expect(app.getPathname()).toBe("/");
  });

  test("starts recording only after confirmation", async () => {
    const { phone, app } = await openLink("slipface://action/record-ride");
    expect(phone.services.stores.recording.getState().status).toBe("idle");

    await app.pressButton("Start Recording");

    expect(phone.services.stores.recording.getState().status).toBe("recording");
    expect(app.getPathname()).toBe("/record");
  });

  test("opens guidance after confirmation", async () => {
    const { app } = await openLink("slipface://action/navigate?destination=camp");

    await app.pressButton("Go");

    expect(app.getPathname()).toBe("/guidance");
  });

  test.each([
    ["drop-waypoint", "Drop a waypoint here?"],
    ["navigate?destination=oldsmobile%20hill", "Go to Oldsmobile Hill?"],
  ])("to %s asks %j", async (action, expectedQuestion) => {
    await openLink(`slipface://action/${action}`);

    expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
  });

  test.each(["delete-tracks", "navigate?destination=Paris"])(
    "to %s offers only the map",
    async (action) => {
      await openLink(`slipface://action/${action}`);

      expect(screen.getByRole("button", { name: "Open the map" })).toBeOnTheScreen();
    },
  );
});
