import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { MAX_CONTENT_WIDTH, SPACING } from "../../theme/tokens";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { SidePane } from "./SidePane";
import { useScrollOverflow } from "./useScrollOverflow";

interface ScreenProps extends ScreenHeaderProps {
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** True when `children` arranges itself in columns across a wide screen. */
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  footer?: ReactNode;
  /** A map that is shown beside the content on a wide screen only. */
  sideMap?: ReactNode;
  children: ReactNode;
}

/** A page with a title, content and optional pinned buttons. It handles safe areas and the keyboard. */
export function Screen({
  isScrollable = true,
  isFullWidth = false,
  refreshControl,
  footer,
  sideMap,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { isWide, panelWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  // KeyboardAvoidingView must be told how far any status banners push the screen down.
  const [windowOffsetY, setWindowOffsetY] = useState(0);
  const screenRef = useRef<ComponentRef<typeof View>>(null);
  const hasSideMap = isWide && sideMap !== undefined;
  const bottomInset = footer === undefined ? insets.bottom : 0;

  return (
    <View
      ref={screenRef}
      onLayout={() => screenRef.current?.measureInWindow((_x, y) => setWindowOffsetY(y))}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffsetY}
        style={[
          { paddingTop: insets.top, paddingLeft: insets.left },
          hasSideMap
            ? { width: panelWidth + insets.left }
            : { flex: 1, paddingRight: insets.right },
        ]}
      >
        <View style={isFullWidth ? styles.fill : styles.column}>
          <ScreenHeader {...headerProps} />
          {isScrollable ? (
            <ScrollView
              {...scrollViewProps}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer !== undefined && (
            <ScreenFooter hasDivider={isOverflowing || !isScrollable}>{footer}</ScreenFooter>
          )}
        </View>
      </KeyboardAvoidingView>
      {hasSideMap && <SidePane>{sideMap}</SidePane>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row" },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  fill: { flex: 1 },
});
