import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSlideIn } from "../../hooks/useSlideIn";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { IconButton } from "./IconButton";
import { ModalFrame } from "./ModalFrame";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Include any dialog that opens above the sheet: iOS cannot present a sibling modal. */
  children: ReactNode;
}

/** A bottom sheet that scrolls and avoids the keyboard. It is shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slideIn = useSlideIn(160);
  return (
    <ModalFrame onClose={onClose} style={styles.frame}>
      <SafeAreaView edges={["top"]} style={styles.bounds}>
        <Animated.View style={[styles.sheet, { backgroundColor: colors.card }, slideIn]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <SafeAreaView edges={["bottom"]} style={styles.content}>
              {children}
            </SafeAreaView>
          </ScrollView>
        </Animated.View>
      </SafeAreaView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "flex-end" },
  bounds: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    paddingTop: SPACING.md,
    pointerEvents: "box-none",
  },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
