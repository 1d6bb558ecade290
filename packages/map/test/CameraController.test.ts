import { computeBounds, offsetPosition, type LatLon } from "@slipface/shared/geo";
import {
  CameraController,
  GESTURE_TIMEOUT_MS,
  type CameraInputs,
} from "../src/camera/CameraController";
import type { CameraPose } from "../src/camera/projection";
import {
  buildMapProps,
  buildPosition,
  buildRider,
  getScreenPoint,
  ORIGIN,
  TILE_SOURCE,
  VIEWPORT,
} from "./support/builders";

const OUTSIDE_TILES = buildPosition(-250_000, 100_000);
const PADDED_VIEWPORT = { ...VIEWPORT, padding: { top: 60, right: 0, bottom: 300, left: 0 } };
const PADDED_FOCUS = { x: expect.closeTo(195), y: expect.closeTo(260) };

function createCamera(overrides: Partial<CameraInputs> = {}) {
  let inputs: CameraInputs = { ...buildMapProps(), viewport: VIEWPORT, ...overrides };
  const applyPose = jest.fn();
  const controller = new CameraController(inputs);
  controller.setInputs(inputs);
  controller.attachRenderer(applyPose);
  return {
    controller,
    applyPose,
    getPose: (): CameraPose => applyPose.mock.lastCall[0],
    updateInputs(changes: Partial<CameraInputs>) {
      inputs = { ...inputs, ...changes };
      controller.setInputs(inputs);
    },
  };
}

