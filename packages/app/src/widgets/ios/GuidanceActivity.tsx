import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  rotationEffect,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { ReactElement } from "react";
import type { GuidanceContent, GuidanceWarning } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

/** Guidance on the lock screen and in the Dynamic Island, which is dark in either appearance. */
export function GuidanceActivity(
  props: LayoutProps<GuidanceContent>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  const { content, theme } = props;
  const { dark: colors, spacing } = theme;
  const isStale = content.isStale || environment.isStale === true;
  const caption = isStale ? content.staleCaption : content.caption;

  function renderArrow(size: number): ReactElement {
    const icon = isStale ? "waiting" : content.icon;
    return (
      <Image
        systemName={theme.symbols[icon]}
        size={size * 0.8}
        color={icon === "waiting" ? colors.mutedText : colors.primary}
        modifiers={[
          frame({ width: size, height: size }),
          rotationEffect(icon === "arrow" ? content.arrowDeg : 0),
          accessibilityLabel(icon === "arrow" ? content.bearing : caption),
        ]}
      />
    );
  }

  function renderFigure(text: string, size: number, spokenText: string): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight: "bold" }),
          monospacedDigit(),
          foregroundStyle(isStale ? colors.mutedText : colors.text),
          lineLimit(1),
          minimumScaleFactor(0.7),
          accessibilityLabel(spokenText),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderDistance(size: number): ReactElement {
    return renderFigure(content.distance, size, content.spokenDistance);
  }

  function renderWarning(warning: GuidanceWarning, hasText: boolean): ReactElement {
    const isClosure = warning.kind === "closure";
    return (
      <HStack
        key={warning.kind}
        spacing={spacing.sm}
        modifiers={[
          foregroundStyle(isClosure ? colors.onClosure : colors.onWarning),
          padding({ vertical: spacing.xs, horizontal: hasText ? spacing.sm : spacing.xs }),
          background(isClosure ? colors.closure : colors.warning),
          clipShape("roundedRectangle", theme.radius.small),
          accessibilityLabel(warning.text),
        ]}
      >
        <Image systemName={theme.symbols[warning.kind]} size={13} />
        {hasText && (
          <Text modifiers={[font({ size: 14, weight: "semibold" }), lineLimit(1)]}>
            {warning.text}
          </Text>
        )}
        {hasText && <Spacer minLength={0} />}
      </HStack>
    );
  }

  /** The URL is set here because the one given to `start` cannot change with the target. */
  function renderLink(child: ReactElement): ReactElement {
    return <HStack modifiers={[widgetURL(content.url)]}>{child}</HStack>;
  }

  const title = (
    <Text
      modifiers={[
        font({ size: 15, weight: "semibold" }),
        foregroundStyle(colors.text),
        lineLimit(1),
      ]}
    >
      {content.title}
    </Text>
  );
  const captionLine = (
    <Text
      modifiers={[
        font({ size: 13 }),
        foregroundStyle(isStale ? colors.warningText : colors.mutedText),
        lineLimit(1),
        minimumScaleFactor(0.7),
        // The caption says what the arrow is relative to, so a long title is truncated first.
        layoutPriority(1),
      ]}
    >
      {caption}
    </Text>
  );
  const bearing = renderFigure(content.bearing, 22, content.bearing);
  const warnings = content.warnings.map((warning) => renderWarning(warning, true));
  const firstWarning = content.warnings[0];
  const warningIcon = firstWarning && renderWarning(firstWarning, false);
  const bannerModifiers = [activityBackgroundTint(colors.card), widgetURL(content.url)];

  return {
    // iOS clips the banner at 160 pt, which this reaches with two warnings.
    banner: (
      <VStack spacing={spacing.xs} modifiers={[padding({ all: spacing.md }), ...bannerModifiers]}>
        <HStack spacing={spacing.md}>
          {renderArrow(56)}
          <VStack alignment="leading" spacing={0}>
            {title}
            <HStack alignment="firstTextBaseline">
              {renderDistance(34)}
              <Spacer />
              {bearing}
            </HStack>
            {captionLine}
          </VStack>
        </HStack>
        {warnings}
      </VStack>
    ),
    // The Smart Stack of the smallest watch is about 70 pt high.
    bannerSmall: (
      <HStack
        spacing={spacing.sm}
        modifiers={[padding({ horizontal: spacing.sm, vertical: spacing.xs }), ...bannerModifiers]}
      >
        <VStack spacing={spacing.xs}>
          {renderArrow(24)}
          {warningIcon}
        </VStack>
        <VStack alignment="leading" spacing={0}>
          {title}
          {renderDistance(22)}
          {captionLine}
        </VStack>
      </HStack>
    ),
    compactLeading: renderLink(
      <HStack spacing={spacing.xs}>
        {renderArrow(20)}
        {warningIcon}
      </HStack>,
    ),
    compactTrailing: renderLink(renderDistance(15)),
    minimal: renderLink(warningIcon ?? renderArrow(20)),
    expandedLeading: renderArrow(44),
    expandedCenter: renderDistance(32),
    expandedTrailing: bearing,
    expandedBottom: renderLink(
      <VStack spacing={spacing.xs} modifiers={[padding({ horizontal: spacing.sm })]}>
        <HStack alignment="firstTextBaseline">
          {title}
          <Spacer />
          {captionLine}
        </HStack>
        {warnings[0]}
      </VStack>,
    ),
  };
}
