import {
  CLOSURE_STROKE_WIDTH,
  LINE_STROKES,
  MAP_COLORS,
  ROAD_STROKES,
  type StrokeStyle,
} from "@slipface/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";
import { BasemapDescription } from "../../components/map/BasemapDescription";
import { CAMP_PIN, CATEGORY_PINS, ESSENTIAL_PIN } from "../../components/map/mapPins";
import { PinBadge, Sheet, Text } from "../../components/ui";
import { useTheme } from "../../providers/ThemeProvider";
import { WAYPOINT_PIN_COLORS } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";

const SYMBOL_SIZE = 32;
const MIN_ENTRY_WIDTH = 150;
const STEEP_FACE_COLOR = "#c4622d";

function TerrainSwatch({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={6} fill="#e2c79b" />
      {children}
    </Svg>
  );
}

function LineSwatch({ strokes }: { strokes: readonly StrokeStyle[] }): ReactNode {
  return (
    <TerrainSwatch>
      {strokes.map(({ color, width, lineDash, zIndex }) => (
        <Line
          key={zIndex}
          x1={0}
          y1={16}
          x2={32}
          y2={16}
          stroke={color}
          strokeWidth={width}
          strokeDasharray={lineDash}
        />
      ))}
    </TerrainSwatch>
  );
}

const LEGEND_ENTRIES = [
  {
    name: "closure",
    symbol: (
      <TerrainSwatch>
        <Rect
          transform="translate(1.5 1.5)"
          width={29}
          height={29}
          rx={5}
          fill={MAP_COLORS.closureFill}
          stroke={MAP_COLORS.closureStroke}
          strokeWidth={CLOSURE_STROKE_WIDTH}
        />
      </TerrainSwatch>
    ),
  },
  {
    name: "steepFace",
    symbol: (
      <TerrainSwatch>
        <Path d="M9 4 Q28 13 17 29 Q19 15 9 4" fill={STEEP_FACE_COLOR} />
      </TerrainSwatch>
    ),
  },
  {
    name: "rider",
    symbol: (
      <TerrainSwatch>
        <Circle
          cx={16}
          cy={16}
          r={8}
          fill={MAP_COLORS.rider}
          stroke={MAP_COLORS.outline}
          strokeWidth={3}
        />
      </TerrainSwatch>
    ),
  },
  { name: "camp", symbol: <PinBadge {...CAMP_PIN} /> },
  { name: "essential", symbol: <PinBadge {...ESSENTIAL_PIN} /> },
  { name: "campground", symbol: <PinBadge {...CATEGORY_PINS.camp} /> },
  { name: "poi", symbol: <PinBadge {...CATEGORY_PINS.poi} /> },
  { name: "ranger", symbol: <PinBadge {...CATEGORY_PINS.ranger} /> },
  { name: "vendor", symbol: <PinBadge {...CATEGORY_PINS.vendor} /> },
  { name: "waypoint", symbol: <PinBadge icon="map-marker" color={WAYPOINT_PIN_COLORS.orange} /> },
  { name: "recording", symbol: <LineSwatch strokes={LINE_STROKES.recording} /> },
  { name: "track", symbol: <LineSwatch strokes={LINE_STROKES.track} /> },
  { name: "guidance", symbol: <LineSwatch strokes={LINE_STROKES.guidance} /> },
  { name: "gap", symbol: <LineSwatch strokes={LINE_STROKES.gap} /> },
  { name: "road", symbol: <LineSwatch strokes={ROAD_STROKES.highway} /> },
  { name: "railway", symbol: <LineSwatch strokes={ROAD_STROKES.railway} /> },
] as const;

export function LegendSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  return (
    <Sheet title={t("map.legend.title")} onClose={onClose}>
      <View style={styles.entries}>
        {LEGEND_ENTRIES.map(({ name, symbol }) => (
          <View key={name} style={[styles.entry, { flexBasis: MIN_ENTRY_WIDTH * fontScale }]}>
            <View aria-hidden>{symbol}</View>
            <Text variant="captionStrong" style={styles.label}>
              {t(`map.legend.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <BasemapDescription />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  entry: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  label: { flex: 1 },
});