function matchPosition({ lat, lon }: LatLon) {
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

describe("targets", () => {
  test("fits the whole area on a 320 pt screen", () => {
    const viewport = { ...VIEWPORT, width: 320 };
    const { west, east } = TILE_SOURCE.bounds;

    const pose = createCamera({
      viewport,
      initialCamera: { bounds: TILE_SOURCE.bounds },
    }).getPose();

    expect(getScreenPoint({ lat: 33, lon: west }, pose, viewport).x).toBeCloseTo(16);
    expect(getScreenPoint({ lat: 33, lon: east }, pose, viewport).x).toBeCloseTo(304);
  });

  test("fits a single position at a finite zoom", () => {
    const camera = createCamera({ initialCamera: { bounds: computeBounds([ORIGIN]) } });

    expect(camera.getPose().zoom).toBe(15);
  });

  test("centers the target again when the padding changes", () => {
    const camera = createCamera();

    camera.updateInputs({ viewport: PADDED_VIEWPORT });

    expect(getScreenPoint(ORIGIN, camera.getPose())).toEqual(PADDED_FOCUS);
  });

  test("stays where it was dragged when the padding changes", () => {
    const camera = createCamera();
    camera.controller.handleGesture();

    camera.updateInputs({ viewport: PADDED_VIEWPORT });

    expect(camera.applyPose).toHaveBeenCalledTimes(1);
  });

  test("reports the scale", () => {
    const onCameraChange = jest.fn();

    createCamera({ onCameraChange });

    // 40,075,017 m * cos(33°) / (512 * 2^13)
    expect(onCameraChange.mock.lastCall[0].metersPerPoint).toBeCloseTo(8.013, 3);
  });
});

describe("limits", () => {
  test("zooms three levels past the tiles and no farther", () => {
    const camera = createCamera();

    camera.controller.zoomBy(10);

    expect(camera.getPose().zoom).toBe(17);
  });

  test("zooms out until the whole area fits and no farther", () => {
    const expectedZoom = createCamera({ initialCamera: { bounds: TILE_SOURCE.bounds } }).getPose()
      .zoom;
    const camera = createCamera();

    camera.controller.zoomBy(-10);

    expect(camera.getPose().zoom).toBe(expectedZoom);
  });

  test("returns to the edge of the tiles after a drag past it", () => {
    const camera = createCamera();

    camera.controller.handleRest({ center: { lat: 33, lon: -116 }, zoom: 13, headingDeg: 0 });

    expect(camera.getPose().center).toEqual(matchPosition({ lat: 33, lon: -115.4 }));
  });

  test("stays on a fitted track outside the tiles", () => {
    const camera = createCamera();
    const track = [offsetPosition(OUTSIDE_TILES, -900, 0), offsetPosition(OUTSIDE_TILES, 900, 0)];
    camera.controller.moveCamera({ bounds: computeBounds(track) });

    camera.controller.handleRest(camera.getPose());

    expect(camera.getPose().center).toEqual(matchPosition(OUTSIDE_TILES));
  });

  test("stays with a rider outside the tiles when following ends", () => {
    const camera = createCamera({ cameraMode: "follow", rider: buildRider(OUTSIDE_TILES) });

    camera.updateInputs({ cameraMode: "northUp" });
    camera.controller.handleRest(camera.getPose());

    expect(camera.getPose().center).toEqual(matchPosition(OUTSIDE_TILES));
  });
});

describe("following", () => {
  const following = { cameraMode: "follow", rider: buildRider() } as const;
  const courseUp = { cameraMode: "courseUp", rider: buildRider({ headingDeg: 90 }) } as const;
  const movedRider = buildRider(buildPosition(100, 0));

  test("zooms in when it starts from the whole area", () => {
    const camera = createCamera({ ...following, initialCamera: { bounds: TILE_SOURCE.bounds } });

    expect(camera.getPose().zoom).toBe(13);
  });

  test("course-up shows the ground ahead directly above the rider", () => {
    const pose = createCamera({ ...courseUp, viewport: PADDED_VIEWPORT }).getPose();

    expect(getScreenPoint(ORIGIN, pose)).toEqual(PADDED_FOCUS);
    expect(getScreenPoint(buildPosition(800, 0), pose)).toEqual({
      x: PADDED_FOCUS.x,
      y: expect.closeTo(160, 0),
    });
  });

  test("course-up keeps its rotation while the heading is unknown", () => {
    const camera = createCamera(courseUp);

    camera.updateInputs({ rider: { ...movedRider, headingDeg: null } });

    expect(camera.getPose().headingDeg).toBe(90);
  });

  test("turns back to north when course-up ends", () => {
    const camera = createCamera(courseUp);

    camera.updateInputs({ cameraMode: "northUp" });

    expect(camera.getPose().headingDeg).toBe(0);
  });

  test("keeps the requested zoom when a fix interrupts the animation", () => {
    const camera = createCamera(following);
    camera.controller.zoomBy(1);

    camera.controller.handleRest({ center: ORIGIN, zoom: 13.4, headingDeg: 0 });
    camera.updateInputs({ rider: movedRider });

    expect(camera.getPose().zoom).toBe(14);
  });

  test("ignores a fix during a gesture", () => {
    const camera = createCamera(following);
    camera.controller.handleGesture();

    camera.updateInputs({ rider: movedRider });

    expect(camera.getPose().center).toEqual(matchPosition(ORIGIN));
  });

  test("resumes at the pinched zoom if the mode is unchanged after a gesture", () => {
    const camera = createCamera(following);
    camera.controller.handleGesture();
    camera.controller.handleRest({ center: ORIGIN, zoom: 15, headingDeg: 0 });

    jest.advanceTimersByTime(GESTURE_TIMEOUT_MS);
    camera.updateInputs({ rider: movedRider });

    expect(camera.getPose()).toMatchObject({ center: matchPosition(movedRider), zoom: 15 });
  });

  test("keeps a new target when a fix arrives before the mode changes", () => {
    const camera = createCamera(following);
    const center = buildPosition(0, 5000);
    camera.controller.moveCamera({ center, zoom: 14 });

    camera.updateInputs({ rider: movedRider });
    camera.updateInputs({ cameraMode: "northUp" });

    expect(camera.getPose().center).toEqual(matchPosition(center));
  });

  test("calls onPan once for the events of one drag", () => {
    const onPan = jest.fn();
    const { controller } = createCamera({ ...following, onPan });

    controller.handleGesture();
    controller.handleGesture();

    expect(onPan).toHaveBeenCalledTimes(1);
  });
});
