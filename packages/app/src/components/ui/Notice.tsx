import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES, type Tone } from "../../theme/colors";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  closure: "cancel",
  dangerTint: "alert-circle",
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Has the screen reader announce the notice when it appears or its title changes. */
  isAlert?: boolean;
  /** Smaller text and padding, for a notice that takes its room from a map or an arrow. */
  isCompact?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A colored card that states a warning or a condition. */
export function Notice({
  title,
  message,
  tone = "warningTint",
  icon = TONE_ICONS[tone] ?? "alert",
  isAlert = false,
  isCompact = false,
  action,
  style,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(isAlert ? title : null);
  return (
    <View
      style={[
        styles.notice,
        isCompact && styles.compactNotice,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View
        accessible
        role={isAlert ? "alert" : undefined}
        style={[styles.content, isCompact && styles.compactContent]}
      >
        <Icon name={icon} size={isCompact ? 22 : 26} color={foreground} />
        <View style={styles.text}>
          <Text variant={isCompact ? "captionStrong" : "bodyStrong"} color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, { borderColor: colors[foreground] }]}
        >
          <Text variant="button" color={foreground} align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  compactNotice: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  compactContent: { gap: SPACING.sm },
  text: { flex: 1 },
  action: {
    justifyContent: "center",
    minHeight: TOUCH_SIZE.regular,
    borderWidth: 1.5,
    borderRadius: RADIUS.small,
  },
});
