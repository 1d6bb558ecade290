import { memo, type ReactNode } from "react";
import Svg, { Line, Text as SvgText } from "react-native-svg";
import { useTheme } from "../../providers/ThemeProvider";
import { FONT_FAMILIES } from "../../theme/typography";

const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINAL_POINTS = ["N", "E", "S", "W"];

/** A compass rose with north at the top. */
export const CompassRing = memo(function CompassRing({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isMajor = angleDeg % 30 === 0;
        return (
          <Line
            key={angleDeg}
            y1={-99}
            y2={isMajor ? -90 : -95}
            stroke={colors.mutedText}
            strokeOpacity={isMajor ? 1 : 0.45}
            strokeWidth={isMajor ? 1.6 : 0.9}
            strokeLinecap="round"
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
      {CARDINAL_POINTS.map((point, index) => (
        <SvgText
          key={point}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.bold}
          fontSize={15}
          fill={point === "N" ? colors.danger : colors.mutedText}
          transform={`rotate(${index * 90}) translate(0 -75)`}
        >
          {point}
        </SvgText>
      ))}
    </Svg>
  );
});
