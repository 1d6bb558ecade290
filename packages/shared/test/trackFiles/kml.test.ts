import { buildKml, buildPoint, parseText, START_TIME_MS } from "./builders";

const POINT = "<Point><coordinates>-115.1,32.9,0</coordinates></Point>";

function buildLineString(coordinates: string) {
  return `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
}

function parsePlacemark(children: string, styles = "") {
  return parseText(
    buildKml(`${styles}<Folder><name>Trip</name><Placemark>${children}</Placemark></Folder>`),
  );
}

test("reads a point placemark as a waypoint", async () => {
  const { waypoints } = await parsePlacemark(`<name>Lunch</name>${POINT}`);

  expect(waypoints).toMatchObject([{ name: "Lunch", lat: 32.9, lon: -115.1 }]);
});

test("converts an HTML description to plain text", async () => {
  const { waypoints } = await parsePlacemark(
    `<description><![CDATA[<b>Soft</b> &amp; steep<br>Keep < 15 mph]]></description>${POINT}`,
  );

  expect(waypoints[0].note).toBe("Soft & steep\nKeep < 15 mph");
});

test("reads the note and color that onX stores as extended data", async () => {
  const { waypoints } = await parsePlacemark(`<ExtendedData>
    <Data name="notes"><value>Shade</value></Data>
    <Data name="color"><value>rgba(255, 0, 0, 1)</value></Data></ExtendedData>${POINT}`);

  expect(waypoints).toMatchObject([{ note: "Shade", color: "red" }]);
});

test("resolves an aabbggrr icon color through a style map", async () => {
  const styles = `<Style id="normal"><IconStyle><color>ffff0000</color></IconStyle></Style>
    <StyleMap id="pin"><Pair><key>normal</key><styleUrl>#normal</styleUrl></Pair></StyleMap>`;

  const { waypoints } = await parsePlacemark(`<styleUrl>#pin</styleUrl>${POINT}`, styles);

  expect(waypoints[0].color).toBe("blue");
});

test.each(["-115.1,32.9,80 -115.2,32.9,90", "\r\n\t-115.1, 32.9, 80\r\n\t-115.2 , 32.9 , 90\r\n"])(
  "reads the line %j",
  async (coordinates) => {
    const { tracks } = await parsePlacemark(buildLineString(coordinates));

    expect(tracks[0].points).toEqual([
      buildPoint({ altM: 80 }),
      buildPoint({ lon: -115.2, altM: 90 }),
    ]);
  },
);

test("treats a line whose altitudes are all 0 as having none", async () => {
  const { tracks } = await parsePlacemark(buildLineString("-115.1,32.9,0 -115.2,32.9,0"));

  expect(tracks[0].points.map((point) => point.altM)).toEqual([null, null]);
});

test("skips a tuple with decimal commas instead of guessing", async () => {
  const file = await parsePlacemark(buildLineString("-115,2,32,9 -115.1,32.9"));

  expect(file).toMatchObject({ skippedPointCount: 1, tracks: [{ points: [buildPoint()] }] });
});

test("reads the lines of one placemark as the segments of one track", async () => {
  const { tracks } = await parsePlacemark(
    `<MultiGeometry>${buildLineString("-115.1,32.9").repeat(2)}</MultiGeometry>`,
  );

  expect(tracks).toMatchObject([{ points: [{ segmentIndex: 0 }, { segmentIndex: 1 }] }]);
});

test("pairs each gx:coord with its time and speed, also after an empty one", async () => {
  const { tracks } = await parsePlacemark(`<gx:Track>
    <when>2027-01-09T15:59:59Z</when><when>2027-01-09T16:00:00Z</when>
    <gx:coord/><gx:coord>-115.1 32.9 80</gx:coord>
    <ExtendedData><SchemaData><gx:SimpleArrayData name="speed">
      <gx:value/><gx:value>7</gx:value>
    </gx:SimpleArrayData></SchemaData></ExtendedData></gx:Track>`);

  expect(tracks[0].points).toEqual([buildPoint({ t: START_TIME_MS, altM: 80, speedMps: 7 })]);
});

test("skips and counts a polygon", async () => {
  const file = await parsePlacemark(`<MultiGeometry>${POINT}<Polygon><outerBoundaryIs><LinearRing>
    <coordinates>-115,32 -115,33 -114,33 -115,32</coordinates>
    </LinearRing></outerBoundaryIs></Polygon></MultiGeometry>`);

  expect(file).toMatchObject({ skippedPolygonCount: 1, tracks: [] });
});
