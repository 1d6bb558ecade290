import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage, { type MessageOptions } from "react-native-flash-message";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { useSlideIn } from "../../hooks/useSlideIn";
import { OverlayFontScale, useTheme } from "../../providers/ThemeProvider";
import { clearPendingToast } from "../../services/toasts";
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Button, Text } from "../ui";

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

function ToastView({
  message,
}: {
  message: Pick<MessageOptions, "message" | "renderCustomContent">;
}): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const slideIn = useSlideIn(-80);
  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.sm }]}>
      <Animated.View
        style={[
          styles.toast,
          { backgroundColor: colors.toast, borderColor: colors.mutedText },
          slideIn,
        ]}
      >
        <Text variant="bodyStrong" color="onToast" style={styles.message}>
          {message.message}
        </Text>
        {message.renderCustomContent?.(message)}
      </Animated.View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const services = useServices();
  const flashMessageRef = useRef<FlashMessage>(null);
  // A toast that is raised while the phone is locked waits until the rider can see it.
  const toast = useAppStore("session", (session) =>
    session.isActive ? session.pendingToast : null,
  );

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    function handleAction(): void {
      flashMessageRef.current?.hideMessage();
      action?.onPress();
    }
    flashMessageRef.current?.showMessage({
      message,
      duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
      renderCustomContent: () =>
        action ? (
          <Button label={action.label} variant="card" size="regular" onPress={handleAction} />
        ) : null,
    });
    AccessibilityInfo.announceForAccessibility(message);
    clearPendingToast(services);
  }, [services, toast]);

  return (
    <OverlayFontScale>
      <FlashMessage
        ref={flashMessageRef}
        position="top"
        animated={false}
        canRegisterAsDefault={false}
        MessageComponent={ToastView}
      />
    </OverlayFontScale>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", padding: SPACING.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    width: "100%",
    maxWidth: 480,
    minHeight: TOUCH_SIZE.regular + 2 * SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
