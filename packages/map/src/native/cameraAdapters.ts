import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import type MapView from "react-native-maps";
import type { Camera, CameraZoomRange } from "react-native-maps";
import { computeMaxZoom } from "../camera/poses";
import {
  computeMetersPerPoint,
  computePointDistance,
  EQUATOR_LENGTH_M,
  projectPosition,
  TILE_SIZE,
  type CameraPose,
  type Size,
} from "../camera/projection";
import type { TileSource } from "../types";
import { convertFromLatLng, convertToLatLng } from "./coordinates";

/** Converts between our poses and one provider's camera. */
export interface CameraAdapter {
  convertToCamera: (pose: CameraPose, size: Size) => Camera;
  readPose: (map: MapView, size: Size) => Promise<CameraPose>;
}

/** Google's zoom counts 256 pt tiles. */
const GOOGLE_ZOOM_OFFSET = 1;
/** MapKit's vertical field of view is not documented; this estimate is used until it is measured. */
const ESTIMATED_FIELD_OF_VIEW_DEG = 30;
/** Camera altitude divided by the ground distance that the view's height covers. */
const ESTIMATED_ALTITUDE_RATIO =
  0.5 / Math.tan((ESTIMATED_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);

function createTopDownCamera({ center, headingDeg }: CameraPose): Camera {
  return { center: convertToLatLng(center), heading: headingDeg, pitch: 0 };
}

function createPose({ center, heading }: Camera, zoom: number): CameraPose {
  return { center: convertFromLatLng(center), zoom, headingDeg: heading };
}

export function createGoogleCameraAdapter(): CameraAdapter {
  return {
    convertToCamera: (pose) => ({
      ...createTopDownCamera(pose),
      zoom: pose.zoom + GOOGLE_ZOOM_OFFSET,
    }),
    async readPose(map) {
      const camera = await map.getCamera();
      return createPose(camera, (camera.zoom ?? NaN) - GOOGLE_ZOOM_OFFSET);
    },
  };
}

/** MapKit's camera has an altitude instead of a zoom. Each reading calibrates the conversion. */
export function createAppleCameraAdapter(): CameraAdapter {
  let altitudeRatio = ESTIMATED_ALTITUDE_RATIO;
  return {
    convertToCamera(pose, { height }) {
      const groundHeightM = computeMetersPerPoint(pose.zoom, pose.center.lat) * height;
      return { ...createTopDownCamera(pose), altitude: groundHeightM * altitudeRatio };
    },
    async readPose(map, { width, height }) {
      // The region of a rotated map is larger than the view, so the scale is measured across the view.
      const [camera, leftEdge, rightEdge] = await Promise.all([
        map.getCamera(),
        map.coordinateForPoint({ x: 0, y: height / 2 }),
        map.coordinateForPoint({ x: width, y: height / 2 }),
      ]);
      const worldWidth = computePointDistance(
        projectPosition(convertFromLatLng(leftEdge)),
        projectPosition(convertFromLatLng(rightEdge)),
      );
      const zoom = Math.log2(width / worldWidth / TILE_SIZE);
      if (camera.altitude && Number.isFinite(zoom)) {
        altitudeRatio =
          camera.altitude / (computeMetersPerPoint(zoom, camera.center.latitude) * height);
      }
      return createPose(camera, zoom);
    },
  };
}

/** Stops an inward pinch on iOS. The outward limit varies, so CameraController enforces it. */
export function computeCameraZoomRange(tileSource: TileSource, { height }: Size): CameraZoomRange {
  const metersPerPoint = computeMetersPerPoint(computeMaxZoom(tileSource), tileSource.bounds.north);
  // The native view reads an omitted distance as 0, so both are set.
  return {
    minCenterCoordinateDistance: metersPerPoint * height * ESTIMATED_ALTITUDE_RATIO,
    maxCenterCoordinateDistance: EQUATOR_LENGTH_M,
  };
}
