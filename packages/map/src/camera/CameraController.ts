import type { Bounds } from "@slipface/shared/geo";
import type { CameraTarget, MapRendererProps } from "../types";
import {
  arePosesClose,
  clampPose,
  computeCameraLimits,
  computeFocusPosition,
  createFocusedPose,
  fitBounds,
  resolveCameraTarget,
} from "./poses";
import { clampNumber, computeMetersPerPoint, type CameraPose, type Viewport } from "./projection";

const CAMERA_ANIMATION_MS = 300;
/** Following pauses this long after a gesture or a move, which gives the app time to change mode. */
export const GESTURE_TIMEOUT_MS = 1500;
/** Following that starts below MIN_FOLLOW_START_ZOOM zooms in to FOLLOW_ZOOM. */
const MIN_FOLLOW_START_ZOOM = 11;
const FOLLOW_ZOOM = 13;
/** Leaves room for the labels of an expanded cluster's outermost pins. */
const CLUSTER_ZOOM_MARGIN = 0.5;
const INVISIBLE_CHANGE = { distance: 0.5, headingDeg: 0.5 };
/** Labels keep their layout until the camera has moved farther than this. */
export const LAYOUT_TOLERANCE = { distance: 12, headingDeg: 2 };

export interface CameraInputs extends Pick<
  MapRendererProps,
  "tileSource" | "initialCamera" | "cameraMode" | "rider" | "onPan" | "onCameraChange"
> {
  /** Compared by identity. */
  viewport: Viewport;
}

/** Moves a renderer's camera. A `durationMs` of 0 jumps. */
export type ApplyPose = (pose: CameraPose, durationMs: number) => void;

/** Decides where the camera goes. A renderer applies its poses, and reports gestures and rests. */
export class CameraController {
  private inputs: CameraInputs;
  private applyPose: ApplyPose | null = null;
  /** Where the camera is, or where its current animation ends. */
  private pose: CameraPose;
  private layoutPose: CameraPose;
  /** What the app last asked to see. It extends the camera's limits beyond the tiles. */
  private target: CameraTarget;
  /** While true, a change of viewport fits `target` again. */
  private isOnTarget = true;
  private isFollowing = false;
  private hasGestureMovedCamera = false;
  private lastGestureTimeMs = -Infinity;
  private followResumeTimeMs = 0;
  private readonly layoutListeners = new Set<() => void>();

  constructor(inputs: CameraInputs) {
    this.inputs = inputs;
    this.target = inputs.initialCamera;
    this.pose = resolveCameraTarget(this.target, inputs.viewport);
    this.layoutPose = this.pose;
  }

  /** Connects a renderer that is ready for commands. */
  attachRenderer(applyPose: ApplyPose): void {
    this.applyPose = applyPose;
    this.moveToPose(this.pose, 0);
  }

  setInputs(inputs: CameraInputs): void {
    const previous = this.inputs;
    this.inputs = inputs;
    if (inputs.viewport !== previous.viewport && this.isOnTarget) {
      this.moveToPose(resolveCameraTarget(this.target, inputs.viewport), 0);
    }

    const hasModeChanged = inputs.cameraMode !== previous.cameraMode;
    if (inputs.cameraMode === "northUp") {
      this.isFollowing = false;
      // After a gesture, handleRest turns the map back to north.
      if (hasModeChanged && !this.isGestureRecent()) this.correctPose();
    } else if (hasModeChanged || Date.now() >= this.followResumeTimeMs) {
      this.followRider();
    }
  }

  readonly moveCamera = (target: CameraTarget): void => {
    this.target = target;
    this.isOnTarget = true;
    this.pauseFollowing();
    this.moveToPose(resolveCameraTarget(target, this.inputs.viewport));
  };

  readonly zoomBy = (zoomDelta: number): void => {
    const { tileSource, viewport } = this.inputs;
    const { minZoom, maxZoom } = computeCameraLimits(tileSource, this.target, viewport);
    const zoom = clampNumber(this.pose.zoom + zoomDelta, minZoom, maxZoom);
    const focus = computeFocusPosition(this.pose, viewport);
    this.isOnTarget = false;
    this.moveToPose(createFocusedPose(focus, { zoom, headingDeg: this.pose.headingDeg }, viewport));
  };

