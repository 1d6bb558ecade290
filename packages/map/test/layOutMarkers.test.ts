import fc from "fast-check";
import type { MapViewProps } from "../src";
import type { CameraPose } from "../src/camera/projection";
import { projectClosure } from "../src/labels/closureLabels";
import { areOverlapping, createRectangle, type MapLabel } from "../src/labels/labelSpace";
import { projectRoad } from "../src/labels/roadLabels";
import { indexPins } from "../src/markers/clustering";
import { layOutMarkers } from "../src/markers/layOutMarkers";
import {
  buildClosure,
  buildPin,
  buildPosition,
  buildRing,
  buildRoad,
  getScreenPoint,
  ORIGIN,
  VIEWPORT,
} from "./support/builders";

/** One point is 8 m, so the view covers 3.1 km by 6.1 km. */
const POSE: CameraPose = { center: ORIGIN, zoom: 13, headingDeg: 0 };

function createLayout(
  { pins = [], closures = [], roads = [], controlRectangles }: Partial<MapViewProps>,
  pose = POSE,
  viewport = VIEWPORT,
) {
  const sources = {
    queryPins: indexPins(pins),
    closures: closures.map((closure) => projectClosure(closure, "Closed to vehicles")),
    roads: roads.map(projectRoad),
    controlRectangles,
  };
  return layOutMarkers(sources, pose, viewport);
}

function getLabelRectangle(label: MapLabel, pose = POSE) {
  const { x, y } = getScreenPoint(label, pose);
  return createRectangle({ x, y: y + label.offsetY }, label.text);
}

describe("pins", () => {
  const neighbors = [buildPin("Wash 1", ORIGIN), buildPin("Wash 2", buildPosition(100, 0))];

  test("clusters pins that would overlap", () => {
    expect(createLayout({ pins: neighbors })).toMatchObject({
      pins: [],
      clusters: [{ pinCount: 2 }],
    });
  });

  test("splits a cluster at its expansion zoom, as a native view rounds it", () => {
    const [cluster] = createLayout({ pins: neighbors }).clusters;

    const layout = createLayout(
      { pins: neighbors },
      { ...POSE, zoom: cluster.expansionZoom - 0.001 },
    );

    expect(layout.pins).toHaveLength(2);
  });

  test("never clusters a pin with canCluster false", () => {
    const camp = buildPin("Your camp", ORIGIN, { canCluster: false });

    expect(createLayout({ pins: [...neighbors, camp] }).pins).toEqual([camp]);
  });

  test("gives pins that share a position a touch target each once their cluster expands", () => {
    const pins = ["Glamis", "Store", "Vendor Row"].map((name) => buildPin(name, ORIGIN));
    const pose = { ...POSE, zoom: createLayout({ pins }).clusters[0].expansionZoom };

    const layout = createLayout({ pins }, pose);

    const offsetsY = layout.pins.map((pin) => getScreenPoint(pin, pose).y - VIEWPORT.height / 2);
    expect(offsetsY.map(Math.round)).toEqual([0, 72, -72]);
  });

  test("keeps the position of the pin with the highest priority when spreading", () => {
    const camp = buildPin("Your camp", ORIGIN, { labelPriority: 1 });

    const layout = createLayout({ pins: [buildPin("Pad 1", ORIGIN), camp] }, { ...POSE, zoom: 16 });

    expect(layout.pins).toContain(camp);
  });

  test("labels a pin that cannot cluster when it lies on a larger cluster", () => {
    const clusteredPins = Array.from({ length: 10 }, (_, index) =>
      buildPin(`Wash ${index}`, ORIGIN),
    );
    const destination = buildPin("Glamis", ORIGIN, { canCluster: false });

    const { labels } = createLayout({ pins: [...clusteredPins, destination] });

    expect(labels).toMatchObject([{ featureId: "Glamis" }]);
  });

  test("omits pins far outside the view", () => {
    expect(createLayout({ pins: [buildPin("Buttercup", buildPosition(20_000, 0))] }).pins).toEqual(
      [],
    );
  });

  test("places colliding labels below, above and nowhere, in order of priority", () => {
    const pins = [0, 1, 2].map((labelPriority) =>
      buildPin(`Roadrunner Campsite ${labelPriority}`, buildPosition(labelPriority * 400, 0), {
        labelPriority,
      }),
    );

    const { labels } = createLayout({ pins });

    expect(labels.map((label) => [label.featureId, Math.sign(label.offsetY)])).toEqual([
      ["Roadrunner Campsite 2", 1],
      ["Roadrunner Campsite 1", -1],
    ]);
  });

  test("does not label a pin without an icon", () => {
    expect(createLayout({ pins: [buildPin("Start", ORIGIN, { icon: null })] }).labels).toEqual([]);
  });
});

