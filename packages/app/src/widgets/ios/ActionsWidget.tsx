import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Link,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { WidgetSnapshot } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

/** Three buttons on the home screen, and the main one alone on the lock screen. */
export function ActionsWidget(
  props: LayoutProps<WidgetSnapshot["buttons"]>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content: buttons, theme } = props;
  const colors = theme[environment.colorScheme ?? "light"];
  const mainButton = buttons[0];

  if (environment.widgetFamily === "accessoryCircular") {
    return (
      <ZStack modifiers={[containerBackground("clear", "widget"), widgetURL(mainButton.url)]}>
        <AccessoryWidgetBackground />
        <Image
          systemName={theme.symbols[mainButton.icon]}
          size={26}
          modifiers={[accessibilityLabel(mainButton.label)]}
        />
      </ZStack>
    );
  }

  // A tinted home screen gives every opaque view one color, which would hide a label on its fill.
  const hasFills = environment.widgetRenderingMode === "fullColor";
  // iOS 16 adds no content margins.
  const margin = environment.widgetContentMargins ? 0 : theme.spacing.lg;
  return (
    <HStack
      spacing={theme.spacing.sm}
      modifiers={[padding({ all: margin }), containerBackground(colors.card, "widget")]}
    >
      {buttons.map((button) => {
        const isPrimary = hasFills && button === mainButton;
        const fillColor = isPrimary ? colors.primary : colors.mutedSurface;
        return (
          <Link key={button.icon} destination={button.url}>
            <VStack
              spacing={theme.spacing.sm}
              modifiers={[
                foregroundStyle(isPrimary ? colors.onPrimary : colors.text),
                frame({ maxWidth: Infinity, maxHeight: Infinity }),
                background(hasFills ? fillColor : "clear"),
                clipShape("roundedRectangle", theme.radius.card),
              ]}
            >
              <Image
                systemName={theme.symbols[button.icon]}
                size={30}
                modifiers={[frame({ height: 36 })]}
              />
              <Text
                modifiers={[
                  font({ size: 15, weight: "semibold" }),
                  lineLimit(1),
                  minimumScaleFactor(0.8),
                ]}
              >
                {button.label}
              </Text>
            </VStack>
          </Link>
        );
      })}
    </HStack>
  );
}
