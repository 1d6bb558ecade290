import { Box, Column, Image, Row, Spacer, Text } from "@expo/ui/jetpack-compose";
import {
  background,
  cornerRadius,
  fillMaxWidth,
  padding,
  size,
  width,
} from "@expo/ui/jetpack-compose/modifiers";
import type { CustomNotificationEnvironment, CustomNotificationLayout } from "expo-widgets";
import type { ReactElement } from "react";
import type { GuidanceContent, GuidanceWarning } from "../../services/surfaces/surfaceDevices";
import type { LayoutProps } from "../widgetTheme";

export function GuidanceNotification(
  props: LayoutProps<GuidanceContent>,
  environment: CustomNotificationEnvironment,
): CustomNotificationLayout {
  "widget";
  const { content, theme } = props;
  const { spacing } = theme;
  const colors = theme[environment.colorScheme];

  function renderBesideArrow(arrowSize: number, child: ReactElement): ReactElement {
    const icon = content.isStale ? "waiting" : content.icon;
    // A notification cannot rotate a view, so there is one drawable for every 15 degrees.
    const arrowName = `arrow_${(Math.round(content.arrowDeg / 15) * 15) % 360}`;
    return (
      <Row verticalAlignment="center">
        <Image
          source={{ uri: `surface_${icon === "arrow" ? arrowName : icon}` }}
          tint={icon === "waiting" ? colors.mutedText : colors.primary}
          modifiers={[size(arrowSize, arrowSize)]}
        />
        <Spacer modifiers={[width(spacing.md)]} />
        {child}
      </Row>
    );
  }

  function renderHeading(text: string, fontSize: number): ReactElement {
    const color = content.isStale ? colors.mutedText : colors.text;
    return (
      <Text color={color} maxLines={1} style={{ fontSize, fontWeight: "bold" }}>
        {text}
      </Text>
    );
  }

  /** The collapsed notification has room for the text alone. */
  function renderWarning(warning: GuidanceWarning, isExpanded: boolean): ReactElement {
    const verticalPadding = isExpanded ? spacing.sm : 0;
    const isClosure = warning.kind === "closure";
    const color = isClosure ? colors.onClosure : colors.onWarning;
    return (
      <Row
        verticalAlignment="center"
        modifiers={[
          fillMaxWidth(),
          background(isClosure ? colors.closure : colors.warning),
          cornerRadius(theme.radius.small),
          padding(spacing.sm, verticalPadding, spacing.sm, verticalPadding),
        ]}
      >
        {isExpanded && (
          <Image
            source={{ uri: `surface_${warning.kind}` }}
            tint={color}
            modifiers={[size(16, 16)]}
          />
        )}
        {isExpanded && <Spacer modifiers={[width(spacing.sm)]} />}
        <Text color={color} maxLines={1} style={{ fontSize: 14, fontWeight: "bold" }}>
          {warning.text}
        </Text>
      </Row>
    );
  }

  const figures = [content.distance, content.bearing].filter(Boolean).join(" · ");
  const firstWarning = content.warnings[0];
  const caption = (
    <Text
      color={content.isStale ? colors.warningText : colors.mutedText}
      maxLines={1}
      style={{ fontSize: 14 }}
    >
      {content.isStale ? content.staleCaption : content.caption}
    </Text>
  );

  return {
    collapsed: renderBesideArrow(
      36,
      <Column>
        {renderHeading(`${figures} · ${content.title}`, 17)}
        {firstWarning && !content.isStale ? renderWarning(firstWarning, false) : caption}
      </Column>,
    ),
    expanded: (
      <Column modifiers={[fillMaxWidth()]}>
        {renderBesideArrow(
          56,
          <Column>
            {renderHeading(content.title, 15)}
            {renderHeading(figures, 26)}
            {caption}
          </Column>,
        )}
        {content.warnings.map((warning) => (
          <Box key={warning.kind} modifiers={[fillMaxWidth(), padding(0, spacing.sm, 0, 0)]}>
            {renderWarning(warning, true)}
          </Box>
        ))}
      </Column>
    ),
  };
}
