import { offsetPosition } from "@slipface/shared/geo";
import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import path from "node:path";
import { setCamp } from "../../src/services/camp/campService";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { saveRecording } from "../../src/services/recording/finishRecording";
import { startRecording } from "../../src/services/recording/recordingService";
import { createWaypoint } from "../../src/services/waypoints/waypointService";
import { OPEN_DUNES } from "../support/positions";
import { renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

const CONTROL_ROLES = /^(button|tab|radio|switch|link|adjustable|slider)$/;

/** Every route file, with the URL that opens it and the buttons that open its sheets and dialogs. */
const SCREENS = [
  { routeFile: "(tabs)/index", url: "/" },
  { routeFile: "(tabs)/index", url: "/", buttons: ["Legend"] },
  { routeFile: "(tabs)/index", url: "/", buttons: ["Mark Camp"] },
  { routeFile: "(tabs)/places", url: "/places" },
  { routeFile: "(tabs)/record", url: "/record" },
  { routeFile: "(tabs)/record", url: "/record", buttons: [/^Stop/] },
  { routeFile: "(tabs)/tracks", url: "/tracks" },
  { routeFile: "(tabs)/weather", url: "/weather" },
  { routeFile: "+not-found", url: "/no-such-route" },
  { routeFile: "camp", url: "/camp" },
  { routeFile: "confirm-action", url: "/confirm-action" },
  { routeFile: "enter-coordinates", url: "/enter-coordinates" },
  { routeFile: "follow", url: "/record", buttons: ["Back To Start"] },
  { routeFile: "guidance", url: "/guidance" },
  { routeFile: "import", url: "/import" },
  { routeFile: "place/[id]", url: "/place/oldsmobile-hill" },
  { routeFile: "s", url: "/s?n=Lunch&lat=32.96&lon=-115.1" },
  { routeFile: "settings/about", url: "/settings/about" },
  { routeFile: "settings/credits", url: "/settings/credits" },
  { routeFile: "settings/index", url: "/settings" },
  { routeFile: "settings/rules", url: "/settings/rules" },
  { routeFile: "track/[id]", url: "/track/TRACK_ID" },
  { routeFile: "waypoint/[id]", url: "/waypoint/WAYPOINT_ID" },
  { routeFile: "waypoint/[id]", url: "/waypoint/WAYPOINT_ID", buttons: ["Edit"] },
  { routeFile: "waypoints", url: "/waypoints" },
  { routeFile: "where-am-i", url: "/where-am-i" },
];

async function recordShortRide(phone) {
  await startRecording(phone.services);
  for (let index = 0; index < 20; index += 1) {
    await phone.deliverFix({
      ...offsetPosition(OPEN_DUNES, 10 * index, 0),
      speedMps: 10,
      altM: 100 + index,
    });
  }
}

/** Opens `url` on a phone with two camps, a waypoint and a track, during a ride with guidance. */
async function openScreen(url) {
  const phone = await createTestPhone();
  const { services } = phone;
  phone.devices.permissions.state.backgroundLocation = "granted";
  for (const northM of [500, 900]) setCamp(services, offsetPosition(OPEN_DUNES, 0, northM));
  const waypoint = createWaypoint(services, OPEN_DUNES, { name: "Lunch", note: "", color: "red" });
  await recordShortRide(phone);
  await saveRecording(services, "Morning ride");
  await recordShortRide(phone);
  await startGuidance(services, { type: "camp" });

  const [track] = services.stores.tracks.getState().tracks;
  return renderApp(phone, {
    initialUrl: url.replace("TRACK_ID", track.id).replace("WAYPOINT_ID", waypoint.id),
  });
}

function findVisibleElements(isMatch) {
  return screen.container.queryAll(
    (element) => isMatch(element) && !isHiddenFromAccessibility(element),
  );
}

test("SCREENS covers every route file", () => {
  const routeFiles = readdirSync(path.join(__dirname, "../../app"), { recursive: true })
    .filter((fileName) => fileName.endsWith(".tsx") && !fileName.endsWith("_layout.tsx"))
    .map((fileName) => fileName.replaceAll(path.sep, "/").replace(".tsx", ""));

  expect(new Set(SCREENS.map(({ routeFile }) => routeFile))).toEqual(new Set(routeFiles));
});

test.each(SCREENS.map((entry) => ({ buttons: [], ...entry })))(
  "every control at $url (after pressing $buttons) has a role and a name",
  async ({ url, buttons }) => {
    const app = await openScreen(url);
    for (const name of buttons) await app.pressButton(name);

    const pressables = findVisibleElements(
      ({ props }) => props.onClick !== undefined && props.onChangeText === undefined,
    );
    const namedControls = screen.queryAllByRole(CONTROL_ROLES, { name: /\w/ });
    const textFields = findVisibleElements(({ type }) => type === "TextInput");
    const labeledElements = screen.queryAllByLabelText(/\w/);

    expect(pressables).not.toHaveLength(0);
    expect(
      pressables
        .filter((element) => !namedControls.includes(element))
        .map((element) => element.toJSON()),
    ).toEqual([]);
    expect(
      textFields
        .filter((element) => !labeledElements.includes(element))
        .map((element) => element.toJSON()),
    ).toEqual([]);
  },
);
