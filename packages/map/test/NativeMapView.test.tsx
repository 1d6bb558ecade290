import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { MAP_COLORS, type MapRendererProps, type MapViewHandle } from "../src";
import { NativeMapView } from "../src/native";
import { convertPath, convertToLatLng } from "../src/native/coordinates";
import { MARKER_REDRAW_MS } from "../src/native/markerAnchors";
import {
  buildClosure,
  buildMapProps,
  buildPin,
  buildPosition,
  buildPositions,
  buildRider,
  buildRing,
  buildRoad,
  ORIGIN,
  TILE_SOURCE,
  VIEWPORT,
} from "./support/builders";
import { mapViewHandle, recordRender } from "./support/reactNativeMapsMock";

jest.mock("react-native-maps", () => require("./support/reactNativeMapsMock"));

const HILL = buildPin("Oldsmobile Hill", buildPosition(300, 900));
const TOP_DOWN_CAMERA = {
  center: { latitude: expect.closeTo(ORIGIN.lat, 6), longitude: expect.closeTo(ORIGIN.lon, 6) },
  heading: 0,
  pitch: 0,
};

function getElements(type: string) {
  return screen.container.queryAll((element) => element.type === type);
}

function getProps(type: string) {
  return getElements(type).map((element) => element.props);
}

/** Returns MapView's props, without its children, handlers and initial camera. */
function getMapViewOptions() {
  const entries = Object.entries(getProps("MapView")[0]);
  return Object.fromEntries(
    entries.filter(([name]) => !/^(on[A-Z]|children|initialCamera)/.test(name)),
  );
}

function getRenderedProps(type: string) {
  return recordRender.mock.calls.filter(([name]) => name === type).map(([, props]) => props);
}

/** Renders a map that is laid out and ready, and returns a function that changes its props. */
async function renderMap(overrides: Partial<MapRendererProps> = {}) {
  const props = buildMapProps(overrides);
  await render(<NativeMapView {...props} />);
  await fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: VIEWPORT } });
  await fireEvent(getElements("MapView")[0], "mapReady");
  recordRender.mockClear();
  return (changes: Partial<MapRendererProps>) =>
    screen.rerender(<NativeMapView {...props} {...changes} />);
}

test("draws the tiles first", async () => {
  await renderMap();

  expect(getElements("MapView")[0].children[0]).toBe(getElements("UrlTile")[0]);
});

test("draws a closure in purple with its holes", async () => {
  const boundary = buildRing(-900, -900, 900, 900);
  const hole = buildRing(0, 0, 100, 100);

  await renderMap({ closures: [buildClosure(boundary, hole)] });

  expect(getProps("Polygon")).toContainEqual({
    coordinates: convertPath(boundary),
    holes: [convertPath(hole)],
    fillColor: MAP_COLORS.closureFill,
    strokeColor: "#7e22ce",
    strokeWidth: 2.5,
  });
});

test("dims the terrain below the closures", async () => {
  await renderMap({ closures: [buildClosure(buildRing(0, 0, 900, 900))], isDimmed: true });

  const fillColors = getProps("Polygon").map((props) => props.fillColor);
  expect(fillColors).toEqual([MAP_COLORS.background, MAP_COLORS.dimming, MAP_COLORS.closureFill]);
});

test("reports a pressed pin", async () => {
  const onPinPress = jest.fn();
  await renderMap({ pins: [HILL], onPinPress });

  await fireEvent.press(screen.getByRole("button", { name: HILL.label }));

  expect(onPinPress).toHaveBeenCalledWith(HILL.id);
});

test("zooms in on a pressed cluster until it splits", async () => {
  await renderMap({
    pins: [buildPin("Wash 1", ORIGIN), buildPin("Wash 2", buildPosition(100, 0))],
  });

  await fireEvent.press(screen.getByRole("button", { name: "2 places" }));

  expect(mapViewHandle.animateCamera).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole("button", { name: /^Wash/ })).toHaveLength(2);
});

test("reports the position of a long press", async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });

  await fireEvent(getElements("MapView")[0], "longPress", {
    nativeEvent: { coordinate: convertToLatLng(ORIGIN) },
  });

  expect(onLongPress).toHaveBeenCalledWith(ORIGIN);
});

test("reports a drag", async () => {
  const onPan = jest.fn();
  await renderMap({ onPan });

  await fireEvent(getElements("MapView")[0], "panDrag");

  expect(onPan).toHaveBeenCalledTimes(1);
});

test.each(["northUp", "follow", "courseUp"] as const)(
  "100 fixes re-render no place pin in %s mode",
  async (cameraMode) => {
    const updateProps = await renderMap({ pins: [HILL], cameraMode, rider: buildRider() });
    const positions = buildPositions(100);

    for (const [fixIndex, position] of positions.entries()) {
      await updateProps({
        rider: buildRider({ ...position, headingDeg: fixIndex }),
        onPinPress: jest.fn(),
      });
    }

    const renderedCoordinates = getRenderedProps("Marker").map((props) => props.coordinate);
    expect(renderedCoordinates).toContainEqual(convertToLatLng(positions[99]));
    expect(renderedCoordinates).not.toContainEqual(convertToLatLng(HILL));
    expect(screen.getByRole("button", { name: HILL.label })).toBeOnTheScreen();
  },
);

