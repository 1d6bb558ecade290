import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import { memo, useMemo, type ReactElement } from "react";
import { computeMetersPerPoint } from "../camera/projection";
import type { Camera } from "../camera/useCamera";
import { projectClosure } from "../labels/closureLabels";
import { projectRoad } from "../labels/roadLabels";
import type { MapPin, MapStrings, MapViewProps } from "../types";
import { useStableCallback } from "../useStableCallback";
import { getPinZIndex, MARKER_Z_INDEX, type AnchorComponent } from "./anchor";
import { indexPins } from "./clustering";
import { ClusterMarker } from "./ClusterMarker";
import { LabelMarker } from "./LabelMarker";
import { layOutMarkers } from "./layOutMarkers";
import { RIDER_DIAMETER } from "./markerSizes";
import { PinMarker } from "./PinMarker";
import { RiderMarker } from "./RiderMarker";

interface MapMarkersProps {
  Anchor: AnchorComponent;
  camera: Camera;
  mapProps: MapViewProps;
}

function isRiderCovered(rider: LatLon, pins: readonly MapPin[], zoom: number): boolean {
  const radiusM = (RIDER_DIAMETER / 2) * computeMetersPerPoint(zoom, rider.lat);
  return pins.some(
    (pin) => getPinZIndex(pin) > MARKER_Z_INDEX.rider && computeDistanceM(pin, rider) < radiusM,
  );
}

/** Every marker and label of a map, for either renderer. */
export function MapMarkers({ Anchor, camera, mapProps }: MapMarkersProps): ReactElement {
  const { pins, closures, roads, rider, cameraMode, isDimmed, strings } = mapProps;
  const onPinPress = useStableCallback(mapProps.onPinPress);
  const courseDeg = cameraMode === "courseUp" ? rider?.headingDeg : null;
  return (
    <>
      <FeatureMarkers
        Anchor={Anchor}
        camera={camera}
        pins={pins}
        closures={closures}
        roads={roads}
        controlRectangles={mapProps.controlRectangles}
        isDimmed={isDimmed}
        closureCaption={strings.closureCaption}
        closureCaptionsById={strings.closureCaptionsById}
        clusterSuffix={strings.clusterSuffix}
        onPinPress={onPinPress}
      />
      {rider && (
        <RiderMarker
          Anchor={Anchor}
          rider={rider}
          mapHeadingDeg={courseDeg ?? camera.layoutPose.headingDeg}
          isCovered={isRiderCovered(rider, pins, camera.layoutPose.zoom)}
          accessibilityLabel={strings.rider}
        />
      )}
    </>
  );
}

interface FeatureMarkersProps
  extends
    Pick<MapViewProps, "pins" | "closures" | "roads" | "controlRectangles" | "isDimmed">,
    Omit<MapStrings, "rider">,
    Omit<MapMarkersProps, "mapProps"> {
  onPinPress: (pinId: string) => void;
}

/** The markers that do not depend on the rider. */
const FeatureMarkers = memo(function FeatureMarkers(props: FeatureMarkersProps): ReactElement {
  const {
    Anchor,
    camera,
    closureCaption,
    closureCaptionsById,
    clusterSuffix,
    controlRectangles,
    isDimmed,
    onPinPress,
  } = props;
  const queryPins = useMemo(() => indexPins(props.pins), [props.pins]);
  const closures = useMemo(
    () =>
      props.closures.map((closure) =>
        projectClosure(closure, closureCaptionsById?.[closure.id] ?? closureCaption),
      ),
    [props.closures, closureCaption, closureCaptionsById],
  );
  const roads = useMemo(() => props.roads.map(projectRoad), [props.roads]);
  const sources = { queryPins, closures, roads, controlRectangles };
  const layout = layOutMarkers(sources, camera.layoutPose, camera.viewport);

  return (
    <>
      {layout.labels.map((label) => (
        <LabelMarker
          key={`${label.kind}:${label.featureId}`}
          {...label}
          Anchor={Anchor}
          isDimmed={isDimmed}
          onPinPress={onPinPress}
        />
      ))}
      {layout.clusters.map((cluster) => (
        <ClusterMarker
          key={cluster.id}
          Anchor={Anchor}
          cluster={cluster}
          suffix={clusterSuffix}
          onPress={camera.controller.expandCluster}
        />
      ))}
      {layout.pins.map((pin) => (
        <PinMarker key={pin.id} Anchor={Anchor} pin={pin} onPress={onPinPress} />
      ))}
    </>
  );
});
