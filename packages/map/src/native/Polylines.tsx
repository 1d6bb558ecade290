import { memo, type ReactElement } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polyline, type LatLng } from "react-native-maps";
import { isShallowEqual } from "../isShallowEqual";
import { LINE_STROKES, type StrokeStyle } from "../styles";
import type { MapLine } from "../types";
import { convertToLatLng } from "./coordinates";

/** A line is drawn in chunks, so that a new fix sends the native view only the last one. */
const CHUNK_SEGMENT_COUNT = 500;

/** Google measures dashes in pixels, and MapKit in points. */
function convertDashLength(length: number): number {
  return Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(length) : length;
}

interface StrokedPathProps {
  coordinates: LatLng[];
  strokes: readonly StrokeStyle[];
}

export function StrokedPath({ coordinates, strokes }: StrokedPathProps): ReactElement[] {
  return strokes.map((stroke) => (
    <Polyline
      key={stroke.zIndex}
      coordinates={coordinates}
      strokeColor={stroke.color}
      strokeWidth={stroke.width}
      lineCap={stroke.lineCap}
      lineDashPattern={stroke.lineDash?.map(convertDashLength)}
      zIndex={stroke.zIndex}
    />
  ));
}

type LineProps = Omit<MapLine, "id">;

const LineChunk = memo(
  function LineChunk({ positions, style }: LineProps): ReactElement {
    return (
      <StrokedPath coordinates={positions.map(convertToLatLng)} strokes={LINE_STROKES[style]} />
    );
  },
  (previous, next) =>
    previous.style === next.style && isShallowEqual(previous.positions, next.positions),
);

export const ChunkedLine = memo(function ChunkedLine({
  positions,
  style,
}: LineProps): ReactElement[] {
  const chunks: ReactElement[] = [];
  for (let startIndex = 0; startIndex < positions.length - 1; startIndex += CHUNK_SEGMENT_COUNT) {
    const chunkPositions = positions.slice(startIndex, startIndex + CHUNK_SEGMENT_COUNT + 1);
    chunks.push(<LineChunk key={startIndex} positions={chunkPositions} style={style} />);
  }
  return chunks;
});