test("a fix redraws only the last chunk of a long recording", async () => {
  const positions = buildPositions(5011);
  const line = { id: "ride", style: "recording", positions } as const;
  const updateProps = await renderMap({
    roads: [buildRoad()],
    lines: [{ ...line, positions: positions.slice(0, -1) }],
  });

  await updateProps({ lines: [line] });

  // The casing and the core.
  expect(getRenderedProps("Polyline").map((props) => props.coordinates.length)).toEqual([11, 11]);
});

if (Platform.OS === "android") {
  describe("Google Maps", () => {
    test("shows no map of its own", async () => {
      await renderMap();

      expect(getMapViewOptions()).toEqual({
        style: expect.anything(),
        provider: "google",
        mapType: "none",
        toolbarEnabled: false,
        moveOnMarkerPress: false,
        rotateEnabled: false,
        pitchEnabled: false,
        showsCompass: false,
      });
    });

    test("gets overzoomed tiles below the polygons", async () => {
      await renderMap();

      expect(getProps("UrlTile")).toEqual([
        { urlTemplate: TILE_SOURCE.urlTemplate, tileSize: 512, maximumNativeZ: 14, zIndex: -1 },
      ]);
    });

    test("gets the zoom on its 256 pt scale", async () => {
      await renderMap();

      expect(mapViewHandle.setCamera).toHaveBeenLastCalledWith({ ...TOP_DOWN_CAMERA, zoom: 14 });
    });

    test("is moved back when it comes to rest past the zoom limit", async () => {
      await renderMap();
      mapViewHandle.getCamera.mockResolvedValue({
        center: convertToLatLng(ORIGIN),
        heading: 0,
        zoom: 21,
      });

      await fireEvent(getElements("MapView")[0], "regionChangeComplete");

      expect(mapViewHandle.animateCamera).toHaveBeenCalledWith(
        { ...TOP_DOWN_CAMERA, zoom: 18 },
        { duration: 300 },
      );
    });

    test("stops redrawing a marker after its first draw", async () => {
      await renderMap({ pins: [HILL] });

      await act(() => jest.advanceTimersByTime(MARKER_REDRAW_MS));

      expect(getProps("Marker").map((props) => props.tracksViewChanges)).toEqual([false, false]);
    });

    test("redraws a pin whose color changes", async () => {
      const updateProps = await renderMap({ pins: [HILL] });
      await act(() => jest.advanceTimersByTime(MARKER_REDRAW_MS));

      await updateProps({ pins: [{ ...HILL, color: "#dc2626" }] });

      expect(getProps("Marker").filter((props) => props.tracksViewChanges)).toMatchObject([
        { title: HILL.label },
      ]);
    });

    test("rotates the heading cone as a flat marker", async () => {
      await renderMap({ rider: buildRider({ headingDeg: 135 }) });

      expect(getProps("Marker")[0]).toMatchObject({
        flat: true,
        rotation: 135,
        anchor: { x: 0.5, y: 0.5 },
      });
    });
  });
} else {
  describe("Apple Maps", () => {
    test("is the default provider, with a zoom range", async () => {
      await renderMap();

      expect(getMapViewOptions()).toEqual({
        style: expect.anything(),
        showsPointsOfInterests: false,
        cameraZoomRange: {
          minCenterCoordinateDistance: expect.closeTo(708, 0),
          maxCenterCoordinateDistance: expect.closeTo(40_075_017, 0),
        },
        rotateEnabled: true,
        pitchEnabled: false,
        showsCompass: false,
      });
    });

    test("gets overzoomed tiles in place of its own map", async () => {
      await renderMap();

      expect(getProps("UrlTile")).toEqual([
        {
          urlTemplate: TILE_SOURCE.urlTemplate,
          tileSize: 512,
          maximumNativeZ: 14,
          shouldReplaceMapContent: true,
        },
      ]);
    });

    test("gets the zoom as an altitude", async () => {
      await renderMap();

      // 760 pt * 8.013 m/pt / (2 * tan(15°))
      expect(mapViewHandle.setCamera).toHaveBeenLastCalledWith({
        ...TOP_DOWN_CAMERA,
        altitude: expect.closeTo(11_364, 0),
      });
    });

    test("halves the measured altitude to zoom in one level", async () => {
      const ref = createRef<MapViewHandle>();
      await renderMap({ ref });
      mapViewHandle.getCamera.mockResolvedValue({
        center: convertToLatLng(ORIGIN),
        heading: 0,
        altitude: 9000,
      });
      mapViewHandle.coordinateForPoint.mockImplementation(({ x }) =>
        convertToLatLng(buildPosition(x * 8, 0)),
      );
      await fireEvent(getElements("MapView")[0], "regionChangeComplete");

      await act(() => ref.current?.zoomBy(1));

      expect(mapViewHandle.animateCamera.mock.lastCall[0].altitude).toBeCloseTo(4500);
    });

    test("points the heading cone up in course-up mode", async () => {
      await renderMap({ cameraMode: "courseUp", rider: buildRider({ headingDeg: 135 }) });

      expect(getProps("View").map((props) => props.style)).toContainEqual({
        transform: [{ rotate: "0deg" }],
      });
    });
  });
}
