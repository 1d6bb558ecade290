import { Box, Button, Column, Image, Row, Text } from "@expo/ui/jetpack-compose";
import {
  background,
  cornerRadius,
  fillMaxHeight,
  fillMaxSize,
  paddingAll,
  size,
  weight,
} from "@expo/ui/jetpack-compose/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { WidgetSnapshot } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

export function ActionsWidget(
  props: LayoutProps<WidgetSnapshot["buttons"]>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content: buttons, theme } = props;
  const colors = theme[environment.colorScheme ?? "light"];

  return (
    <Row
      modifiers={[
        fillMaxSize(),
        background(colors.card),
        cornerRadius(theme.radius.panel),
        paddingAll(theme.spacing.xs),
      ]}
    >
      {buttons.map((button, index) => {
        const fillColor = index === 0 ? colors.primary : colors.mutedSurface;
        const labelColor = index === 0 ? colors.onPrimary : colors.text;
        return (
          <Box
            key={button.icon}
            modifiers={[weight(1), fillMaxHeight(), paddingAll(theme.spacing.xs)]}
          >
            <Button
              target={button.url}
              modifiers={[fillMaxSize(), background(fillColor), cornerRadius(theme.radius.card)]}
            >
              <Column horizontalAlignment="center">
                <Image
                  source={{ uri: `surface_${button.icon}` }}
                  tint={labelColor}
                  modifiers={[size(28, 28)]}
                />
                <Text color={labelColor} maxLines={1} style={{ fontSize: 14, fontWeight: "bold" }}>
                  {button.label}
                </Text>
              </Column>
            </Button>
          </Box>
        );
      })}
    </Row>
  );
}
