import { findPlace } from "@slipface/catalog";
import { offsetPosition } from "@slipface/shared/geo";
import { act, screen } from "@testing-library/react-native";
import { createWaypoint } from "../../src/services/waypoints/waypointService";
import { WAYPOINT_PIN_COLORS } from "../../src/theme/colors";
import { OPEN_DUNES } from "../support/positions";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

const LUNCH_POSITION = offsetPosition(OPEN_DUNES, 800, 0);

async function openRoute(initialUrl, { waypoints = [], fix = {} } = {}) {
  const phone = await createTestPhone();
  for (const { name, ...position } of waypoints) {
    createWaypoint(phone.services, position, { name, note: "", color: "red" });
  }
  if (fix) await phone.deliverFix(fix);
  const app = await renderApp(phone, { initialUrl });
  return {
    phone,
    app,
    fillField: (label, text) => app.user.paste(screen.getByLabelText(label), text),
    listWaypoints: () => phone.services.stores.waypoints.getState().waypoints,
  };
}

async function openNewWaypointSheet() {
  const context = await openRoute("/");
  await act(() => getMapProps().onLongPress(LUNCH_POSITION));
  return context;
}

function findLunchPin() {
  return getMapProps().pins.find(({ label }) => label === "Lunch");
}

describe("waypoints", () => {
  test("check 6: a waypoint is created by long-press, edited, deleted, and gone after a relaunch", async () => {
    const { app, fillField } = await openNewWaypointSheet();

    await fillField("Name", "Lunch");
    await app.user.press(screen.getByRole("radio", { name: "Red" }));
    await app.pressButton("Save");
    expect(findLunchPin()).toMatchObject({ ...LUNCH_POSITION, color: WAYPOINT_PIN_COLORS.red });

    await app.pressPin("Lunch");
    await app.pressButton("Edit");
    await fillField("Note", "Bring <shade> & ice");
    await app.pressButton("Save");
    expect(screen.getByText("Bring <shade> & ice")).toBeOnTheScreen();

    await app.pressButton("Edit");
    await app.pressButton("Delete waypoint");
    await app.pressButton("Delete");
    await app.relaunchApp();
    expect(findLunchPin()).toBeUndefined();
  });

  test("one tap saves a named waypoint at the rider's position", async () => {
    const { app, listWaypoints } = await openRoute("/");

    await app.pressButton("Waypoint");

    expect(listWaypoints()).toMatchObject([{ name: "Waypoint 1", ...OPEN_DUNES }]);
  });

  test("a double tap saves one waypoint", async () => {
    const { app, listWaypoints } = await openRoute("/");

    await app.pressButton("Waypoint");
    await app.advanceTime(300);
    await app.pressButton("Waypoint");

    expect(listWaypoints()).toHaveLength(1);
  });

  test("saves a name of 40 emoji", async () => {
    const { app, fillField, listWaypoints } = await openNewWaypointSheet();
    const name = "🌵".repeat(40);

    await fillField("Name", name);
    await app.pressButton("Save");

    expect(listWaypoints()).toMatchObject([{ name }]);
  });

  test.each([
    ["Name", "   ", "Give the waypoint a name."],
    ["Name", "x".repeat(41), "Use at most 40 characters. This has 41."],
    ["Name", "🌵".repeat(41), "Use at most 40 characters. This has 41."],
    ["Note", "x".repeat(501), "Use at most 500 characters. This has 501."],
  ])(
    "an invalid %s keeps its text and shows the cause (%#)",
    async (label, text, expectedMessage) => {
      const { app, fillField } = await openNewWaypointSheet();

      await fillField(label, text);
      await app.pressButton("Save");

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(label).props.value).toBe(text);
    },
  );

  test("asks before it discards typed text", async () => {
    const { app, fillField } = await openNewWaypointSheet();

    await fillField("Name", "Lunch");
    await app.pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps the sheet and its text when the write fails", async () => {
    const { phone, app, fillField } = await openNewWaypointSheet();
    phone.setStorageFull(true);

    await fillField("Name", "Lunch");
    await app.pressButton("Save");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lunch");
  });
});

