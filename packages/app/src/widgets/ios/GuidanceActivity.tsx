import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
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
      ]}
    >
      {caption}
    </Text>
  );
  const heading = (
    <HStack alignment="firstTextBaseline">
      {title}
      <Spacer />
      {captionLine}
    </HStack>
  );
  const bearing = renderFigure(content.bearing, 22, content.bearing);
  const warnings = content.warnings.map((warning) => renderWarning(warning, true));
  const firstWarning = content.warnings[0];
  const statusIcon = firstWarning ? renderWarning(firstWarning, false) : renderArrow(22);
  const bannerModifiers = [
    padding({ all: spacing.md }),
    activityBackgroundTint(colors.card),
    widgetURL(content.url),
  ];

  return {
    banner: (
      <VStack spacing={spacing.xs} modifiers={bannerModifiers}>
        {heading}
        <HStack spacing={spacing.md}>
          {renderArrow(48)}
          {renderDistance(40)}
          <Spacer minLength={0} />
          {bearing}
        </HStack>
        {warnings}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={spacing.sm} modifiers={bannerModifiers}>
        {statusIcon}
        <VStack alignment="leading" spacing={0}>
          {title}
          {renderDistance(22)}
          {captionLine}
        </VStack>
      </HStack>
    ),
    compactLeading: renderLink(statusIcon),
    compactTrailing: renderLink(renderDistance(15)),
    minimal: renderLink(statusIcon),
    expandedLeading: renderArrow(44),
    expandedCenter: renderDistance(32),
    expandedTrailing: bearing,
    expandedBottom: renderLink(
      <VStack spacing={spacing.xs} modifiers={[padding({ horizontal: spacing.sm })]}>
        {heading}
        {warnings[0]}
      </VStack>,
    ),
  };
}
