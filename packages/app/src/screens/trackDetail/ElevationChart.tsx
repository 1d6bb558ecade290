import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { Section, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../providers/ThemeProvider";
import type { ElevationProfile, ElevationSample } from "../../services/tracks/elevationProfile";

const CHART_HEIGHT = 112;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 16;
/** Keeps the GPS noise of a flat ride from being stretched to look like dunes. */
const MIN_ALTITUDE_RANGE_M = 20;
/** A drag scrubs the chart once it is this far sideways; until then the panel may scroll. */
const SCRUB_THRESHOLD = 6;
const ACCESSIBILITY_STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface ElevationChartProps {
  profile: ElevationProfile;
  selectedSample: ElevationSample | null;
  onSelectSample: (sample: ElevationSample | null) => void;
}

function computeY({ minAltM, maxAltM }: ElevationProfile, altM: number): number {
  const fraction = (altM - minAltM) / Math.max(maxAltM - minAltM, MIN_ALTITUDE_RANGE_M);
  return TOP_MARGIN + (1 - fraction) * (CHART_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN);
}

function buildLinePath(profile: ElevationProfile, width: number): string {
  const stepX = width / (profile.samples.length - 1);
  return `M${profile.samples.map(({ altM }, index) => `${index * stepX},${computeY(profile, altM)}`).join("L")}`;
}

/** Elevation against distance. Dragging across it selects a sample, until the finger lifts. */
export function ElevationChart({
  profile,
  selectedSample,
  onSelectSample,
}: ElevationChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatLength } = useFormatter();
  const [width, setWidth] = useState(0);
  const linePath = useMemo(() => buildLinePath(profile, width), [profile, width]);
  const { samples } = profile;
  const selectedFraction = selectedSample
    ? samples.indexOf(selectedSample) / (samples.length - 1)
    : 0;
  const min = formatLength(profile.minAltM);
  const max = formatLength(profile.maxAltM);

  function selectFraction(fraction: number): void {
    const clampedFraction = Math.min(Math.max(fraction, 0), 1);
    onSelectSample(samples[Math.round(clampedFraction * (samples.length - 1))] ?? null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    selectFraction(selectedFraction + direction * ACCESSIBILITY_STEP_FRACTION);
  }

  function describeSelection(form: "text" | "spoken"): string | undefined {
    if (!selectedSample) return undefined;
    return t("tracks.detail.elevationSample", {
      elevation: formatLength(selectedSample.altM)[form],
      distance: formatDistance(selectedSample.distanceM)[form],
    });
  }

  const scrubGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SCRUB_THRESHOLD, SCRUB_THRESHOLD],
    onBegin: ({ x }) => selectFraction(x / width),
    onUpdate: ({ x }) => selectFraction(x / width),
    onFinalize: () => onSelectSample(null),
  });

  return (
    <Section
      title={t("tracks.detail.elevation")}
      trailing={
        <Text
          aria-hidden
          variant={selectedSample ? "captionStrong" : "caption"}
          color={selectedSample ? "text" : "mutedText"}
        >
          {describeSelection("text") ??
            t("tracks.detail.elevationRange", { min: min.value, max: max.text })}
        </Text>
      }
    >
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t("tracks.detail.elevationChart", { min: min.spoken, max: max.spoken })}
          aria-valuetext={describeSelection("spoken")}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width="100%" height={CHART_HEIGHT}>
            <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={colors.primaryTint} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {selectedSample && (
              <>
                <Line
                  x1={selectedFraction * width}
                  x2={selectedFraction * width}
                  y2={CHART_HEIGHT}
                  stroke={colors.mutedText}
                />
                <Circle
                  cx={selectedFraction * width}
                  cy={computeY(profile, selectedSample.altM)}
                  r={6}
                  fill={colors.primary}
                  stroke={colors.page}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        </View>
      </GestureDetector>
    </Section>
  );
}