describe("controls", () => {
  const lowerHalf = {
    left: 0,
    top: VIEWPORT.height / 2,
    right: VIEWPORT.width,
    bottom: VIEWPORT.height,
  };
  const pins = [buildPin("Wash 1", ORIGIN)];

  test("moves a pin's label above it when a control covers the space below", () => {
    const { labels } = createLayout({ pins, controlRectangles: [lowerHalf] });

    expect(labels[0]?.offsetY).toBeLessThan(0);
  });

  test("omits a label when a control covers all of its positions", () => {
    const { labels } = createLayout({ pins, controlRectangles: [{ ...lowerHalf, top: 0 }] });

    expect(labels).toEqual([]);
  });
});

describe("closures", () => {
  const surroundingRing = buildRing(-9000, -9000, 9000, 9000);

  test("labels a closure that fills the view", () => {
    const [label] = createLayout({ closures: [buildClosure(surroundingRing)] }).labels;

    expect(label.text.lines).toEqual(["NORTH WILDERNESS", "Closed to vehicles"]);
  });

  test("keeps the name off a rider in the middle of the view", () => {
    const riderRectangle = createRectangle(getScreenPoint(ORIGIN, POSE), { width: 24, height: 24 });

    const [label] = createLayout({ closures: [buildClosure(surroundingRing)] }).labels;

    expect(areOverlapping(getLabelRectangle(label), riderRectangle)).toBe(false);
  });

  test("keeps the whole name in view when only an edge of the closure is", () => {
    const [label] = createLayout({
      closures: [buildClosure(buildRing(1300, -9000, 20_000, 9000))],
    }).labels;

    expect(getLabelRectangle(label).right).toBeLessThanOrEqual(VIEWPORT.width);
    expect(getLabelRectangle(label).left).toBeGreaterThan(VIEWPORT.width / 2);
  });

  test("keeps the name out of the padding", () => {
    const closures = [buildClosure(buildRing(-9000, 1200, 9000, 9000))];
    const viewport = { ...VIEWPORT, padding: { ...VIEWPORT.padding, top: 200 } };

    const [label] = createLayout({ closures }, POSE, viewport).labels;

    expect(getLabelRectangle(label).top).toBeGreaterThanOrEqual(200);
  });

  test("does not label open ground in a closure's hole", () => {
    const closure = buildClosure(surroundingRing, buildRing(-4000, -4000, 4000, 4000));

    expect(createLayout({ closures: [closure] }).labels).toEqual([]);
  });
});

describe("roads", () => {
  test("labels a road whose vertices are all out of view", () => {
    expect(createLayout({ roads: [buildRoad()] }).labels).toMatchObject([{ kind: "road" }]);
  });

  test("does not label a minor road when zoomed out", () => {
    expect(
      createLayout({ roads: [buildRoad({ kind: "road" })] }, { ...POSE, zoom: 9 }).labels,
    ).toEqual([]);
  });
});

test("no two labels overlap at any zoom or heading", () => {
  const offsetM = fc.integer({ min: -3000, max: 3000 });
  const pinOffsets = fc.array(fc.tuple(offsetM, offsetM), { minLength: 20, maxLength: 40 });
  const closures = [buildClosure(buildRing(-2000, -500, 2000, 3000))];
  const zooms = fc.double({ min: 9, max: 16, noNaN: true });

  const property = fc.property(pinOffsets, zooms, fc.nat(359), (offsets, zoom, headingDeg) => {
    const pose = { center: ORIGIN, zoom, headingDeg };
    const pins = offsets.map((offset, index) =>
      buildPin(`Campground ${index}`, buildPosition(...offset)),
    );

    const { labels } = createLayout({ pins, closures, roads: [buildRoad()] }, pose);

    const rectangles = labels.map((label) => getLabelRectangle(label, pose));
    const overlapping = rectangles.filter((first) =>
      rectangles.some((second) => first !== second && areOverlapping(first, second)),
    );
    expect(overlapping).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