describe("My Waypoints", () => {
  function openList() {
    const waypoints = [
      { name: "Lunch", ...LUNCH_POSITION },
      { name: "Big bowl", ...offsetPosition(OPEN_DUNES, 3000, 0) },
    ];
    return openRoute("/waypoints", { waypoints });
  }

  function listRowNames() {
    return screen.queryAllByTestId("waypoint-name").map((name) => name.props.children);
  }

  test("lists the newest waypoint first", async () => {
    await openList();

    expect(listRowNames()).toEqual(["Big bowl", "Lunch"]);
  });

  test("lists only the matches of a search", async () => {
    const { fillField } = await openList();

    await fillField("Search names and notes", "lun");

    expect(listRowNames()).toEqual(["Lunch"]);
  });

  test("offers a new sort on the Nearest tab after the rider has moved", async () => {
    const { app } = await openList();
    await app.pressTab("Nearest");

    await app.deliverFix(LUNCH_POSITION);

    expect(screen.getByRole("button", { name: "Sort by distance" })).toBeOnTheScreen();
  });

  test("shows the age of a stale fix", async () => {
    const { app } = await openList();

    await app.advanceTime(130_000);

    expect(screen.getByText("Last fix 2 min ago")).toBeOnTheScreen();
  });

  test("Go from the list starts guidance to the waypoint", async () => {
    const { app } = await openList();

    await app.pressButton(/Lunch/);
    await app.pressButton("Go");

    expect(screen.getByRole("heading", { name: /Straight line to.*Lunch/ })).toBeOnTheScreen();
  });
});

describe("entering coordinates", () => {
  test("previews the spot", async () => {
    const { fillField } = await openRoute("/enter-coordinates");

    await fillField("Coordinates or link", "N 32 57 W 115 6");

    expect(getMapProps().pins.at(-1)).toMatchObject({ lat: 32.95, lon: -115.1 });
  });

  test("saves the offered correction of a missing minus", async () => {
    const { app, fillField, listWaypoints } = await openRoute("/enter-coordinates");

    await fillField("Coordinates or link", "32.95, 115.1");
    await app.pressButton("Use the correction");
    await app.pressButton("Save as waypoint");
    await app.pressButton("Save");

    expect(listWaypoints()).toMatchObject([{ lat: 32.95, lon: -115.1 }]);
  });

  test("saves a pasted link whose name is too long, with the full name as the note", async () => {
    const { app, fillField, listWaypoints } = await openRoute("/enter-coordinates");
    const fullName = "x".repeat(60);

    await fillField("Coordinates or link", `slipface://s?n=${fullName}&lat=32.95&lon=-115.1`);
    await app.pressButton("Save as waypoint");
    await app.pressButton("Save");

    expect(listWaypoints()).toMatchObject([{ name: "x".repeat(40), note: fullName }]);
  });

  test("keeps an invalid value and shows the cause", async () => {
    const { app, fillField } = await openRoute("/enter-coordinates");

    await fillField("Coordinates or link", "32 75 -115 6");
    await app.pressButton("Save as waypoint");

    expect(screen.getByText("Minutes and seconds must be under 60.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Coordinates or link")).toHaveDisplayValue("32 75 -115 6");
  });
});

describe("Where Am I", () => {
  test("shows the position in both notations", async () => {
    const { app } = await openRoute("/");

    await app.pressButton(/^Where am I/);

    expect(screen.getByText("-115.10500")).toBeOnTheScreen();
    expect(screen.getByText("W 115° 06.300'")).toBeOnTheScreen();
  });

  test("gives the direction from the nearest landmark to the rider", async () => {
    await openRoute("/where-am-i", { fix: offsetPosition(findPlace("oldsmobile-hill"), 450, 450) });

    expect(screen.getByText("0.4 mi NE of Oldsmobile Hill")).toBeOnTheScreen();
  });

  test("names the temporary site of the nearest ranger station", async () => {
    await openRoute("/where-am-i");

    expect(screen.getByText("Working from Cement Flats")).toBeOnTheScreen();
  });

  test("copies the coordinates", async () => {
    const { phone, app } = await openRoute("/where-am-i");

    await app.pressButton("Copy");

    expect(phone.devices.system.copyText).toHaveBeenCalledWith("32.95000, -115.10500");
  });

  test("opens the dialer with 911 even without a fix", async () => {
    const { phone, app } = await openRoute("/where-am-i", { fix: null });

    await app.pressButton("Call 911");

    expect(phone.devices.system.openDialer).toHaveBeenCalledWith("911");
  });
});
