import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES, type Tone } from "../../theme/colors";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, Text, Touchable, type IconName } from "../ui";

export interface StatusBannerContent {
  id: string;
  tone: Tone;
  icon: IconName;
  title: string;
  /** Follows the title on the same line if it fits. */
  message?: string;
  accessibilityLabel?: string;
  /** Spoken when the banner appears and whenever this text changes, so it must hold no live figure. */
  announcement: string;
  action?: { icon: IconName; onPress: () => void };
}

interface StatusBannerProps {
  content: StatusBannerContent;
  /** The first banner also fills the status bar. */
  isFirst: boolean;
}

export function StatusBanner({ content, isFirst }: StatusBannerProps): ReactNode {
  const { tone, icon, title, message, accessibilityLabel, announcement, action } = content;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { background, foreground } = TONES[tone];
  useAnnouncement(announcement);

  const body = (
    <>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <Text variant="button" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color={foreground} style={styles.message}>
            {message}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View
      style={{
        backgroundColor: colors[background],
        paddingTop: isFirst ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {action ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => action.onPress()}
          style={styles.row}
        >
          {body}
          <Icon name={action.icon} color={foreground} />
        </Touchable>
      ) : (
        <View accessible role="alert" aria-label={accessibilityLabel} style={styles.row}>
          {body}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  message: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
