import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  textCase,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { WidgetReading } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

/** The Camp and Weather widgets, on the home screen and the lock screen. */
export function ReadingWidget(
  props: LayoutProps<WidgetReading>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content, theme } = props;
  const { time } = content;
  const colors = theme[environment.colorScheme ?? "light"];
  const symbol = theme.symbols[content.icon];
  // The system keeps a relative date current without a reload.
  const age = time && <Text date={new Date(time.measuredAtMs)} dateStyle="relative" />;
  const ageLine = time && (
    <Text modifiers={[font({ size: 13 })]}>
      {age}
      {time.ageSuffix}
    </Text>
  );

  function renderFrame(backgroundColor: string, children: ReactElement): ReactElement {
    return (
      <VStack
        modifiers={[
          lineLimit(1),
          minimumScaleFactor(0.7),
          frame({ maxWidth: Infinity, alignment: "leading" }),
          accessibilityElement("combine"),
          containerBackground(backgroundColor, "widget"),
          widgetURL(content.url),
        ]}
      >
        {children}
      </VStack>
    );
  }

  if (environment.widgetFamily === "accessoryInline") {
    return (
      <HStack modifiers={[containerBackground("clear", "widget"), widgetURL(content.url)]}>
        <Image systemName={symbol} size={15} />
        <Text>
          {content.summary}
          {time && " · "}
          {age}
        </Text>
      </HStack>
    );
  }

  if (environment.widgetFamily === "accessoryRectangular") {
    // The summary includes the first detail of a measured reading.
    const otherDetails = content.details.slice(content.isPrompt ? 0 : 1);
    return renderFrame(
      "clear",
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={theme.spacing.xs}>
          <Image systemName={symbol} size={15} />
          <Text modifiers={[font({ size: 20, weight: "bold" })]}>{content.summary}</Text>
        </HStack>
        {otherDetails.map((detail) => (
          <Text key={detail.icon} modifiers={[font({ size: 15 })]}>
            {detail.text}
          </Text>
        ))}
        {ageLine}
      </VStack>,
    );
  }

  const isStale = time !== undefined && Number(environment.date) >= time.staleAtMs;
  const headlineModifiers = content.isPrompt
    ? [font({ size: 24, weight: "bold" }), foregroundStyle(colors.primary), lineLimit(2)]
    : [
        font({ size: 36, weight: "bold" }),
        foregroundStyle(isStale ? colors.mutedText : colors.text),
      ];
  // iOS 16 adds no content margins.
  const margin = environment.widgetContentMargins ? 0 : theme.spacing.lg;
  return renderFrame(
    colors.card,
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[foregroundStyle(colors.mutedText), padding({ all: margin })]}
    >
      <HStack spacing={theme.spacing.xs}>
        <Image systemName={symbol} size={15} color={colors.primary} />
        <Text modifiers={[font({ size: 13, weight: "semibold" }), textCase("uppercase")]}>
          {content.title}
        </Text>
      </HStack>
      <Spacer minLength={0} />
      <Text modifiers={headlineModifiers}>{content.headline}</Text>
      {content.details.map((detail) => (
        <HStack key={detail.icon} spacing={theme.spacing.xs}>
          <Image systemName={theme.symbols[detail.icon]} size={13} />
          <Text modifiers={[font({ size: 15, weight: "semibold" })]}>{detail.text}</Text>
        </HStack>
      ))}
      {ageLine}
    </VStack>,
  );
}
