import { Button, Column, Image, Row, Spacer, Text } from "@expo/ui/jetpack-compose";
import {
  background,
  cornerRadius,
  fillMaxSize,
  paddingAll,
  size,
  width,
} from "@expo/ui/jetpack-compose/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { SurfaceIcon, WidgetReading } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

/** The Camp and Weather widgets. Android cannot keep an age current, so they show the reading's time. */
export function ReadingWidget(
  props: LayoutProps<WidgetReading>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content, theme } = props;
  const colors = theme[environment.colorScheme ?? "light"];

  function renderLine(icon: SurfaceIcon, iconColor: string, text: string): ReactElement {
    return (
      <Row key={icon} verticalAlignment="center">
        <Image source={{ uri: `surface_${icon}` }} tint={iconColor} modifiers={[size(16, 16)]} />
        <Spacer modifiers={[width(theme.spacing.xs)]} />
        <Text color={colors.mutedText} maxLines={2} style={{ fontSize: 13, fontWeight: "bold" }}>
          {text}
        </Text>
      </Row>
    );
  }

  return (
    <Button
      target={content.url}
      modifiers={[fillMaxSize(), background(colors.card), cornerRadius(theme.radius.panel)]}
    >
      <Column
        verticalArrangement="center"
        modifiers={[fillMaxSize(), paddingAll(theme.spacing.md)]}
      >
        {renderLine(content.icon, colors.primary, content.title.toUpperCase())}
        <Text
          color={content.isPrompt ? colors.primary : colors.text}
          maxLines={content.isPrompt ? 2 : 1}
          style={{ fontSize: content.isPrompt ? 20 : 28, fontWeight: "bold" }}
        >
          {content.headline}
        </Text>
        {content.details.map((detail) => renderLine(detail.icon, colors.mutedText, detail.text))}
        {content.time && (
          <Text color={colors.mutedText} maxLines={2} style={{ fontSize: 12 }}>
            {content.time.text}
          </Text>
        )}
      </Column>
    </Button>
  );
}
