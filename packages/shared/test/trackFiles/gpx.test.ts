import {
  buildGpx,
  buildPoint,
  buildPointElement,
  buildTrackGpx,
  buildWaypointGpx,
  parseText,
  START_TIME_MS,
} from "./builders";

async function parseFirstPoint(pointElement: string) {
  return (await parseText(buildTrackGpx(pointElement))).tracks[0].points[0];
}

async function parseWaypoint(children: string) {
  return (await parseText(buildWaypointGpx(children))).waypoints[0];
}

describe("track points", () => {
  test("reads the position, elevation, time, speed and accuracy", async () => {
    const point = await parseFirstPoint(
      buildPointElement(`<ele>91.5</ele><time>2027-01-09T16:00:00Z</time>
        <extensions><speed>12.5</speed><hAcc>4</hAcc></extensions>`),
    );

    expect(point).toEqual(
      buildPoint({ altM: 91.5, t: START_TIME_MS, speedMps: 12.5, accuracyM: 4 }),
    );
  });

  test.each([
    "",
    "<ele></ele><time> </time>",
    "<ele>NaN</ele>",
    "<time>01/02/2027 16:00</time>",
    "<time>1970-01-01T00:00:00Z</time>",
    "<speed>-1</speed>",
    "<extensions><x:lap><x:ele>5</x:ele><x:time>2027-01-09T16:00:00Z</x:time></x:lap></extensions>",
  ])("keeps only the position of a point that contains %j", async (children) => {
    expect(await parseFirstPoint(buildPointElement(children))).toEqual(buildPoint());
  });

  test.each([
    "2027-01-09T16:00:00.0000000Z",
    "2027-01-09T08:00:00-08:00",
    "2027-01-09T08:00:00-0800",
    "2027-01-09T16:00:00",
    "2027-01-09 16:00:00 UTC",
    "\n  2027-01-09T16:00Z\n",
  ])("reads the time %j", async (time) => {
    expect((await parseFirstPoint(buildPointElement(`<time>${time}</time>`))).t).toBe(
      START_TIME_MS,
    );
  });

  test.each([
    `<trkpt lon='-115.1' lat='32.9'/>`,
    `<trkpt lat = "32.9" lon= "-115.1"/>`,
    `<trkpt\r\n lat=" +32.9 "\r\n lon="-1.151E2" />`,
    `<trkpt lat="32,9" lon="-115,1"/>`,
    `<undeclared:trkpt lat="32.9" lon="-115.1"/>`,
  ])("reads the position of %j", async (pointElement) => {
    expect(await parseFirstPoint(pointElement)).toEqual(buildPoint());
  });

  test.each([
    `lat="100" lon="0"`,
    `lat="32" lon="-181"`,
    `lat="" lon="-115"`,
    `lat="north" lon="-115"`,
    `lat="32"`,
    `lat="0" lon="0"`,
  ])("skips and counts a point with %s", async (attributes) => {
    const file = await parseText(
      buildTrackGpx(`<trkpt ${attributes}><ele>5</ele></trkpt>${buildPointElement()}`),
    );

    expect(file).toMatchObject({ skippedPointCount: 1, tracks: [{ points: [buildPoint()] }] });
  });
});

describe("tracks and routes", () => {
  test("numbers the segments that have points", async () => {
    const segment = `<trkseg>${buildPointElement()}</trkseg>`;

    const { tracks } = await parseText(buildGpx(`<trk>${segment}<trkseg/>${segment}</trk>`));

    expect(tracks[0].points.map((point) => point.segmentIndex)).toEqual([0, 1]);
  });

  test("takes the name of the track, not of one of its points", async () => {
    const { tracks } = await parseText(
      buildGpx(
        `<trk><name>Bowl run</name><trkseg>${buildPointElement("<name>TP1</name>")}</trkseg></trk>`,
      ),
    );

    expect(tracks[0].name).toBe("Bowl run");
  });

  test("omits a track without points", async () => {
    const { tracks } = await parseText(
      buildGpx(`<wpt lat="32.9" lon="-115.1"/><trk><trkseg/></trk>`),
    );

    expect(tracks).toEqual([]);
  });

  test("reads a route as a track without times", async () => {
    const { tracks } = await parseText(
      buildGpx(`<rte><name>Plan</name>
        <rtept lat="32.9" lon="-115.1"><ele>80</ele><time>2027-01-09T16:00:00Z</time></rtept></rte>`),
    );

    expect(tracks).toEqual([
      { name: "Plan", points: [buildPoint({ altM: 80 })], measurements: null },
    ]);
  });

  test("includes the line that Garmin stores between route points", async () => {
    const { tracks } = await parseText(
      buildGpx(`<rte>
        <rtept lat="32.1" lon="-115"><extensions><gpxx:rpt lat="32.2" lon="-115"/></extensions></rtept>
        <rtept lat="32.3" lon="-115"/></rte>`),
    );

    expect(tracks[0].points.map((point) => point.lat)).toEqual([32.1, 32.2, 32.3]);
  });
});

