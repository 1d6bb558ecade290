// Connects the host to the page's real message receiver. OpenLayers itself needs a browser, and is
// covered by tests/e2e/map.spec.ts.
import { act, render, renderHook } from "@testing-library/react-native";
import { createRef } from "react";
import type { MapLine, MapRendererProps, MapViewHandle } from "../src";
import { OpenLayersMapView } from "../src/openlayers";
import OpenLayersPage from "../src/openlayers/OpenLayersPage";
import { useMessageReceiver } from "../src/openlayers/useMessageReceiver";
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
} from "./support/builders";

jest.mock("../src/openlayers/OpenLayersPage", () => jest.fn(() => null));

const TRACK: MapLine = { id: "track", style: "track", positions: buildPositions(5000) };
const SCENE = buildMapProps({
  closures: [buildClosure(buildRing(0, 0, 900, 900))],
  roads: [buildRoad()],
  pins: [buildPin("Oldsmobile Hill", ORIGIN)],
  lines: [TRACK],
  rider: buildRider({ headingDeg: null }),
});

function getPageProps() {
  return jest.mocked(OpenLayersPage).mock.lastCall[0];
}

/** Renders the host, and returns a function that changes its props. */
async function renderHost(overrides: Partial<MapRendererProps> = {}) {
  const { rerender } = await render(<OpenLayersMapView {...SCENE} {...overrides} />);
  return (changes: Partial<MapRendererProps>) =>
    rerender(<OpenLayersMapView {...SCENE} {...changes} />);
}

async function loadPage() {
  const { result } = await renderHook(useMessageReceiver);
  const map = { zoomBy: jest.fn(), moveCamera: jest.fn() };
  const receiveMessage = jest.fn(result.current.receiveMessage);
  result.current.mapRef.current = map;
  getPageProps().ref.current = { receiveMessage };
  await act(() => getPageProps().onReady());
  receiveMessage.mockClear();
  return {
    map,
    getScene: () => result.current.scene,
    getReceivedText: () => receiveMessage.mock.calls.join(""),
  };
}

test("the scene survives the JSON round trip", async () => {
  await renderHost();

  const page = await loadPage();

  expect(page.getScene()).toStrictEqual(SCENE);
});

test("a fix does not render the DOM component, which would resend its props", async () => {
  const updateProps = await renderHost();

  await updateProps({ rider: buildRider(), onPan: jest.fn() });

  expect(OpenLayersPage).toHaveBeenCalledTimes(1);
});

test("a fix sends only the rider", async () => {
  const updateProps = await renderHost();
  const page = await loadPage();
  const rider = buildRider(buildPosition(5, 0));

  await updateProps({
    rider,
    lines: [{ ...TRACK }],
    pins: [...SCENE.pins],
    padding: { ...SCENE.padding },
  });

  expect(JSON.parse(page.getReceivedText())).toEqual({ type: "updateScene", update: { rider } });
});

test.each([
  ["grows", [...TRACK.positions, buildPosition(0, 50)]],
  ["loses its start", [buildPosition(0, 50), ...TRACK.positions.slice(10)]],
  ["loses its end", TRACK.positions.slice(0, -10)],
  ["becomes empty", []],
])("a track that %s is updated without being resent", async (_, positions) => {
  const updateProps = await renderHost();
  const page = await loadPage();

  await updateProps({ lines: [{ ...TRACK, positions }] });

  expect(page.getScene().lines).toEqual([{ ...TRACK, positions }]);
  expect(page.getReceivedText().length).toBeLessThan(300);
});

test("the page's pins and track keep their identity when another line changes", async () => {
  const updateProps = await renderHost();
  const page = await loadPage();
  const { pins, lines } = page.getScene();

  await updateProps({
    lines: [TRACK, { id: "guidance", style: "guidance", positions: buildPositions(2) }],
  });

  expect(page.getScene().pins).toBe(pins);
  expect(page.getScene().lines[0].positions).toBe(lines[0].positions);
});

test("a reloaded page receives the current scene", async () => {
  const updateProps = await renderHost();
  await loadPage();
  await updateProps({ isDimmed: true });

  const reloadedPage = await loadPage();

  expect(reloadedPage.getScene()).toEqual({ ...SCENE, isDimmed: true });
});

test("a camera command waits for the page to load", async () => {
  const ref = createRef<MapViewHandle>();
  await renderHost({ ref });
  ref.current?.moveCamera({ center: ORIGIN, zoom: 15 });

  const page = await loadPage();

  expect(page.map.moveCamera).toHaveBeenCalledWith({ center: ORIGIN, zoom: 15 });
});

test("the page's events reach the latest callback", async () => {
  const updateProps = await renderHost({ onPinPress: jest.fn() });
  const onPinPress = jest.fn();
  await updateProps({ onPinPress });

  getPageProps().onPinPress("camp");

  expect(onPinPress).toHaveBeenCalledWith("camp");
});
