import { parseTrackFile } from "@slipface/shared/trackFiles";
import { HOUR_MS } from "@slipface/shared/units";
import { act, screen } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { defineLocationTask } from "../../src/device/locationTask";
import {
  buildDuneRide,
  createRecordingPhone,
  getRecording,
  listStoredTimes,
} from "../support/recording";
import { getTracks } from "../support/tracks";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const FIXES = buildDuneRide(500);

function buildGpxFile(fixes): Uint8Array {
  const points = fixes.map(
    ({ lat, lon, altM, t }) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${altM}</ele><time>${new Date(t).toISOString()}</time></trkpt>`,
  );
  return new TextEncoder().encode(`<gpx><trk><trkseg>${points.join("")}</trkseg></trk></gpx>`);
}

/** Passes `points` to the real task handler as the system does, in events of up to 10 locations. */
async function replayThroughTask(phone, points): Promise<void> {
  defineLocationTask(Promise.resolve(phone.services));
  const [, handleTaskEvent] = jest.mocked(defineTask).mock.lastCall;
  const { clock } = phone.devices;
  for (let startIndex = 0; startIndex < points.length; startIndex += 10) {
    const locations = points.slice(startIndex, startIndex + 10).map(({ lat, lon, altM, t }) => ({
      timestamp: t,
      coords: {
        latitude: lat,
        longitude: lon,
        altitude: altM,
        accuracy: 5,
        altitudeAccuracy: 4,
        speed: 10,
        heading: 90,
      },
    }));
    clock.advanceTime(locations.at(-1).timestamp - clock.getNowMs());
    await handleTaskEvent({ data: { locations }, error: null });
  }
}

function openRecordTab(phone) {
  return renderApp(phone, { initialUrl: "/record" });
}

async function openSaveSheet() {
  const phone = await createRecordingPhone(FIXES);
  const app = await openRecordTab(phone);
  await app.pressButton("Stop");
  return { phone, app };
}

test("check 7: a 5 km GPX file replayed with the phone locked is listed with its statistics", async () => {
  const phone = await createTestPhone({ settings: { disclaimerAccepted: true, units: "metric" } });
  const { tracks } = await parseTrackFile(buildGpxFile(FIXES));
  const app = await openRecordTab(phone);

  await app.pressButton("Start Recording");
  await app.pressButton("Continue");
  await app.setIsActive(false);
  await act(() => replayThroughTask(phone, tracks[0].points));
  await app.setIsActive(true);
  await app.pressButton("Stop");
  await app.pressButton("Save");
  await app.pressButton(/^Jan 9, 2027/);

  expect(await screen.findByLabelText("Distance, 5.0 kilometers")).toBeVisible();
  expect(screen.getByText("8:20")).toBeVisible();
  expect(screen.getByLabelText("Top speed, 36 kilometers per hour")).toBeVisible();
  expect(screen.getByLabelText(/^Climb, (29|30|31)\d meters/)).toBeVisible();
});

test("fixes handled in a headless start show when the interface then mounts", async () => {
  const phone = await createRecordingPhone(FIXES.slice(0, 200));
  await phone.restartProcess({ isActive: false });
  await replayThroughTask(phone, FIXES.slice(200));

  await openRecordTab(phone);

  expect(screen.getByLabelText("Distance, 3.1 miles")).toBeVisible();
  const lons = getMapProps().lines.flatMap(({ positions }) => positions.map(({ lon }) => lon));
  expect(new Set(lons)).toEqual(new Set(FIXES.map(({ lon }) => lon)));
});

describe("start", () => {
  test("asks for background location after explaining it, and records when it is refused", async () => {
    const phone = await createTestPhone();
    const { permissions } = phone.devices;
    permissions.answers.backgroundLocation = "denied";
    const app = await openRecordTab(phone);

    await app.pressButton("Start Recording");
    expect(permissions.requestBackgroundLocation).not.toHaveBeenCalled();
    await app.pressButton("Continue");

    expect(permissions.requestBackgroundLocation).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: "Pause" })).toBeVisible();
  });

  test("a double tap does not pause the ride", async () => {
    const phone = await createTestPhone();
    phone.devices.permissions.state.backgroundLocation = "granted";
    const app = await openRecordTab(phone);

    await app.pressButton("Start Recording");
    await app.pressButton("Pause");

    expect(getRecording(phone).status).toBe("recording");
  });

  test("links to Settings when notifications are refused", async () => {
    const phone = await createTestPhone();
    phone.devices.permissions.answers.notifications = "denied";
    const app = await openRecordTab(phone);

    await app.pressButton("Start Recording");
    await app.pressButton("Not now");
    await app.pressButton(/Notifications are off/);

    expect(phone.devices.permissions.openAppSettings).toHaveBeenCalled();
  });

  test("says why when the system refuses", async () => {
    const phone = await createTestPhone();
    phone.devices.location.refusedMode = "background";
    const app = await openRecordTab(phone);

    await app.pressButton("Start Recording");

    expect(screen.getByText(/wouldn't let Slipface use GPS/)).toBeVisible();
  });
});

describe("during a ride", () => {
  test("Pause lasts until Resume", async () => {
    const phone = await createRecordingPhone(FIXES);
    const app = await openRecordTab(phone);

    await app.pressButton("Pause");
    await app.deliverFix();
    expect(getRecording(phone).status).toBe("paused");
    await app.pressButton("Resume");

    expect(getRecording(phone).status).toBe("recording");
  });

  test("the banner on another tab shows the ride and leads back to it", async () => {
    const app = await renderApp(await createRecordingPhone(FIXES));

    await app.pressButton("Recording, 3.1 miles");

    expect(screen.getByRole("tab", { name: "Record" })).toBeSelected();
  });

  test("30 s without fixes warns once, until they return", async () => {
    const phone = await createRecordingPhone(FIXES.slice(0, 100));
    const app = await openRecordTab(phone);

    await app.advanceTime(31_000);
    await app.advanceTime(5000);
    expect(screen.getByText("No GPS, so nothing is being recorded")).toBeVisible();
    await app.deliverFixes(FIXES.slice(140));

    expect(screen.queryByText("No GPS, so nothing is being recorded")).toBeNull();
    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
  });

  test("Back To Start follows the ride in reverse while recording continues", async () => {
    const phone = await createRecordingPhone(FIXES);
    const app = await openRecordTab(phone);

    await app.pressButton("Back To Start");

    const { status, trackDraftId } = getRecording(phone);
    expect(phone.services.stores.guidance.getState().target).toEqual({
      type: "track",
      refId: trackDraftId,
      direction: "reverse",
    });
    expect(status).toBe("recording");
  });
});

describe("Save sheet", () => {
  test("refuses an empty name", async () => {
    const { phone, app } = await openSaveSheet();

    await app.user.clear(screen.getByLabelText("Name"));
    await app.pressButton("Save");

    expect(await screen.findByText("Enter a name.")).toBeVisible();
    expect(getTracks(phone)).toEqual([]);
  });

  test("keeps the typed name when it is closed and opened again", async () => {
    const { app } = await openSaveSheet();
    await app.user.paste(screen.getByLabelText("Name"), "Bowl run");

    await app.pressButton("Close");
    await app.pressButton("Stop");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bowl run");
  });

  test("shows a failed write, and saves on the next try", async () => {
    const { phone, app } = await openSaveSheet();
    phone.setStorageFull(true);

    await app.pressButton("Save");
    expect(screen.getAllByText("Couldn't save")).not.toHaveLength(0);
    phone.setStorageFull(false);
    await app.pressButton("Save");

    expect(getTracks(phone)).toMatchObject([{ name: "Jan 9, 2027", source: "phone" }]);
  });

  test("discards only after confirmation", async () => {
    const { phone, app } = await openSaveSheet();

    await app.pressButton("Discard");
    expect(listStoredTimes(phone)).toHaveLength(FIXES.length);
    await app.pressButton("Discard ride");

    expect(listStoredTimes(phone)).toEqual([]);
    expect(screen.getByRole("button", { name: "Start Recording" })).toBeVisible();
  });

  test("opens again after a kill", async () => {
    const { app } = await openSaveSheet();

    await app.relaunchApp();

    expect(screen.getByText("Save ride")).toBeVisible();
  });

  test("is not offered for a ride without points", async () => {
    const app = await openRecordTab(await createRecordingPhone());

    await app.pressButton("Stop");

    expect(screen.getByText("Nothing to save yet")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});

describe("recovered ride", () => {
  test.each([
    ["Continue", "Recording"],
    ["Save", "Save ride"],
    ["Discard", "Discard this ride?"],
  ])("%s leads to %p", async (buttonName, expectedText) => {
    const phone = await createRecordingPhone(FIXES);
    phone.devices.clock.advanceTime(9 * HOUR_MS);
    await phone.restartProcess();
    const app = await renderApp(phone);

    await app.pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
