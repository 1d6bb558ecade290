import type { ReactElement } from "react";
import Svg, { Text, type TextProps } from "react-native-svg";
import { MAP_COLORS } from "../styles";
import type { MapLabel } from "./labelSpace";
import { LABEL_FONT_SIZE, LABEL_LINE_HEIGHT } from "./labelText";

const HALO_WIDTH = 3.5;
/** Room around the text for the halo, and for error in the estimated width. */
const MARGIN_X = 10;
const MARGIN_Y = 3;
const BASELINE_OFFSET = 12;

const LIGHT_COLORS = { pin: MAP_COLORS.ink, closure: "#581c87", road: "#44403c", halo: "#ffffff" };
const DIMMED_COLORS = { pin: "#f5f5f5", closure: "#e9d5ff", road: "#e7e5e4", halo: "#171412" };

interface HaloTextProps extends Pick<MapLabel, "kind" | "text"> {
  isDimmed: boolean;
}

/** Draws a label with SVG, because React Native's Text has no stroke. */
export function HaloText({ kind, text, isDimmed }: HaloTextProps): ReactElement {
  const colors = isDimmed ? DIMMED_COLORS : LIGHT_COLORS;
  const width = text.width + 2 * MARGIN_X;

  function renderLines(paint: TextProps): ReactElement[] {
    return text.lines.map((line, lineIndex) => (
      <Text
        key={lineIndex}
        transform={`translate(${width / 2} ${MARGIN_Y + BASELINE_OFFSET + lineIndex * LABEL_LINE_HEIGHT})`}
        textAnchor="middle"
        fontFamily={kind === "road" ? "Barlow_600SemiBold" : "Barlow_700Bold"}
        fontSize={LABEL_FONT_SIZE}
        {...paint}
      >
        {line}
      </Text>
    ));
  }

  return (
    <Svg width={width} height={text.height + 2 * MARGIN_Y}>
      {renderLines({
        fill: colors.halo,
        stroke: colors.halo,
        strokeWidth: HALO_WIDTH,
        strokeLinejoin: "round",
      })}
      {renderLines({ fill: colors[kind] })}
    </Svg>
  );
}
