import { computeDistanceM } from "@slipface/shared/geo";
import { screen } from "@testing-library/react-native";
import { startRecording } from "../../src/services/recording/recordingService";
import { closeBackgroundLocationDialog } from "../../src/services/recording/recordingPermissions";
import {
  createFollowingPhone,
  getPosition,
  leaveTrack,
  rideAlongTrack,
  saveTrack,
  TRACK_ID,
} from "../support/following";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

async function openFollowScreen(segments?) {
  return renderApp(await createFollowingPhone(segments), { initialUrl: "/follow" });
}

function getLineStyles() {
  return getMapProps().lines.map((line) => line.style);
}

test("check 8: 80 m off a reversed track for 10 s shows an alert that clears after returning", async () => {
  const phone = await createTestPhone();
  saveTrack(phone);
  const app = await renderApp(phone, { initialUrl: `/track/${TRACK_ID}` });
  await app.pressButton("Follow reverse");
  await app.deliverFix(getPosition(500));

  await leaveTrack(app, 9);
  expect(screen.queryByText("Off track")).toBeNull();

  await app.deliverFix(getPosition(500, 80));
  expect(
    screen.getByRole("alert", { name: "Off track. The track is 262 feet to your south" }),
  ).toBeOnTheScreen();
  expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);

  await app.deliverFix(getPosition(500));
  expect(screen.queryByText("Off track")).toBeNull();
});

describe("Track Follow", () => {
  test("shows the whole length while it waits for a fix", async () => {
    await openFollowScreen();

    expect(await screen.findByLabelText("Remaining, 1.2 miles")).toBeOnTheScreen();
    expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
  });

  test("shows the remaining distance, the next point and the progress", async () => {
    const app = await openFollowScreen();

    await app.deliverFix(getPosition(500));

    expect(screen.getByLabelText("Remaining, 0.9 miles")).toBeOnTheScreen();
    expect(screen.getByLabelText("Next point, 197 feet east")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 });
  });

  test("splits the line at the rider into a completed and a highlighted part", async () => {
    const app = await openFollowScreen();

    await app.deliverFix(getPosition(500));

    const lines = getMapProps().lines.map(({ style, positions }) => ({
      style,
      offsetsM: positions.map((position) => Math.round(computeDistanceM(getPosition(0), position))),
    }));
    expect(lines).toEqual([
      { style: "completed", offsetsM: [0, 500] },
      { style: "track", offsetsM: [2000, 1000, 500] },
    ]);
  });

  test("shows the way back as soon as the rider is beyond the threshold", async () => {
    const app = await openFollowScreen();

    await app.deliverFix(getPosition(500, 80));

    expect(screen.getByLabelText("To track, 262 feet south")).toBeOnTheScreen();
    expect(getLineStyles()).toEqual(["track", "gap"]);
  });

  test("warns when the way back crosses a closure", async () => {
    const app = await openFollowScreen();

    await app.deliverFix(getPosition(0, 14_000));

    expect(screen.getByText("This line crosses a closed area")).toBeOnTheScreen();
  });

  test("draws a pause dashed and warns the rider who is on it", async () => {
    const app = await openFollowScreen([
      [0, 400],
      [900, 2000],
    ]);

    await app.deliverFix(getPosition(500));

    expect(getLineStyles()).toEqual(["completed", "gap", "track"]);
    expect(screen.getByText("This stretch wasn't recorded")).toBeOnTheScreen();
  });

  test("replaces the banner's distance with the age of a stale fix", async () => {
    const app = await openFollowScreen();
    await leaveTrack(app);

    await app.advanceTime(60_000);

    expect(screen.getByRole("alert")).toHaveTextContent(/Last fix 1 min ago/);
  });

  test("Reverse makes the completed part remain", async () => {
    const app = await openFollowScreen();
    await app.deliverFix(getPosition(500));

    await app.pressButton("Reverse");

    expect(screen.getByText("Following in reverse")).toBeOnTheScreen();
    expect(screen.getByLabelText("Remaining, 0.3 miles")).toBeOnTheScreen();
  });

  test("Stop leaves the screen and removes the line from the map", async () => {
    const app = await openFollowScreen();

    await app.pressButton("Stop following");

    expect(app.getPathname()).toBe("/");
    expect(getLineStyles()).toEqual([]);
  });

  test("offers Done at the finish", async () => {
    const app = await openFollowScreen();

    await rideAlongTrack(app, 1940, 2000);

    expect(screen.getByText("End of the track")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  });

  test("links to Tracks when no track is followed", async () => {
    const app = await renderApp(await createTestPhone(), { initialUrl: "/follow" });

    await app.pressButton("Open Tracks");

    expect(app.getPathname()).toBe("/tracks");
  });
});

describe("Track Follow opens from", () => {
  test("the bar on the Map tab", async () => {
    const app = await renderApp(await createFollowingPhone());
    await app.deliverFix(getPosition(500));

    await app.pressButton("Open Track Follow, Ridge run, 0.9 miles remaining");

    expect(app.getPathname()).toBe("/follow");
  });

  test("the off-track banner on another screen", async () => {
    const app = await renderApp(await createFollowingPhone(), { initialUrl: "/tracks" });
    await leaveTrack(app);

    await app.pressButton(/^Off track/);

    expect(app.getPathname()).toBe("/follow");
  });

  test("Back To Start on the Record tab", async () => {
    const phone = await createTestPhone();
    await startRecording(phone.services);
    closeBackgroundLocationDialog(phone.services);
    await rideAlongTrack(phone, 0, 800);
    const app = await renderApp(phone, { initialUrl: "/record" });

    await app.pressButton("Back To Start");

    expect(await screen.findByLabelText("Remaining, 0.5 miles")).toBeOnTheScreen();
  });
});