describe("waypoints", () => {
  test.each([
    ["Ice &amp; Go &lt;3 &#x1F335;", "Ice & Go <3 🌵"],
    ["Ice & Go", "Ice & Go"],
    ["\n  <![CDATA[A &amp; <B>]]>\n", "A &amp; <B>"],
    ["Big\r\n    <!-- comment -->bowl", "Big bowl"],
    ["Can\u0303on", "Ca\u00f1on"],
    [" ", null],
  ])("reads the name %j as %j", async (text, expectedName) => {
    expect((await parseWaypoint(`<name>${text}</name>`)).name).toBe(expectedName);
  });

  test.each([
    ["<cmt>Comment</cmt><desc>Description</desc>", "Description"],
    ["<cmt>Comment</cmt><desc/>", "Comment"],
    ["<desc>One\r\nTwo</desc>", "One\nTwo"],
    ["<desc>name=Lunch\nnotes=From onX\nid=1\nicon=Camp</desc>", "From onX"],
  ])("reads the note of %j", async (children, expectedNote) => {
    expect((await parseWaypoint(children)).note).toBe(expectedNote);
  });

  test.each([
    ["<sym>Flag, Blue</sym>", "blue"],
    ["<sym>red-pin-down.png</sym>", "red"],
    ["<sym>Covered Bridge</sym>", "orange"],
    ["<extensions><onx:color>rgba(8, 122, 255, 1)</onx:color></extensions>", "blue"],
    [
      "<sym>Flag, Red</sym><extensions><osmand:color>#ff00c853</osmand:color></extensions>",
      "green",
    ],
    ["<extensions><color>#202020</color></extensions>", "black"],
  ])("reads the color of %j as %s", async (children, expectedColor) => {
    expect((await parseWaypoint(children)).color).toBe(expectedColor);
  });

  test("skips and counts a waypoint without a position", async () => {
    const file = await parseText(
      buildGpx(`<wpt><name>Lost</name></wpt><wpt lat="32.9" lon="-115.1"/>`),
    );

    expect(file).toMatchObject({ skippedPointCount: 1, waypoints: [{ name: null }] });
  });
});

describe("length limits", () => {
  test("keeps a waypoint name of 40 characters", async () => {
    const file = await parseText(buildWaypointGpx(`<name>${"a".repeat(40)}</name>`));

    expect(file).toMatchObject({ truncatedNameCount: 0, waypoints: [{ name: "a".repeat(40) }] });
  });

  test("truncates and counts a longer name without splitting an emoji", async () => {
    const file = await parseText(buildWaypointGpx(`<name>${"🌵".repeat(41)}</name>`));

    expect(file).toMatchObject({
      truncatedNameCount: 1,
      waypoints: [{ name: `${"🌵".repeat(39)}…` }],
    });
  });

  test("truncates and counts a note over 500 characters", async () => {
    const file = await parseText(buildWaypointGpx(`<desc>${"a".repeat(501)}</desc>`));

    expect(file).toMatchObject({
      truncatedNoteCount: 1,
      waypoints: [{ note: `${"a".repeat(499)}…` }],
    });
  });

  test("truncates and counts a track name over 80 characters", async () => {
    const file = await parseText(
      buildGpx(`<trk><name>${"a".repeat(81)}</name>${buildPointElement()}</trk>`),
    );

    expect(file).toMatchObject({ truncatedNameCount: 1, tracks: [{ name: `${"a".repeat(79)}…` }] });
  });
});
