import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { navigateBack } from "../../navigation/navigate";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { IconButton } from "../ui";
import { ScreenFooter } from "./ScreenFooter";
import { SidePane } from "./SidePane";
import { TopOverlay } from "./TopOverlay";
import { useScrollOverflow } from "./useScrollOverflow";

interface PanelScreenProps {
  /** A map or a picture that fills the space the panel leaves, at least a third of the screen. */
  media: ReactNode;
  hasBackButton?: boolean;
  /** Floating buttons at the top right of `media`. */
  mediaActions?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A map or picture with a panel: below it on a phone, beside it on a tablet or in landscape. */
export function PanelScreen({
  media,
  hasBackButton = true,
  mediaActions,
  footer,
  children,
}: PanelScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide, panelWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const widePanelStyle = {
    width: panelWidth + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
  };

  return (
    <View style={[styles.screen, isWide && styles.wideScreen, { backgroundColor: colors.page }]}>
      <SidePane style={!isWide && styles.topPane}>
        {media}
        <TopOverlay style={styles.mediaButtons}>
          {hasBackButton && (
            <IconButton
              icon="chevron-left"
              variant="floating"
              label={t("common.back")}
              onPress={navigateBack}
              style={styles.backButton}
            />
          )}
          {mediaActions}
        </TopOverlay>
      </SidePane>
      <View
        style={[{ backgroundColor: colors.page }, isWide ? widePanelStyle : styles.bottomPanel]}
      >
        <ScrollView
          {...scrollViewProps}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ScreenFooter hasDivider={isOverflowing}>{footer}</ScreenFooter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  wideScreen: { flexDirection: "row-reverse" },
  topPane: { minHeight: "36%" },
  mediaButtons: { flexDirection: "row", justifyContent: "flex-end" },
  backButton: { marginRight: "auto" },
  bottomPanel: {
    flexShrink: 1,
    marginTop: -RADIUS.panel,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    overflow: "hidden",
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
