import { memo, type ReactElement } from "react";
import { Polygon } from "react-native-maps";
import { CLOSURE_STROKE_WIDTH, getClosureStrokeColor, getRoadStrokes, MAP_COLORS } from "../styles";
import type { MapViewProps } from "../types";
import { convertPath } from "./coordinates";
import { StrokedPath } from "./Polylines";
import { TerrainDimming } from "./Terrain";

interface AreaShapesProps extends Pick<MapViewProps, "closures" | "roads" | "isDimmed"> {
  strokeScale: number;
}

/** The shapes that do not change during a ride. */
export const AreaShapes = memo(function AreaShapes({
  closures,
  roads,
  isDimmed,
  strokeScale,
}: AreaShapesProps): ReactElement {
  return (
    <>
      {isDimmed && <TerrainDimming />}
      {closures.map(({ id, polygon: [boundary = [], ...holes] }) => (
        <Polygon
          key={id}
          coordinates={convertPath(boundary)}
          holes={holes.map(convertPath)}
          fillColor={MAP_COLORS.closureFill}
          strokeColor={getClosureStrokeColor(isDimmed)}
          strokeWidth={CLOSURE_STROKE_WIDTH * strokeScale}
        />
      ))}
      {roads.flatMap(({ id, kind, paths }) =>
        paths.map((path, pathIndex) => (
          <StrokedPath
            key={`${id}:${pathIndex}`}
            coordinates={convertPath(path)}
            strokes={getRoadStrokes(kind, strokeScale)}
          />
        )),
      )}
    </>
  );
});