  /** Zooms to a cluster's pins, at least far enough to split it. Like a drag, this ends following. */
  readonly expandCluster = (cluster: { bounds: Bounds; expansionZoom: number }): void => {
    const { center, zoom } = fitBounds(cluster.bounds, this.inputs.viewport);
    this.handleGesture();
    this.moveCamera({ center, zoom: Math.max(zoom - CLUSTER_ZOOM_MARGIN, cluster.expansionZoom) });
  };

  /** Call for every event of a drag, a pinch or a double tap. */
  readonly handleGesture = (): void => {
    const isGestureStart = !this.isGestureRecent();
    this.lastGestureTimeMs = Date.now();
    this.isOnTarget = false;
    this.hasGestureMovedCamera = true;
    this.pauseFollowing();
    if (isGestureStart) this.inputs.onPan?.();
  };

  /** Call with the renderer's pose whenever its camera stops. */
  readonly handleRest = (pose: CameraPose): void => {
    // A fix that interrupts an animation causes a rest at an intermediate zoom, which must not persist.
    if (this.isFollowing && !this.hasGestureMovedCamera) return;
    this.setPose(pose);
    this.correctPose();
  };

  readonly getLayoutPose = (): CameraPose => this.layoutPose;

  readonly subscribeToLayoutPose = (listener: () => void): (() => void) => {
    this.layoutListeners.add(listener);
    return () => this.layoutListeners.delete(listener);
  };

  private isGestureRecent(): boolean {
    return Date.now() - this.lastGestureTimeMs < GESTURE_TIMEOUT_MS;
  }

  private pauseFollowing(): void {
    this.followResumeTimeMs = Date.now() + GESTURE_TIMEOUT_MS;
  }

  private followRider(): void {
    const { rider, cameraMode, viewport } = this.inputs;
    this.lastGestureTimeMs = -Infinity;
    this.followResumeTimeMs = 0;
    if (!rider) return;

    const shouldZoomIn = !this.isFollowing && this.pose.zoom < MIN_FOLLOW_START_ZOOM;
    const zoom = shouldZoomIn ? FOLLOW_ZOOM : this.pose.zoom;
    const headingDeg = cameraMode === "courseUp" ? (rider.headingDeg ?? this.pose.headingDeg) : 0;
    this.isFollowing = true;
    this.isOnTarget = false;
    this.target = { center: rider, zoom };
    this.moveIfVisible(createFocusedPose(rider, { zoom, headingDeg }, viewport));
  }

  /** Returns the camera to its limits and, unless it is course-up, to north. */
  private correctPose(): void {
    const { tileSource, cameraMode, viewport } = this.inputs;
    const headingDeg = cameraMode === "courseUp" ? this.pose.headingDeg : 0;
    const focus = computeFocusPosition(this.pose, viewport);
    const rotatedPose = createFocusedPose(focus, { zoom: this.pose.zoom, headingDeg }, viewport);
    const limits = computeCameraLimits(tileSource, this.target, viewport);
    this.moveIfVisible(clampPose(rotatedPose, limits, viewport));
  }

  private moveIfVisible(pose: CameraPose): void {
    if (!arePosesClose(pose, this.pose, INVISIBLE_CHANGE)) this.moveToPose(pose);
  }

  private moveToPose(pose: CameraPose, durationMs = CAMERA_ANIMATION_MS): void {
    this.hasGestureMovedCamera = false;
    this.setPose(pose);
    this.applyPose?.(pose, durationMs);
  }

  private setPose(pose: CameraPose): void {
    this.pose = pose;
    const center = computeFocusPosition(pose, this.inputs.viewport);
    const metersPerPoint = computeMetersPerPoint(pose.zoom, center.lat);
    this.inputs.onCameraChange?.({ center, zoom: pose.zoom, metersPerPoint });

    if (arePosesClose(pose, this.layoutPose, LAYOUT_TOLERANCE)) return;
    this.layoutPose = pose;
    for (const listener of this.layoutListeners) listener();
  }
}
